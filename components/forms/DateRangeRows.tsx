import type { ReactElement } from 'react';

import { CardGroup } from '@/components/ui/Card';
import type { DateRange } from '@/types/date.types';

import { DateRow } from './DateTimeRows';

interface DateRangeRowsProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

/** Moving one end past the other moves both, so `fromDate` is never after `toDate`. */
export function DateRangeRows({
  value: { fromDate, toDate },
  onChange,
}: DateRangeRowsProps): ReactElement {
  return (
    <CardGroup>
      <DateRow
        title="From"
        value={fromDate}
        onChange={(date) => onChange({ fromDate: date, toDate: date > toDate ? date : toDate })}
      />
      <DateRow
        title="To"
        value={toDate}
        onChange={(date) => onChange({ fromDate: date < fromDate ? date : fromDate, toDate: date })}
      />
    </CardGroup>
  );
}
