// TODO: implement.
import type { ReactElement } from 'react';

/** A screen. */
export function SnapshotsScreen(): ReactElement | null {
  return null;
}
