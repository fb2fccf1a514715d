import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useCalendarContext } from '@/components/calendar/CalendarContext';
import { DayButton } from '@/components/calendar/DayButton';
import { DayNumber } from '@/components/calendar/DayNumber';
import { TEXT_STYLES } from '@/constants/typography';
import { getDayEvents } from '@/domain/events/eventQueries';
import { useDayMarkers } from '@/hooks/useCalendar';
import { usePlannerData } from '@/hooks/usePlanner';
import type { LocalDate } from '@/types/date.types';
import { formatDate } from '@/utils/dateFormat';

import { AllDayStrip } from './AllDayStrip';
import { WIDE_COLUMN_WIDTH } from './gridGeometry';

/** Narrower columns use two-letter weekdays and a smaller date circle. */
const COMPACT_COLUMN_WIDTH = 38;

interface DayHeaderProps {
  date: LocalDate;
  width: number;
  /** False in day view, where the screen's title is the date. */
  hasDateLabel: boolean;
}

export function DayHeader({ date, width, hasDateLabel }: DayHeaderProps): ReactElement {
  const { today, todayShades, colors } = useCalendarContext();
  const allDayEvents = usePlannerData(
    useShallow((plannerData) => getDayEvents(plannerData, date).filter((event) => event.allDay)),
  );
  const markers = useDayMarkers(date, today);
  const isCompact = width < COMPACT_COLUMN_WIDTH;

  return (
    <View testID={`header-${date}`} style={{ width }}>
      {hasDateLabel && (
        <DayButton
          date={date}
          style={{ alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 3 }}
        >
          <Text
            allowFontScaling={false}
            style={[
              TEXT_STYLES.block,
              { color: date === today ? todayShades.text : colors.foregroundMuted },
            ]}
          >
            {formatDate(date, 'shortWeekday').slice(0, isCompact ? 2 : 3)}
          </Text>
          <DayNumber date={date} size={isCompact ? 'small' : 'large'} />
        </DayButton>
      )}
      {allDayEvents.length + markers.length > 0 && (
        <AllDayStrip
          date={date}
          events={allDayEvents}
          markers={markers}
          isWide={width >= WIDE_COLUMN_WIDTH}
        />
      )}
    </View>
  );
}
