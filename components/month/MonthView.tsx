import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PeriodCarousel } from '@/components/calendar/PeriodCarousel';
import { usePager } from '@/components/calendar/usePager';
import { AppText } from '@/components/ui/AppText';
import { useModeBarInset } from '@/hooks/useCalendar';
import { useSetting } from '@/hooks/usePlanner';
import { formatWeekday } from '@/utils/dateFormat';
import { getLocalMonth, listWeekdays } from '@/utils/localDate';

import { MonthPage } from './MonthPage';

const WEEKDAY_ROW_HEIGHT = 30;

interface MonthViewProps {
  width: number;
  height: number;
}

export function MonthView({ width, height }: MonthViewProps): ReactElement {
  const pager = usePager();
  const weekStart = useSetting('weekStart');
  // The month does not scroll, so it shrinks to keep its last row above the copy bar.
  const barInset = useModeBarInset();
  const pageHeight = height - WEEKDAY_ROW_HEIGHT - barInset;

  return (
    <>
      <View aria-hidden className="flex-row items-center" style={{ height: WEEKDAY_ROW_HEIGHT }}>
        {listWeekdays(weekStart).map((weekday) => (
          <AppText
            key={weekday}
            variant="tag"
            tone="foregroundMuted"
            allowFontScaling={false}
            className="flex-1 text-center"
          >
            {formatWeekday(weekday, 'shortWeekday')}
          </AppText>
        ))}
      </View>
      <PeriodCarousel
        pager={pager}
        width={width}
        height={pageHeight}
        renderPage={({ fromDate }) => (
          <MonthPage month={getLocalMonth(fromDate)} width={width} height={pageHeight} />
        )}
      />
    </>
  );
}
