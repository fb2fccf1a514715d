import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCalendarContext } from '@/components/calendar/CalendarContext';
import { listMonthGridDates } from '@/domain/calendar/period';
import type { LocalMonth } from '@/types/date.types';

import { MonthCell } from './MonthCell';

interface MonthPageProps {
  month: LocalMonth;
  width: number;
  height: number;
}

export function MonthPage({ month, width, height }: MonthPageProps): ReactElement {
  const { weekStart } = useCalendarContext();
  const dates = listMonthGridDates(month, weekStart);
  const cellWidth = width / 7;
  const cellHeight = height / (dates.length / 7);

  return (
    <View testID="calendar-page" className="flex-1">
      {dates.map((date, index) => (
        <MonthCell
          key={index}
          date={date}
          isInMonth={date.startsWith(month)}
          left={(index % 7) * cellWidth}
          top={Math.floor(index / 7) * cellHeight}
          width={cellWidth}
          height={cellHeight}
        />
      ))}
    </View>
  );
}
