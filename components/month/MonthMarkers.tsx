import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { useCalendarContext } from '@/components/calendar/CalendarContext';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { DayMarker } from '@/types/calendar.types';
import type { LocalDate } from '@/types/date.types';

interface MonthMarkersProps {
  date: LocalDate;
  markers: readonly DayMarker[];
  frame: ViewStyle;
}

/** One icon per marker type, beside a month cell's date. A tracker's next due date is filled. */
export function MonthMarkers({ date, markers, frame }: MonthMarkersProps): ReactElement {
  const { getShades, onMarkersPress } = useCalendarContext();
  return (
    <Touchable
      testID={`markers-${date}`}
      label={markers.map((marker) => marker.label).join(', ')}
      hitSlop={4}
      onPress={() => onMarkersPress(date)}
      className="absolute w-4 items-center justify-center"
      style={frame}
    >
      {uniqBy(markers, 'type').map(({ type, icon, color, isOutlined }) => (
        <Icon
          key={type}
          name={type === 'tracker' && !isOutlined ? 'change-circle' : icon}
          size={13}
          color={getShades(color).solid}
        />
      ))}
    </Touchable>
  );
}
