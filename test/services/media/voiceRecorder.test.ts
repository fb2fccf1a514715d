import {
  AudioModule,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { voiceRecorder } from '@/services/media/voiceRecorder.service';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a', numberOfChannels: 2, bitRate: 128_000 } },
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const AUDIO_BYTES = new Uint8Array([4, 5, 6]);

/** Like the native recorders, it reports a duration of 0 once it has stopped. */
function createNativeRecorder() {
  const file = new File(Paths.cache, 'recording.m4a');
  file.write(AUDIO_BYTES);
  const listeners = new Set();
  let durationMillis = 41_600;
  const nativeRecorder = {
    uri: file.uri,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    release: jest.fn(),
    stop: jest.fn(async () => nativeRecorder.emitFinish()),
    getStatus: () => ({ durationMillis, metering: -25 }),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitFinish(fields = {}) {
      durationMillis = 0;
      listeners.forEach((listener) =>
        listener({ isFinished: true, hasError: false, error: null, url: file.uri, ...fields }),
      );
    },
  };
  return nativeRecorder;
}

describe('voiceRecorder', () => {
  const onEnd = jest.fn();
  let nativeRecorder;

  beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    nativeRecorder = createNativeRecorder();
    AudioModule.AudioRecorder.mockImplementation(() => nativeRecorder);
  });

  it('enables recording in the audio session', async () => {
    await voiceRecorder.startRecording(onEnd);

    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsRecording: true, playsInSilentMode: true }),
    );
  });

  it('records mono audio at 32 kbit/s', async () => {
    await voiceRecorder.startRecording(onEnd);

    expect(nativeRecorder.prepareToRecordAsync).toHaveBeenCalledWith(
      expect.objectContaining({ numberOfChannels: 1, bitRate: 32_000 }),
    );
  });

  it('limits the recording to 300 seconds', async () => {
    await voiceRecorder.startRecording(onEnd);

    expect(nativeRecorder.record).toHaveBeenCalledWith({ forDuration: 300 });
  });

  it('suspends the auto-lock while recording', async () => {
    await voiceRecorder.startRecording(onEnd);

    expect(activateKeepAwakeAsync).toHaveBeenCalledWith('voiceRecording');
  });

  it('restores the auto-lock on stop', async () => {
    const recording = await voiceRecorder.startRecording(onEnd);

    await recording.stopRecording();

    expect(deactivateKeepAwake).toHaveBeenCalledWith('voiceRecording');
  });

  it('deactivates the audio session on stop, only on iOS', async () => {
    const recording = await voiceRecorder.startRecording(onEnd);
    await recording.stopRecording();

    expect(setIsAudioActiveAsync.mock.calls).toEqual({ ios: [[false]], android: [] }[Platform.OS]);
  });

  it('reports the elapsed time and the input level', async () => {
    const recording = await voiceRecorder.startRecording(onEnd);

    expect(recording.getProgress()).toEqual({ elapsedSec: 41.6, level: 0.5 });
  });

  it('returns the audio and its length on stop', async () => {
    const recording = await voiceRecorder.startRecording(onEnd);

    expect(await recording.stopRecording()).toEqual({ bytes: AUDIO_BYTES, durationSec: 42 });
  });

  it('does not call onEnd for a requested stop', async () => {
    const recording = await voiceRecorder.startRecording(onEnd);

    await recording.stopRecording();

    expect(onEnd).not.toHaveBeenCalled();
  });

  it('calls onEnd when the native recorder stops by itself', async () => {
    await voiceRecorder.startRecording(onEnd);

    nativeRecorder.emitFinish();

    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  it('calls onEnd when the native recorder runs past the limit', async () => {
    await voiceRecorder.startRecording(onEnd);
    jest.advanceTimersByTime(301_000);

    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  it('keeps the audio that reached the limit', async () => {
    const recording = await voiceRecorder.startRecording(onEnd);

    nativeRecorder.emitFinish();

    expect(await recording.stopRecording()).toEqual({ bytes: AUDIO_BYTES, durationSec: 300 });
  });

  it('rejects after an encoder error', async () => {
    const recording = await voiceRecorder.startRecording(onEnd);

    nativeRecorder.emitFinish({ hasError: true, error: 'The media server has crashed', url: null });

    await expect(recording.stopRecording()).rejects.toThrow('The media server has crashed');
  });

  it('releases the microphone when the start fails', async () => {
    nativeRecorder.prepareToRecordAsync.mockRejectedValue(new Error('Microphone busy'));

    await expect(voiceRecorder.startRecording(onEnd)).rejects.toThrow('Microphone busy');
    expect(nativeRecorder.release).toHaveBeenCalledTimes(1);
  });

  it('releases the microphone when the stop fails', async () => {
    const recording = await voiceRecorder.startRecording(onEnd);
    nativeRecorder.stop.mockRejectedValue(new Error('Stop failed'));

    await expect(recording.stopRecording()).rejects.toThrow('Stop failed');
    expect(nativeRecorder.release).toHaveBeenCalledTimes(1);
  });

  it('reports a denied permission', async () => {
    requestRecordingPermissionsAsync.mockResolvedValue({ status: 'denied' });

    expect(await voiceRecorder.permission.requestAccess()).toBe('denied');
  });
});
