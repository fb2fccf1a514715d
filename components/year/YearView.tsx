import range from 'lodash/range';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PeriodCarousel } from '@/components/calendar/PeriodCarousel';
import { usePager } from '@/components/calendar/usePager';
import { useModeBarInset } from '@/hooks/useCalendar';
import { createLocalDate, getLocalMonth, getYear } from '@/utils/localDate';

import { YearMonth } from './YearMonth';

const PAGE_PADDING = 8;
const COLUMN_COUNT = 3;
const ROW_COUNT = 4;

interface YearViewProps {
  width: number;
  height: number;
}

interface YearPageProps extends YearViewProps {
  year: number;
}

function YearPage({ year, width, height }: YearPageProps): ReactElement {
  const monthWidth = Math.floor((width - 2 * PAGE_PADDING) / COLUMN_COUNT);
  const monthHeight = (height - 2 * PAGE_PADDING) / ROW_COUNT;
  return (
    <View
      testID="calendar-page"
      className="flex-1 flex-row flex-wrap"
      style={{ padding: PAGE_PADDING }}
    >
      {range(1, 13).map((monthNumber) => (
        <YearMonth
          key={monthNumber}
          month={getLocalMonth(createLocalDate(year, monthNumber, 1))}
          width={monthWidth}
          height={monthHeight}
        />
      ))}
    </View>
  );
}

export function YearView({ width, height }: YearViewProps): ReactElement {
  const pager = usePager();
  const pageHeight = height - useModeBarInset();
  return (
    <PeriodCarousel
      pager={pager}
      width={width}
      height={pageHeight}
      renderPage={({ fromDate }) => (
        <YearPage year={getYear(fromDate)} width={width} height={pageHeight} />
      )}
    />
  );
}
