import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useDialogs } from '@/components/sheets/useDialogs';
import { CardGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { MAX_VOICE_NOTE_SEC } from '@/constants/limits';
import { EVENT_COLORS } from '@/constants/palette';
import type { CalendarEvent } from '@/types/event.types';

import { RecordingRow } from './RecordingRow';
import type { VoiceRecordingControls } from './useVoiceRecording';
import { VoiceNotePlayer } from './VoiceNotePlayer';

interface VoiceNoteFieldProps {
  controls: VoiceRecordingControls;
}

/** Edits `voiceNoteUri` and `voiceNoteSec` of the surrounding event form. */
export function VoiceNoteField({ controls }: VoiceNoteFieldProps): ReactElement {
  const { isDenied, recording, startRecording, finishRecording } = controls;
  const { confirmAction } = useDialogs();
  const { field: mediaUri } = useController<CalendarEvent, 'voiceNoteUri'>({
    name: 'voiceNoteUri',
  });
  const { field: durationSec } = useController<CalendarEvent, 'voiceNoteSec'>({
    name: 'voiceNoteSec',
  });

  /** Keeps the file, which copies of the event and Undo may reference. */
  async function deleteVoiceNote(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete voice note?',
      message: 'It is removed from this event only. Copies keep theirs.',
      confirmLabel: 'Delete voice note',
    });
    if (!isConfirmed) return;
    mediaUri.onChange(null);
    durationSec.onChange(null);
  }

  function handleRecord(): void {
    Keyboard.dismiss();
    startRecording();
  }

  function renderRow(): ReactElement {
    if (recording) return <RecordingRow recording={recording} onStop={finishRecording} />;
    if (mediaUri.value === null) {
      return (
        <Row
          label="Record voice note"
          title="Record voice note"
          subtitle={`Up to ${MAX_VOICE_NOTE_SEC / 60} minutes`}
          leading={<IconTile icon="mic" color={EVENT_COLORS.red} />}
          trailing={null}
          className="min-h-16"
          onPress={handleRecord}
        />
      );
    }
    return (
      <VoiceNotePlayer
        mediaUri={mediaUri.value}
        durationSec={durationSec.value ?? 0}
        trailing={
          <IconButton
            label="Delete voice note"
            icon="delete-outline"
            variant="plainDanger"
            className="-mx-2.5"
            onPress={deleteVoiceNote}
          />
        }
      />
    );
  }

  return (
    <Section title="Voice note">
      {isDenied && mediaUri.value === null ? (
        <PermissionNotice
          icon="mic-off"
          message="Allow microphone access in Settings to record a voice note."
        />
      ) : (
        <CardGroup>{renderRow()}</CardGroup>
      )}
    </Section>
  );
}
