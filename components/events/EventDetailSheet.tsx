import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { EventClientRow } from '@/components/clients/EventClientRow';
import { useDirections } from '@/components/locations/useDirections';
import { Sheet } from '@/components/sheets/Sheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CardGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { VoiceNotePlayer } from '@/components/voice/VoiceNotePlayer';
import { EVENT_COLORS } from '@/constants/palette';
import { findEvent } from '@/domain/events/eventQueries';
import { formatEventSchedule } from '@/domain/events/eventTime';
import { findRecord } from '@/domain/planner/plannerData';
import { formatReminderLead } from '@/domain/reminders/reminderLead';
import { formatRecurrence } from '@/domain/weekly/recurrenceText';
import { useToday } from '@/hooks/useClock';
import { usePlannerData, useSetting } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import { useTheme } from '@/hooks/useTheme';
import { getYear } from '@/utils/localDate';
import { joinDetails } from '@/utils/text';

import { EventActions } from './EventActions';

const STATUS_NOTICES = {
  cancelled: { icon: 'event-busy', message: "Cancelled, so it isn't charged" },
  noShow: { icon: 'person-off', message: 'No-show, charged as usual' },
} as const;

interface EventDetailSheetProps {
  eventId: string;
}

export function EventDetailSheet({ eventId }: EventDetailSheetProps): ReactElement {
  const navigation = useNavigation();
  const { closeSheet } = useSheet();
  const { getShades } = useTheme();
  const openDirections = useDirections();
  const today = useToday();
  const clock = useSetting('clock');
  const currentEvent = usePlannerData((plannerData) => findEvent(plannerData, eventId));
  // A deleted event stays on the sheet while the sheet slides out.
  const [initialEvent] = useState(currentEvent);
  const event = currentEvent ?? initialEvent;
  const rule = usePlannerData(({ weeklyRules }) => findRecord(weeklyRules, event?.weeklyRuleId));
  const location = usePlannerData(({ locations }) => findRecord(locations, event?.locationId));

  if (!event) {
    return (
      <Sheet title="Event not found">
        <AppText tone="foregroundSecondary">It was moved or deleted.</AppText>
      </Sheet>
    );
  }

  const { clientIds, comment, reminderLeadMin, status, voiceNoteUri } = event;

  const hasDetails =
    clientIds.length > 0 ||
    location !== undefined ||
    voiceNoteUri !== null ||
    comment !== null ||
    reminderLeadMin !== null;

  const otherYear = getYear(event.start) !== getYear(today) && `${getYear(event.start)}`;

  return (
    <Sheet
      title={event.title}
      subtitle={[
        joinDetails(formatEventSchedule(event, clock), otherYear),
        rule && formatRecurrence(rule),
      ]
        .filter(Boolean)
        .join('\n')}
      leading={
        <View
          className="w-1.25 self-stretch rounded-full"
          style={{ backgroundColor: getShades(event.color).solid }}
        />
      }
      headerAction={
        <Button
          label="Edit"
          icon="edit"
          variant="outline"
          size="pill"
          className="self-start"
          onPress={() => closeSheet(() => navigation.navigate('EventEditor', { eventId }))}
        />
      }
    >
      {status !== 'scheduled' && <Notice tone="warning" {...STATUS_NOTICES[status]} />}
      {hasDetails && (
        <CardGroup>
          {clientIds.map((clientId) => (
            <EventClientRow key={clientId} clientId={clientId} />
          ))}
          {location && (
            <Row
              title={location.name}
              subtitle={location.address === location.name ? null : location.address}
              leading={<IconTile icon="place" color={EVENT_COLORS.green} />}
              className="min-h-15"
            />
          )}
          {voiceNoteUri !== null && (
            <VoiceNotePlayer mediaUri={voiceNoteUri} durationSec={event.voiceNoteSec ?? 0} />
          )}
          {reminderLeadMin !== null && (
            <Row
              icon="notifications-none"
              title="Reminder"
              value={formatReminderLead(reminderLeadMin, event.allDay, clock)}
            />
          )}
          {comment !== null && (
            <AppText selectable tone="foregroundSecondary" className="py-3.5">
              {comment}
            </AppText>
          )}
        </CardGroup>
      )}
      <View className="gap-2">
        {location && (
          <Button label="Navigate" icon="directions" onPress={() => openDirections(location)} />
        )}
        <EventActions event={event} />
      </View>
    </Sheet>
  );
}
