import type { ReactElement } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getItemOffset } from '@/components/calendar/usePager';
import { useCalendarState } from '@/hooks/useCalendar';
import type { DateRange } from '@/types/date.types';
import { listDates } from '@/utils/localDate';

import { DayHeader } from './DayHeader';

interface HeaderPageProps extends DateRange {
  width: number;
  itemIndex: number;
  progress: SharedValue<number>;
  isVisible: boolean;
}

/** The day headers of one period, which follow the carousel. The visible page sets their height. */
export function HeaderPage({
  fromDate,
  toDate,
  width,
  itemIndex,
  progress,
  isVisible,
}: HeaderPageProps): ReactElement {
  const hasDateLabel = useCalendarState((state) => state.view !== 'day');
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getItemOffset(itemIndex, progress.get()) * width }],
  }));
  const dates = listDates(fromDate, toDate);

  return (
    <Animated.View
      testID="calendar-page-header"
      aria-hidden={!isVisible}
      style={[
        { width, flexDirection: 'row', position: isVisible ? 'relative' : 'absolute' },
        animatedStyle,
      ]}
    >
      {dates.map((date) => (
        <DayHeader
          key={date}
          date={date}
          width={width / dates.length}
          hasDateLabel={hasDateLabel}
        />
      ))}
    </Animated.View>
  );
}
