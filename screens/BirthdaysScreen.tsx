// TODO: implement.
import type { ReactElement } from 'react';

/** A screen. */
export function BirthdaysScreen(): ReactElement | null {
  return null;
}
