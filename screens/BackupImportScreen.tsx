// TODO: implement.
import type { ReactElement } from 'react';

/** A screen. */
export function BackupImportScreen(): ReactElement | null {
  return null;
}
