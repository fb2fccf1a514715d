import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** iOS resets every omitted field of the mode to its default, so each call sets them all. */
export function setAudioUsage(usage: 'recording' | 'playback'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: usage === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}

/**
 * Lets other apps resume their audio, which the iOS recorder leaves interrupted.
 * On Android, the same call would disable all later playback.
 */
export async function deactivateAudioSession(): Promise<void> {
  if (Platform.OS === 'ios') await setIsAudioActiveAsync(false);
}
