import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { EventStartFields } from '@/components/events/EventStartFields';
import { useEventChanges } from '@/components/events/useEventChanges';
import { FormTextField } from '@/components/forms/FormTextField';
import { SharedFormFields } from '@/components/forms/SharedFormFields';
import { useRecordForm } from '@/components/forms/useRecordForm';
import { EditorScreen } from '@/components/layout/EditorScreen';
import { TemplateField } from '@/components/templates/TemplateField';
import { useVoiceRecording } from '@/components/voice/useVoiceRecording';
import { VoiceNoteField } from '@/components/voice/VoiceNoteField';
import { createEvent } from '@/domain/events/eventFactory';
import { findEvent } from '@/domain/events/eventQueries';
import { useServices } from '@/hooks/useAppContext';
import { useInitialPlannerData } from '@/hooks/useInitialPlannerData';
import { type CalendarEvent, eventFormSchema } from '@/types/event.types';
import type { RootScreenProps } from '@/types/navigation.types';
import { toLocalDateTime } from '@/utils/localTime';

export function EventEditorScreen({ route }: RootScreenProps<'EventEditor'>): ReactElement {
  const { eventId, draft } = route.params;
  const { clock, createId } = useServices();
  const { addEvent, updateEvent, removeEvent } = useEventChanges();
  const event = useInitialPlannerData((plannerData) =>
    eventId ? findEvent(plannerData, eventId) : undefined,
  );
  const form = useRecordForm(
    eventFormSchema,
    () =>
      event ?? createEvent({ id: createId(), start: toLocalDateTime(clock.getNow()), ...draft }),
  );
  const isAllDay = useWatch({ control: form.control, name: 'allDay' });
  const voiceRecording = useVoiceRecording(form);

  async function handleSave(values: CalendarEvent): Promise<boolean> {
    if (!(await voiceRecording.finishRecording())) return false;
    // `values` was read before a recording in progress became a note.
    const { voiceNoteUri, voiceNoteSec } = form.getValues();
    const editedEvent = { ...values, voiceNoteUri, voiceNoteSec };
    return event ? updateEvent(editedEvent) : addEvent(editedEvent);
  }

  return (
    <EditorScreen
      title={event ? 'Edit event' : 'New event'}
      form={form}
      saveLabel="Save event"
      onSave={handleSave}
      deleteAction={event && { label: 'Delete event', onPress: () => removeEvent(event) }}
    >
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        isLabelHidden
        placeholder="Title"
        autoFocus={!event && !draft?.title}
      />
      <EventStartFields />
      <SharedFormFields isAllDay={isAllDay} groupTitle="Details" firstRow={<TemplateField />} />
      <VoiceNoteField controls={voiceRecording} />
    </EditorScreen>
  );
}
