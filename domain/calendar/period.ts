import { MAX_DATE, MIN_DATE } from '@/constants/limits';
import type { CalendarView } from '@/types/calendar.types';
import type { DateRange, LocalDate, LocalMonth, WeekStart } from '@/types/date.types';
import type { Settings } from '@/types/settings.types';
import {
  addDays,
  addMonths,
  getLocalMonth,
  getMonthRange,
  getWeekStartDate,
  getYear,
  listDates,
} from '@/utils/localDate';

type WeekSettings = Pick<Settings, 'weekDays' | 'weekStart'>;

/** From the shortest period to the longest. */
export const CALENDAR_VIEWS: readonly CalendarView[] = ['day', 'week', 'month', 'year'];

/** Returns the dates that `view` shows. Only a 7-day week aligns to the first day of the week. */
export function getPeriod(
  view: CalendarView,
  focusedDate: LocalDate,
  { weekDays, weekStart }: WeekSettings,
): DateRange {
  switch (view) {
    case 'day':
      return { fromDate: focusedDate, toDate: focusedDate };
    case 'week': {
      const fromDate = weekDays === 7 ? getWeekStartDate(focusedDate, weekStart) : focusedDate;
      return { fromDate, toDate: addDays(fromDate, weekDays - 1) };
    }
    case 'month':
      return getMonthRange(getLocalMonth(focusedDate));
    case 'year':
      return { fromDate: `${getYear(focusedDate)}-01-01`, toDate: `${getYear(focusedDate)}-12-31` };
  }
}

/** Moves `date` by whole periods of `view`, and clamps it to the supported years. */
export function addPeriods(
  view: CalendarView,
  date: LocalDate,
  periodCount: number,
  weekDays: number,
): LocalDate {
  const shiftedDate =
    view === 'day' || view === 'week'
      ? addDays(date, periodCount * (view === 'week' ? weekDays : 1))
      : addMonths(date, periodCount * (view === 'year' ? 12 : 1));
  if (shiftedDate < MIN_DATE) return MIN_DATE;
  return shiftedDate > MAX_DATE ? MAX_DATE : shiftedDate;
}

/** Returns the dates of the whole weeks that cover `month`. */
export function listMonthGridDates(month: LocalMonth, weekStart: WeekStart): LocalDate[] {
  const { fromDate, toDate } = getMonthRange(month);
  return listDates(
    getWeekStartDate(fromDate, weekStart),
    addDays(getWeekStartDate(toDate, weekStart), 6),
  );
}
