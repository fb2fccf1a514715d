import { type AudioStatus, createAudioPlayer } from 'expo-audio';

import type { PlaybackStatus, VoicePlayer } from '@/types/mediaServices.types';

import { setAudioUsage } from './audioMode';

const STATUS_INTERVAL_MS = 100;

function getPlaybackState({ error, didJustFinish, playing }: AudioStatus): PlaybackStatus['state'] {
  if (error) return 'failed';
  if (didJustFinish) return 'finished';
  return playing ? 'playing' : 'paused';
}

export function createVoicePlayer(
  fileUrl: string,
  onStatus: (status: PlaybackStatus) => void,
): VoicePlayer {
  const player = createAudioPlayer({ uri: fileUrl }, { updateInterval: STATUS_INTERVAL_MS });
  const subscription = player.addListener('playbackStatusUpdate', (status) =>
    onStatus({ state: getPlaybackState(status), positionSec: status.currentTime }),
  );

  return {
    async startPlayback() {
      await setAudioUsage('playback');
      player.play();
    },
    pausePlayback: () => player.pause(),
    releasePlayer() {
      subscription.remove();
      // Pausing deactivates the iOS audio session, which lets other apps resume.
      player.pause();
      player.remove();
      player.release();
    },
  };
}
