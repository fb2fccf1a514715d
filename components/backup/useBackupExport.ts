import { useState } from 'react';

import { toPlannerRecords } from '@/domain/planner/plannerData';
import { useServices } from '@/hooks/useAppContext';
import { usePlannerActions } from '@/hooks/usePlanner';

import { writeBackup, type WrittenBackup } from './operations/writeBackup';
import { type BackupTask, useBackupTask } from './useBackupTask';

interface BackupExport extends Omit<BackupTask, 'runTask'> {
  /** Set once the share sheet has closed. */
  sharedBackup: WrittenBackup | null;
  exportBackup: (options: { includeMedia: boolean }) => void;
  shareAgain: (backup: WrittenBackup) => void;
}

export function useBackupExport(): BackupExport {
  const services = useServices();
  const { commitChanges, waitForWrites } = usePlannerActions();
  const { runTask, ...taskState } = useBackupTask();
  const [sharedBackup, setSharedBackup] = useState<WrittenBackup | null>(null);

  return {
    ...taskState,
    sharedBackup,
    exportBackup: (options) =>
      runTask(async (reportProgress) => {
        const records = toPlannerRecords(await waitForWrites());
        const backup = await writeBackup(services, records, options, reportProgress);
        await backup.file.shareFile();
        setSharedBackup(backup);
        await commitChanges({ settings: { lastBackupAt: backup.exportedAt.toISOString() } });
      }, "Couldn't export the backup. Check the phone's free space and try again."),
    shareAgain: ({ file }) =>
      runTask(() => file.shareFile(), "Couldn't share the file. Go back and export a new one."),
  };
}
