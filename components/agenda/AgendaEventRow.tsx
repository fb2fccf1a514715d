import type { ReactElement } from 'react';

import { formatEventAccessibilityLabel, STATUS_LABELS } from '@/components/calendar/eventLabels';
import { EventDetailSheet } from '@/components/events/EventDetailSheet';
import { NavigateButton } from '@/components/locations/NavigateButton';
import { formatDayPosition, formatDayTimes } from '@/domain/agenda/agendaText';
import { formatEventSubtitle } from '@/domain/agenda/eventSubtitle';
import { formatEventTitle } from '@/domain/events/eventTitle';
import { usePlannerData, useSetting } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import { useTheme } from '@/hooks/useTheme';
import type { LocalDate } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';
import { formatDuration } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/text';

import { ScheduleRow } from './ScheduleRow';

interface AgendaEventRowProps {
  event: CalendarEvent;
  date: LocalDate;
}

export function AgendaEventRow({ event, date }: AgendaEventRowProps): ReactElement {
  const { openSheet } = useSheet();
  const { getShades } = useTheme();
  const clock = useSetting('clock');
  const clients = usePlannerData((plannerData) => plannerData.clients);
  const subtitle = usePlannerData((plannerData) => formatEventSubtitle(event, plannerData));
  const { color, locationId, status } = event;
  const details = joinDetails(STATUS_LABELS[status], formatDayPosition(event, date), subtitle);
  const isCancelled = status === 'cancelled';

  return (
    <ScheduleRow
      gutter={formatDayTimes(event, date, clock)}
      isGutterWide={clock === '12'}
      title={formatEventTitle(event, clients)}
      subtitle={details || formatDuration(event.durationMin)}
      color={color}
      label={[formatEventAccessibilityLabel(event, clients, clock), subtitle]
        .filter(Boolean)
        .join(', ')}
      isStruckThrough={isCancelled}
      isOutlined={isCancelled}
      trailing={
        locationId !== null &&
        !isCancelled && <NavigateButton locationId={locationId} color={getShades(color).text} />
      }
      onPress={() => openSheet(<EventDetailSheet eventId={event.id} />)}
    />
  );
}
