import round from 'lodash/round';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { BackupError } from '@/domain/backup/backupError';
import { describeBackupProblem } from '@/domain/backup/backupText';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';

import type { ProgressReporter } from './operations/operation.types';

type Task = (reportProgress: ProgressReporter) => Promise<void>;

export interface BackupTask {
  /** 0..1 from the running task's first progress report on; otherwise null. */
  progress: number | null;
  errorMessage: string | null;
  /** Runs one task at a time. `fallbackMessage` describes a failure that has no known cause. */
  runTask: (task: Task, fallbackMessage: string) => Promise<void>;
  /** Stops the task at its next progress report, as unmounting does. */
  cancelTask: () => void;
}

export function useBackupTask(): BackupTask {
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { runExclusively, abortTask } = useExclusiveTask();

  function showError(error: unknown, fallbackMessage: string): void {
    const message =
      error instanceof BackupError ? describeBackupProblem(error.problem) : fallbackMessage;
    setErrorMessage(message);
    AccessibilityInfo.announceForAccessibility(message);
  }

  function runWithProgress(task: Task, signal: AbortSignal): Promise<void> {
    setErrorMessage(null);
    return task((fraction) => {
      if (signal.aborted) throw new Error(`Task cancelled at fraction ${fraction}`);
      setProgress(round(fraction, 2));
    }).finally(() => setProgress(null));
  }

  return {
    progress,
    errorMessage,
    runTask: (task, fallbackMessage) =>
      runExclusively(
        (signal) => runWithProgress(task, signal),
        (error) => showError(error, fallbackMessage),
      ),
    cancelTask: abortTask,
  };
}
