// TODO: implement.
import type { ReactElement } from 'react';

/** A screen. */
export function OverviewScreen(): ReactElement | null {
  return null;
}
