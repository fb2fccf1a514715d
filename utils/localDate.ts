import { addMonths as addNativeMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';

import type { DateRange, LocalDate, LocalMonth, WeekStart } from '@/types/date.types';

import { memoizeByValue } from './memoize';

const MS_PER_DAY = 86_400_000;
/** Day number 0, 1970-01-01, is a Thursday. */
const EPOCH_WEEKDAY = 4;

/** Returns the number of days since 1970-01-01. Arithmetic on it is independent of DST. */
export const toDayNumber = memoizeByValue(
  (date: LocalDate): number => Date.parse(date) / MS_PER_DAY,
);

export const fromDayNumber = memoizeByValue((dayNumber: number): LocalDate =>
  new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10),
);

/** Returns noon of `date` in the device's zone; midnight does not exist on some DST dates. */
export function toNativeDate(date: LocalDate): Date {
  return new Date(getYear(date), getMonthNumber(date) - 1, getDayOfMonth(date), 12);
}

export function toLocalDate(nativeDate: Date): LocalDate {
  return lightFormat(nativeDate, 'yyyy-MM-dd');
}

/** `month` is 1..12. */
export function createLocalDate(year: number, month: number, day: number): LocalDate {
  return fromDayNumber(Date.UTC(year, month - 1, day) / MS_PER_DAY);
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 1..12. */
export function getMonthNumber(date: LocalDate): number {
  return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8, 10));
}

export function getLocalMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

/** Returns the ISO weekday: Monday is 1, Sunday is 7. */
export function getWeekday(date: LocalDate): number {
  const daysSinceMonday = (toDayNumber(date) + EPOCH_WEEKDAY - 1) % 7;
  return ((daysSinceMonday + 7) % 7) + 1;
}

/** Returns the index, 0..6, of an ISO weekday in a week that starts on `weekStart`. */
export function getWeekdayIndex(weekday: number, weekStart: WeekStart): number {
  return (weekday - weekStart + 7) % 7;
}

/** Returns the seven ISO weekdays in display order. */
export function listWeekdays(weekStart: WeekStart): number[] {
  return weekStart === 1 ? [1, 2, 3, 4, 5, 6, 7] : [7, 1, 2, 3, 4, 5, 6];
}

export function isWeekend(date: LocalDate): boolean {
  return getWeekday(date) >= 6;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Clamps the day to the length of the target month. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addNativeMonths(toNativeDate(date), monthCount));
}

/** Negative when `toDate` is before `fromDate`. */
export function getDayDifference(fromDate: LocalDate, toDate: LocalDate): number {
  return toDayNumber(toDate) - toDayNumber(fromDate);
}

export function countRangeDays({ fromDate, toDate }: DateRange): number {
  return getDayDifference(fromDate, toDate) + 1;
}

export function getWeekStartDate(date: LocalDate, weekStart: WeekStart): LocalDate {
  return addDays(date, -getWeekdayIndex(getWeekday(date), weekStart));
}

export function getMonthRange(month: LocalMonth): DateRange {
  const fromDate = `${month}-01`;
  return { fromDate, toDate: `${month}-${getDaysInMonth(toNativeDate(fromDate))}` };
}

/** Both ends are inclusive. */
export function listDates(fromDate: LocalDate, toDate: LocalDate): LocalDate[] {
  const dates: LocalDate[] = [];
  const lastDayNumber = toDayNumber(toDate);
  for (let dayNumber = toDayNumber(fromDate); dayNumber <= lastDayNumber; dayNumber++) {
    dates.push(fromDayNumber(dayNumber));
  }
  return dates;
}
