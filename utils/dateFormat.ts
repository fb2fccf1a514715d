import { format } from 'date-fns/format';

import type { ClockFormat, LocalDate, LocalTime } from '@/types/date.types';

import { addDays, getLocalMonth, getYear, toNativeDate } from './localDate';
import { MINUTES_PER_DAY } from './localTime';
import { memoizeByValue } from './memoize';
import { formatCount } from './text';

const DATE_PATTERNS = {
  /** 9 */
  day: 'd',
  /** Tuesday */
  weekday: 'EEEE',
  /** Tue */
  shortWeekday: 'EEE',
  /** March */
  month: 'MMMM',
  /** Mar */
  shortMonth: 'MMM',
  /** March 2027 */
  monthYear: 'MMMM yyyy',
  /** 9 March */
  dayMonth: 'd MMMM',
  /** 9 Mar */
  shortDayMonth: 'd MMM',
  /** 9 Mar 2027 */
  shortDayMonthYear: 'd MMM yyyy',
  /** Tuesday 9 March */
  weekdayDayMonth: 'EEEE d MMMM',
  /** Tue 9 Mar */
  shortWeekdayDayMonth: 'EEE d MMM',
  /** Tue 9 Mar 2027 */
  shortWeekdayDayMonthYear: 'EEE d MMM yyyy',
} as const;

const REFERENCE_MONDAY = '2024-01-01';

type DateStyle = keyof typeof DATE_PATTERNS;

const getDateFormatter = memoizeByValue((style: DateStyle) =>
  memoizeByValue((date: LocalDate) => format(toNativeDate(date), DATE_PATTERNS[style])),
);

export function formatDate(date: LocalDate, style: DateStyle): string {
  return getDateFormatter(style)(date);
}

export function formatWeekday(weekday: number, style: 'weekday' | 'shortWeekday'): string {
  return formatDate(addDays(REFERENCE_MONDAY, weekday - 1), style);
}

/** Returns, for example, "8 – 14 Mar 2027" or "29 Mar – 4 Apr 2027". */
export function formatDateRange(fromDate: LocalDate, toDate: LocalDate): string {
  const endText = formatDate(toDate, 'shortDayMonthYear');
  if (fromDate === toDate) return endText;
  if (getLocalMonth(fromDate) === getLocalMonth(toDate))
    return `${formatDate(fromDate, 'day')} – ${endText}`;
  const isSameYear = getYear(fromDate) === getYear(toDate);
  return `${formatDate(fromDate, isSameYear ? 'shortDayMonth' : 'shortDayMonthYear')} – ${endText}`;
}

/** Returns, for example, "9:05" or "9:05 AM". */
export function formatTime(time: LocalTime, clock: ClockFormat): string {
  const hours = Number(time.slice(0, 2));
  const minutes = time.slice(3);
  if (clock === '24') return `${hours}:${minutes}`;
  return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'AM' : 'PM'}`;
}

/** Returns, for example, "45 min", "1 h 30 min" or "2 days 3 h". */
export function formatDuration(durationMin: number): string {
  const days = Math.floor(durationMin / MINUTES_PER_DAY);
  const hours = Math.floor((durationMin % MINUTES_PER_DAY) / 60);
  const minutes = durationMin % 60;
  const parts = [
    days > 0 && formatCount(days, 'day'),
    hours > 0 && `${hours} h`,
    minutes > 0 && `${minutes} min`,
  ];
  return parts.filter(Boolean).join(' ') || '0 min';
}
