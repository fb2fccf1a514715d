import type { ReactElement } from 'react';

import { CardGroup } from '@/components/ui/Card';
import type { DateRange, LocalDate } from '@/types/date.types';
import { addDays, getDayDifference } from '@/utils/localDate';

import { DateRow } from './DateTimeRows';

interface DateRangeRowsProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

/** Moving one end past the other moves the whole range, so `fromDate` is never after `toDate`. */
export function DateRangeRows({
  value: { fromDate, toDate },
  onChange,
}: DateRangeRowsProps): ReactElement {
  const dayDifference = getDayDifference(fromDate, toDate);

  function setFromDate(date: LocalDate): void {
    onChange({ fromDate: date, toDate: date > toDate ? addDays(date, dayDifference) : toDate });
  }

  function setToDate(date: LocalDate): void {
    onChange({
      fromDate: date < fromDate ? addDays(date, -dayDifference) : fromDate,
      toDate: date,
    });
  }

  return (
    <CardGroup>
      <DateRow title="From" value={fromDate} onChange={setFromDate} />
      <DateRow title="To" value={toDate} onChange={setToDate} />
    </CardGroup>
  );
}
