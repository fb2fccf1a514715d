// TODO: implement.
import type { ReactElement } from 'react';

/** The "Your data" section of Settings: export, import, snapshots, erase. */
export function BackupSettings(): ReactElement | null {
  return null;
}
