// TODO: implement.
import type { ReactElement } from 'react';

/** Edits `voiceNoteUri` and `voiceNoteSec` of the surrounding event form. */
export function VoiceNoteField(): ReactElement | null {
  return null;
}
