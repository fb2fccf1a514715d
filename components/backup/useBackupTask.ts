import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { BackupError } from '@/domain/backup/backupError';
import { describeBackupProblem } from '@/domain/backup/backupText';

import type { ProgressReporter } from './operations/operation.types';

export interface BackupTask {
  /** 0..1 from the running task's first progress report on; otherwise null. */
  progress: number | null;
  errorMessage: string | null;
  /** Runs one task at a time. `fallbackMessage` describes a failure that has no known cause. */
  runTask: (
    task: (reportProgress: ProgressReporter) => Promise<void>,
    fallbackMessage: string,
  ) => Promise<void>;
  /** Stops the task at its next progress report, as unmounting does. */
  cancelTask: () => void;
}

export function useBackupTask(): BackupTask {
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const runTask: BackupTask['runTask'] = async (task, fallbackMessage) => {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    function reportProgress(fraction: number): void {
      if (signal.aborted) throw new Error(`Task cancelled at fraction ${fraction}`);
      setProgress(Math.round(fraction * 100) / 100);
    }

    function showError(error: unknown): void {
      if (signal.aborted) return;
      const message =
        error instanceof BackupError ? describeBackupProblem(error.problem) : fallbackMessage;
      setErrorMessage(message);
      AccessibilityInfo.announceForAccessibility(message);
    }

    setErrorMessage(null);
    await task(reportProgress).catch(showError);
    controllerRef.current = null;
    setProgress(null);
  };

  return { progress, errorMessage, runTask, cancelTask: () => controllerRef.current?.abort() };
}
