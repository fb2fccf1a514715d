import { MAX_VOICE_NOTE_SEC } from '@/constants/limits';
import type { PlaybackStatus, Recording, VoicePlayer } from '@/types/mediaServices.types';

const SAMPLE_RATE = 8000;
const TONE_FREQUENCY_HZ = 330;
const WAV_HEADER_LENGTH = 44;

function getToneLevel(timeSec: number): number {
  return Math.abs(Math.sin(timeSec * 5) * Math.cos(timeSec * 1.3));
}

/** Returns a pulsing tone as mono 8-bit PCM in a WAV container. */
function synthesizeTone(durationSec: number): Uint8Array {
  const sampleCount = durationSec * SAMPLE_RATE;
  const bytes = new Uint8Array(WAV_HEADER_LENGTH + sampleCount);
  const header = new DataView(bytes.buffer);
  const encoder = new TextEncoder();
  bytes.set(encoder.encode('RIFF'), 0);
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  header.setUint32(16, 16, true); // Format chunk length
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // Channel count
  header.setUint32(24, SAMPLE_RATE, true);
  header.setUint32(28, SAMPLE_RATE, true); // Bytes per second
  header.setUint16(32, 1, true); // Bytes per frame
  header.setUint16(34, 8, true); // Bits per sample
  bytes.set(encoder.encode('data'), 36);
  header.setUint32(40, sampleCount, true);
  for (let index = 0; index < sampleCount; index++) {
    const timeSec = index / SAMPLE_RATE;
    const amplitude = getToneLevel(timeSec) * Math.sin(2 * Math.PI * TONE_FREQUENCY_HZ * timeSec);
    bytes[WAV_HEADER_LENGTH + index] = 128 + Math.round(24 * amplitude);
  }
  return bytes;
}

/** Records a tone, so that the preview needs no microphone. */
export async function startToneRecording(onEnd: () => void): Promise<Recording> {
  const startMs = Date.now();
  const getElapsedSec = (): number => Math.min((Date.now() - startMs) / 1000, MAX_VOICE_NOTE_SEC);
  const limitTimer = setTimeout(onEnd, MAX_VOICE_NOTE_SEC * 1000);
  return {
    getProgress: () => ({ elapsedSec: getElapsedSec(), level: getToneLevel(getElapsedSec()) }),
    async stopRecording() {
      clearTimeout(limitTimer);
      const durationSec = Math.round(getElapsedSec());
      return { bytes: synthesizeTone(durationSec), durationSec };
    },
  };
}

export function createBrowserPlayer(
  fileUrl: string,
  onStatus: (status: PlaybackStatus) => void,
): VoicePlayer {
  const audio = new Audio(fileUrl);
  const listenerController = new AbortController();
  const options = { signal: listenerController.signal };
  const emitStatus = (state: PlaybackStatus['state']): void =>
    onStatus({ state, positionSec: audio.currentTime });
  audio.addEventListener(
    'timeupdate',
    () => emitStatus(audio.paused ? 'paused' : 'playing'),
    options,
  );
  audio.addEventListener('ended', () => emitStatus('finished'), options);
  audio.addEventListener('error', () => emitStatus('failed'), options);

  return {
    startPlayback: () => audio.play(),
    pausePlayback: () => audio.pause(),
    releasePlayer() {
      listenerController.abort();
      audio.pause();
    },
  };
}
