import { type ReactElement, useState } from 'react';

import { ScheduleRow } from '@/components/agenda/ScheduleRow';
import { useClientBooking } from '@/components/copy/useClientBooking';
import { EventDetailSheet } from '@/components/events/EventDetailSheet';
import { Button } from '@/components/ui/Button';
import { CardGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { EVENT_COLORS } from '@/constants/palette';
import { formatVisitTime } from '@/domain/clients/clientText';
import { formatEventSchedule } from '@/domain/events/eventTime';
import { useToday } from '@/hooks/useClock';
import { useSetting } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import type { Client } from '@/types/client.types';
import type { CalendarEvent } from '@/types/event.types';
import { formatDate } from '@/utils/dateFormat';
import { getDatePart } from '@/utils/localTime';

import { useUpcomingEvents } from './useUpcomingEvents';

const INITIAL_EVENT_COUNT = 3;
const PAGE_EVENT_COUNT = 10;

interface UpcomingEventRowProps {
  event: CalendarEvent;
}

function UpcomingEventRow({ event }: UpcomingEventRowProps): ReactElement {
  const { openSheet } = useSheet();
  const today = useToday();
  const clock = useSetting('clock');
  const date = getDatePart(event.start);
  return (
    <ScheduleRow
      gutter={{ primary: formatDate(date, 'day'), secondary: formatDate(date, 'shortWeekday') }}
      title={event.title}
      subtitle={formatVisitTime(event, today, clock)}
      color={event.color}
      label={`${event.title}, ${formatEventSchedule(event, clock)}`}
      onPress={() => openSheet(<EventDetailSheet eventId={event.id} />)}
    />
  );
}

interface UpcomingEventsProps {
  client: Client;
}

export function UpcomingEvents({ client }: UpcomingEventsProps): ReactElement {
  const bookClient = useClientBooking();
  const [visibleCount, setVisibleCount] = useState(INITIAL_EVENT_COUNT);
  const events = useUpcomingEvents(client.id, visibleCount + 1);

  return (
    <Section title="Upcoming">
      {events.slice(0, visibleCount).map((event) => (
        <UpcomingEventRow key={event.id} event={event} />
      ))}
      {events.length > visibleCount && (
        <Button
          label="Show more"
          icon="expand-more"
          variant="plain"
          size="compact"
          className="-mt-1 -mb-3"
          onPress={() => setVisibleCount(visibleCount + PAGE_EVENT_COUNT)}
        />
      )}
      {events.length === 0 && (
        <CardGroup>
          <Row
            title="Nothing planned"
            subtitle="Book a visit"
            leading={<IconTile icon="event" color={EVENT_COLORS.slate} />}
            onPress={() => bookClient(client)}
          />
        </CardGroup>
      )}
    </Section>
  );
}
