import noop from 'lodash/noop';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { decodeIcsBytes } from '@/domain/ics/decodeIcsBytes';
import { REPLACEMENT_CHARACTER } from '@/domain/ics/icsFormat';
import { findFileError } from '@/domain/ics/importErrors';
import { createImportPreview, type ImportPreview } from '@/domain/ics/importPreview';
import { parseIcsIncrementally } from '@/domain/ics/parseIcs';
import { useServices } from '@/hooks/useAppContext';
import { useToday } from '@/hooks/useClock';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { usePlannerActions } from '@/hooks/usePlanner';
import type { SelectedFile } from '@/types/fileServices.types';

import { formatPreviewHeadline } from './importText';
import { runInSlices } from './runInSlices';

type FileState =
  | { status: 'choosing'; errorMessage?: string }
  | { status: 'reading'; fileName: string; progress?: number }
  | { status: 'parsed'; fileName: string; preview: ImportPreview };

interface IcsFile {
  state: FileState;
  chooseFile: () => Promise<void>;
  cancelReading: () => void;
}

const READ_ERROR_MESSAGE = "Couldn't open this file. Download it again and choose the new copy.";

/** The native decoder is the fast one. On invalid UTF-8, iOS rejects and Android replaces bytes. */
async function readIcsText(file: SelectedFile): Promise<string> {
  const text = await file.readText().catch(() => null);
  if (text !== null && !text.includes(REPLACEMENT_CHARACTER)) return text;
  return decodeIcsBytes(await file.readBytes(0, file.byteCount));
}

/** Picks a file and parses it to a preview, without changing the planner. */
export function useIcsFile(): IcsFile {
  const { createId, device, filePicker } = useServices();
  const { getPlannerData } = usePlannerActions();
  const today = useToday();
  const { runExclusively, abortTask } = useExclusiveTask();
  const [state, setState] = useState<FileState>({ status: 'choosing' });

  function showError(errorMessage: string): void {
    setState({ status: 'choosing', errorMessage });
    AccessibilityInfo.announceForAccessibility(errorMessage);
  }

  async function readFile(file: SelectedFile, signal: AbortSignal): Promise<void> {
    const fileName = file.name;
    const fileError = findFileError(fileName, file.byteCount);
    if (fileError) return showError(fileError.message);

    setState({ status: 'reading', fileName });
    const task = parseIcsIncrementally(await readIcsText(file), {
      timeZone: device.getTimeZone(),
      today,
      createId,
    });
    const calendar = await runInSlices(
      task,
      (progress) => setState({ status: 'reading', fileName, progress }),
      signal,
    );
    const rejection = calendar.importErrors.find(({ outcome }) => outcome === 'rejected');
    if (rejection) return showError(rejection.message);

    const preview = createImportPreview(calendar, getPlannerData(), today);
    setState({ status: 'parsed', fileName, preview });
    AccessibilityInfo.announceForAccessibility(formatPreviewHeadline(preview));
  }

  async function pickAndReadFile(signal: AbortSignal): Promise<void> {
    const file = await filePicker.pickFile();
    // A copy that cannot be deleted now is deleted when the next file is picked.
    if (file) await readFile(file, signal).finally(() => file.deleteCopy().catch(noop));
  }

  return {
    state,
    chooseFile: () => runExclusively(pickAndReadFile, () => showError(READ_ERROR_MESSAGE)),
    cancelReading: () => {
      abortTask();
      setState({ status: 'choosing' });
    },
  };
}
