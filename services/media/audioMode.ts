import { setAudioModeAsync } from 'expo-audio';

/** iOS resets every omitted field of the mode to its default, so each call sets them all. */
export function setAudioUsage(usage: 'recording' | 'playback'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: usage === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}
