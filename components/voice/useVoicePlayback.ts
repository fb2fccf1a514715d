import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/useAppContext';
import { useAppStateListener } from '@/hooks/useAppStateListener';
import type { PlaybackStatus, VoicePlayer } from '@/types/mediaServices.types';

interface VoicePlayback extends PlaybackStatus {
  startPlayback: (fileUrl: string) => Promise<void>;
  pausePlayback: () => void;
}

/** Holds a native player only from the first play until the end of the note or the unmount. */
export function useVoicePlayback(): VoicePlayback {
  const { createVoicePlayer } = useServices();
  const playerRef = useRef<VoicePlayer | null>(null);
  const [status, setStatus] = useState<PlaybackStatus>({ state: 'paused', positionSec: 0 });

  function handleStatus({ state, positionSec }: PlaybackStatus): void {
    const hasEnded = state === 'finished' || state === 'failed';
    if (hasEnded) {
      playerRef.current?.releasePlayer();
      playerRef.current = null;
    }
    setStatus({ state, positionSec: hasEnded ? 0 : positionSec });
  }

  async function startPlayback(fileUrl: string): Promise<void> {
    setStatus({ ...status, state: 'playing' });
    try {
      if (!playerRef.current) playerRef.current = createVoicePlayer(fileUrl, handleStatus);
      await playerRef.current.startPlayback();
    } catch {
      handleStatus({ state: 'failed', positionSec: 0 });
    }
  }

  function pausePlayback(): void {
    playerRef.current?.pausePlayback();
    setStatus({ ...status, state: 'paused' });
  }

  useAppStateListener('background', pausePlayback);

  useEffect(
    () => () => {
      playerRef.current?.releasePlayer();
      playerRef.current = null;
    },
    [],
  );

  return { ...status, startPlayback, pausePlayback };
}
