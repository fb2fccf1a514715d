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
  /** Without it, the pill is small enough for a narrow column. */
  text?: string;
}

export function MarkerPill({ date, markers, text }: MarkerPillProps): ReactElement | null {
  const { getShades, onMarkersPress } = useCalendarContext();
  const [firstMarker] = markers;
  if (!firstMarker) return null;
  const { solid, soft, text: textColor } = getShades(firstMarker.color);
  const label = markers.map((marker) => marker.label).join(', ');
  const hasLabel = text !== undefined;
  const iconMarkers = uniqBy(markers, 'type');
  const countText =
    iconMarkers.length === 1 && markers.length > 1 ? `${markers.length}` : undefined;
  const visibleText = text ?? countText;
  const isOutlined = markers.every((marker) => marker.isOutlined);

  return (
    <Touchable
      label={label}
      hitSlop={hasLabel ? 2 : 8}
      onPress={() => onMarkersPress(date)}
      className={`flex-row items-center justify-center rounded-full border ${hasLabel ? 'h-7 max-w-52 shrink gap-1.5 px-2.5' : 'h-5 min-w-6.5 px-0.5'}`}
      style={isOutlined ? { borderColor: solid } : { borderColor: soft, backgroundColor: soft }}
    >
      {iconMarkers.map((marker) => (
        <Icon key={marker.type} name={marker.icon} size={hasLabel ? 15 : 12} color={textColor} />
      ))}
      {visibleText !== undefined && (
        <AppText
          variant={hasLabel ? 'chip' : 'tag'}
          color={textColor}
          numberOfLines={1}
          allowFontScaling={false}
          className="shrink"
        >
          {visibleText}
        </AppText>
      )}
    </Touchable>
  );
}
