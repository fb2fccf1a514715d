import { useEffect, useRef, useState } from 'react';

import { useDialogs } from '@/components/sheets/useDialogs';
import { hasRecords } from '@/domain/backup/backupStatus';
import type { Snapshot } from '@/domain/backup/snapshots';
import { useServices } from '@/hooks/useAppContext';
import { usePlannerActions } from '@/hooks/usePlanner';

import { discardMediaFiles } from './operations/mediaCleanup';
import type { Replacement } from './operations/operation.types';
import { readBackup, readSnapshot } from './operations/readReplacement';
import { applyReplacement } from './operations/replaceData';
import { describeMissingMedia } from './replacementText';
import { useBackupTask } from './useBackupTask';

type ReplacementStep =
  | { name: 'choosing' }
  | { name: 'reading'; progress: number }
  | { name: 'reviewing' | 'replacing' | 'finished'; replacement: Replacement };

export interface ReplacementFlow {
  step: ReplacementStep;
  errorMessage: string | null;
  chooseBackup: () => void;
  chooseSnapshot: (snapshot: Snapshot) => void;
  confirmReplacement: (replacement: Replacement) => void;
  cancelReplacement: () => void;
}

const CHOOSING_STEP: ReplacementStep = { name: 'choosing' };

function getConfirmationMessage(replacement: Replacement, hasCurrentRecords: boolean): string {
  const consequence = hasCurrentRecords
    ? 'What you have now is kept as a snapshot, so you can go back.'
    : `The ${replacement.source} takes the place of whatever is stored now.`;
  return [describeMissingMedia(replacement), consequence].filter(Boolean).join(' ');
}

/** The steps that an import and a snapshot restore share: read, review, confirm, replace. */
export function useReplacementFlow(
  onReplace?: (replacement: Replacement) => void,
): ReplacementFlow {
  const services = useServices();
  const actions = usePlannerActions();
  const { confirmAction } = useDialogs();
  const { progress, errorMessage, runTask, cancelTask } = useBackupTask();
  const [step, setStep] = useState(CHOOSING_STEP);
  /** The replacement under review. Whoever clears it is responsible for its staged media. */
  const pendingRef = useRef<Replacement | null>(null);

  useEffect(() => {
    if (step.name !== 'reviewing') return;
    pendingRef.current = step.replacement;
    return () => {
      if (pendingRef.current) discardMediaFiles(services, pendingRef.current.stagedMediaUris);
      pendingRef.current = null;
    };
  }, [services, step]);

  function chooseBackup(): void {
    runTask(async (reportProgress) => {
      const file = await services.filePicker.pickFile();
      if (!file) return;
      const replacement = await readBackup(services, file, reportProgress).finally(() => {
        // After a failure, the next launch deletes the copy.
        file.deleteCopy().catch(() => undefined);
      });
      setStep({ name: 'reviewing', replacement });
    }, "Couldn't open this file. Check the phone's free space and try again.");
  }

  function chooseSnapshot(snapshot: Snapshot): void {
    runTask(async (reportProgress) => {
      const replacement = await readSnapshot(services, snapshot, reportProgress);
      setStep({ name: 'reviewing', replacement });
    }, "Couldn't open this snapshot.");
  }

  async function confirmReplacement(replacement: Replacement): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Replace your data?',
      message: getConfirmationMessage(replacement, hasRecords(actions.getPlannerData())),
      confirmLabel: 'Replace my data',
    });
    if (!isConfirmed || pendingRef.current !== replacement) return;
    pendingRef.current = null;
    setStep({ name: 'replacing', replacement });
    await runTask(async () => {
      await applyReplacement(services, actions, replacement);
      services.playHaptic('success');
      setStep({ name: 'finished', replacement });
      onReplace?.(replacement);
    }, "Couldn't replace your data. Check the phone's free space and try again.");
    setStep((currentStep) => (currentStep.name === 'finished' ? currentStep : CHOOSING_STEP));
  }

  function cancelReplacement(): void {
    cancelTask();
    setStep(CHOOSING_STEP);
  }

  return {
    step: progress === null ? step : { name: 'reading', progress },
    errorMessage,
    chooseBackup,
    chooseSnapshot,
    confirmReplacement,
    cancelReplacement,
  };
}
