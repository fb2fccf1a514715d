import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';

import { useCalendarContext } from '@/components/calendar/CalendarContext';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { DayMarker } from '@/types/calendar.types';
import type { LocalDate } from '@/types/date.types';

interface MarkerPillProps {
  date: LocalDate;
  /** The pill takes the first marker's color, and shows one icon per marker type. */
  markers: readonly DayMarker[];
  hasLabel: boolean;
}

export function MarkerPill({ date, markers, hasLabel }: MarkerPillProps): ReactElement | null {
  const { getShades, onMarkersPress } = useCalendarContext();
  const [firstMarker] = markers;
  if (!firstMarker) return null;
  const { solid, soft, text } = getShades(firstMarker.color);
  const label = markers.map((marker) => marker.label).join(', ');
  const isOutlined = markers.every((marker) => marker.isOutlined);

  return (
    <Touchable
      label={label}
      hitSlop={hasLabel ? 2 : 8}
      onPress={() => onMarkersPress(date)}
      className={`max-w-full flex-row items-center justify-center rounded-full border ${hasLabel ? 'h-7 gap-1.5 px-2.5' : 'h-5 min-w-6.5 px-0.5'}`}
      style={isOutlined ? { borderColor: solid } : { borderColor: soft, backgroundColor: soft }}
    >
      {uniqBy(markers, 'type').map((marker) => (
        <Icon key={marker.type} name={marker.icon} size={hasLabel ? 15 : 12} color={text} />
      ))}
      {hasLabel && (
        <AppText
          variant="chip"
          color={text}
          numberOfLines={1}
          allowFontScaling={false}
          className="shrink"
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}
