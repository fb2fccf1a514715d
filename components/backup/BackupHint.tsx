// TODO: implement.
import type { ReactElement } from 'react';

interface BackupHintProps {
  onNavigate: () => void;
}

/** The main menu row that suggests an export; calls `onNavigate` before it navigates. */
export function BackupHint(_props: BackupHintProps): ReactElement | null {
  return null;
}
