// TODO: implement.
import type { ReactElement } from 'react';

/** A screen. */
export function AboutScreen(): ReactElement | null {
  return null;
}
