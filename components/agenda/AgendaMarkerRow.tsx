import type { ReactElement } from 'react';

import { MarkerSheet } from '@/components/markers/MarkerSheet';
import { useSetting } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import type { DayMarker } from '@/types/calendar.types';
import type { LocalDate } from '@/types/date.types';
import { formatDate } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/text';

import { ScheduleRow } from './ScheduleRow';

const TYPE_LABELS = { birthday: 'Birthday', tracker: 'Tracker' };

interface AgendaMarkerRowProps {
  marker: DayMarker;
  date: LocalDate;
}

export function AgendaMarkerRow({ marker, date }: AgendaMarkerRowProps): ReactElement {
  const { openSheet } = useSheet();
  const clock = useSetting('clock');
  const subtitle = joinDetails(TYPE_LABELS[marker.type], marker.isOutlined && 'Expected');
  return (
    <ScheduleRow
      gutter={{ icon: marker.icon }}
      isGutterWide={clock === '12'}
      title={marker.label}
      subtitle={subtitle}
      color={marker.color}
      label={`${marker.label}, ${formatDate(date, 'shortWeekdayDayMonth')}, ${subtitle}`}
      isOutlined={marker.isOutlined}
      onPress={() => openSheet(<MarkerSheet date={date} />)}
    />
  );
}
