// TODO: implement.
import type { ReactElement } from 'react';

/** A screen. */
export function NoticesScreen(): ReactElement | null {
  return null;
}
