import {
  AudioModule,
  type AudioRecorder,
  getRecordingPermissionsAsync,
  type RecordingOptions,
  RecordingPresets,
  type RecordingStatus,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import clamp from 'lodash/clamp';
import noop from 'lodash/noop';

import { MAX_VOICE_NOTE_SEC } from '@/constants/limits';
import { createExpoPermission } from '@/services/core/expoPermission';
import type { Recording, RecordingProgress, VoiceRecorder } from '@/types/mediaServices.types';

import { deactivateAudioSession, setAudioUsage } from './audioMode';
import { consumeTemporaryFile } from './temporaryFile';

/** Mono AAC on both platforms: 1.2 MB for 5 minutes. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
};
/** The input level, in dBFS, that is reported as 0. */
const SILENCE_LEVEL_DB = -50;
const KEEP_AWAKE_TAG = 'voiceRecording';
/** iOS resumes an interrupted recording without its duration limit. */
const RECORDING_TIMEOUT_MS = (MAX_VOICE_NOTE_SEC + 1) * 1000;

function releaseRecorder(recorder: AudioRecorder): void {
  recorder.release();
  // A failure of either call must not discard the audio.
  deactivateKeepAwake(KEEP_AWAKE_TAG).catch(noop);
  deactivateAudioSession().catch(noop);
}

function trackRecording(recorder: AudioRecorder, onEnd: () => void): Recording {
  let endStatus: RecordingStatus | undefined;
  /** Set once the native recorder stops, which resets its own duration to 0. */
  let finalDurationSec: number | undefined;

  const timeout = setTimeout(onEnd, RECORDING_TIMEOUT_MS);
  const subscription = recorder.addListener('recordingStatusUpdate', (status) => {
    if (!status.isFinished) return;
    endStatus = status;
    if (status.url !== null) finalDurationSec = MAX_VOICE_NOTE_SEC;
    onEnd();
  });

  function getProgress(): RecordingProgress {
    if (finalDurationSec !== undefined) return { elapsedSec: finalDurationSec, level: 0 };
    const { durationMillis, metering = SILENCE_LEVEL_DB } = recorder.getStatus();
    return {
      elapsedSec: Math.min(durationMillis / 1000, MAX_VOICE_NOTE_SEC),
      level: clamp(1 - metering / SILENCE_LEVEL_DB, 0, 1),
    };
  }

  async function stopRecording(): ReturnType<Recording['stopRecording']> {
    clearTimeout(timeout);
    subscription.remove();
    try {
      finalDurationSec = getProgress().elapsedSec;
      if (!endStatus) await recorder.stop();
      const fileUrl = endStatus ? endStatus.url : recorder.uri;
      if (!fileUrl) throw new Error(`Recording ended without a file: ${endStatus?.error}`);
      return {
        bytes: await consumeTemporaryFile(fileUrl),
        durationSec: Math.round(finalDurationSec),
      };
    } finally {
      releaseRecorder(recorder);
    }
  }

  return { getProgress, stopRecording };
}

export const voiceRecorder: VoiceRecorder = {
  permission: createExpoPermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
  async startRecording(onEnd) {
    await setAudioUsage('recording');
    const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
    try {
      // Unlike the constructor, this call applies the `ios` and `android` parts of the options.
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      recorder.record({ forDuration: MAX_VOICE_NOTE_SEC });
      // The screen's auto-lock would move the app to the background, which ends the recording.
      await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    } catch (error) {
      releaseRecorder(recorder);
      throw error;
    }
    return trackRecording(recorder, onEnd);
  },
};
