// TODO: implement.
import type { ReactElement } from 'react';

/** A screen. */
export function BackupExportScreen(): ReactElement | null {
  return null;
}
