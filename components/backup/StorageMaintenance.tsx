// TODO: implement.
import type { ReactElement } from 'react';

/** Mounted after a successful load: daily snapshots and media cleanup. */
export function StorageMaintenance(): ReactElement | null {
  return null;
}
