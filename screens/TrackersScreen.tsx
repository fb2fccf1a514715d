// TODO: implement.
import type { ReactElement } from 'react';

/** A screen. */
export function TrackersScreen(): ReactElement | null {
  return null;
}
