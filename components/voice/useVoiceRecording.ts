import noop from 'lodash/noop';
import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { MAX_VOICE_NOTE_SEC } from '@/constants/limits';
import { useServices } from '@/hooks/useAppContext';
import { useAppStateListener } from '@/hooks/useAppStateListener';
import { usePermission } from '@/hooks/usePermission';
import { useToast } from '@/hooks/useToast';
import type { CalendarEvent } from '@/types/event.types';
import type { Recording } from '@/types/mediaServices.types';

export interface VoiceRecordingControls {
  isDenied: boolean;
  recording: Recording | null;
  startRecording: () => Promise<void>;
  /** Resolves once the form holds the note, if one was being recorded; to false when that failed. */
  finishRecording: () => Promise<boolean>;
}

/** Releases the microphone. The audio is discarded, so a failure to read it is irrelevant. */
function discardRecording(recording: Recording | null): void {
  recording?.stopRecording().catch(noop);
}

/** Records into `voiceNoteUri` and `voiceNoteSec` of an event form. */
export function useVoiceRecording({
  setValue,
}: UseFormReturn<CalendarEvent>): VoiceRecordingControls {
  const { mediaFiles, playHaptic, voiceRecorder } = useServices();
  const { isDenied, requestAccess } = usePermission(voiceRecorder.permission);
  const { showToast } = useToast();
  const [recording, setRecording] = useState<Recording | null>(null);
  /** The recording that nothing has stopped yet. */
  const activeRecordingRef = useRef<Recording | null>(null);
  const pendingWriteRef = useRef<Promise<boolean> | null>(null);
  const isStartingRef = useRef(false);
  const isMountedRef = useRef(false);

  function setVoiceNote(mediaUri: string | null, durationSec: number | null): void {
    setValue('voiceNoteUri', mediaUri, { shouldDirty: true });
    setValue('voiceNoteSec', durationSec, { shouldDirty: true });
  }

  async function storeRecording(activeRecording: Recording): Promise<boolean> {
    try {
      const { bytes, durationSec } = await activeRecording.stopRecording();
      if (durationSec === 0) {
        setVoiceNote(null, null);
        showToast({ message: 'That recording was too short to keep', tone: 'info' });
        return true;
      }
      setVoiceNote(await mediaFiles.writeFile(bytes, 'm4a'), durationSec);
      if (durationSec === MAX_VOICE_NOTE_SEC)
        showToast({
          message: `Recording stopped at ${MAX_VOICE_NOTE_SEC / 60} minutes`,
          tone: 'info',
        });
      return true;
    } catch {
      setVoiceNote(null, null);
      showToast({ message: "Couldn't save the voice note", tone: 'error' });
      return false;
    }
  }

  async function finishRecording(): Promise<boolean> {
    const activeRecording = activeRecordingRef.current;
    if (!activeRecording) return pendingWriteRef.current ?? true;
    activeRecordingRef.current = null;
    pendingWriteRef.current = storeRecording(activeRecording);
    const isStored = await pendingWriteRef.current;
    pendingWriteRef.current = null;
    setRecording(null);
    return isStored;
  }

  async function openMicrophone(): Promise<void> {
    if (!(await requestAccess())) return;
    playHaptic('impact');
    const startedRecording = await voiceRecorder.startRecording(finishRecording);
    if (!isMountedRef.current) return discardRecording(startedRecording);
    activeRecordingRef.current = startedRecording;
    setRecording(startedRecording);
    // A length of 0 makes the form dirty, so that leaving while recording asks first.
    setVoiceNote(null, 0);
  }

  async function startRecording(): Promise<void> {
    if (isStartingRef.current || activeRecordingRef.current) return;
    isStartingRef.current = true;
    await openMicrophone().catch(() =>
      showToast({
        message: "Couldn't start recording. Is another app using the microphone?",
        tone: 'error',
      }),
    );
    isStartingRef.current = false;
  }

  useAppStateListener('background', finishRecording);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      discardRecording(activeRecordingRef.current);
    };
  }, []);

  return { isDenied, recording, startRecording, finishRecording };
}
