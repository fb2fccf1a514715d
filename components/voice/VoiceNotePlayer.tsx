// TODO: implement.
import type { ReactElement } from 'react';

interface VoiceNotePlayerProps {
  mediaUri: string;
  durationSec: number;
}

/** A row of a `CardGroup`: play button, progress and length. */
export function VoiceNotePlayer(_props: VoiceNotePlayerProps): ReactElement | null {
  return null;
}
