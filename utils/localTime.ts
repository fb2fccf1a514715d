import { lightFormat } from 'date-fns/lightFormat';

import type { LocalDate, LocalDateTime, LocalTime } from '@/types/date.types';

import { addDays, getDayDifference } from './localDate';

export const MINUTES_PER_DAY = 24 * 60;

export function toLocalDateTime(nativeDate: Date): LocalDateTime {
  return lightFormat(nativeDate, "yyyy-MM-dd'T'HH:mm");
}

export function joinDateTime(date: LocalDate, time: LocalTime): LocalDateTime {
  return `${date}T${time}`;
}

export function getDatePart(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: LocalDateTime): LocalTime {
  return dateTime.slice(11);
}

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** `minuteOfDay` is 0..1439. */
export function fromMinuteOfDay(minuteOfDay: number): LocalTime {
  const hours = `${Math.floor(minuteOfDay / 60)}`.padStart(2, '0');
  const minutes = `${minuteOfDay % 60}`.padStart(2, '0');
  return `${hours}:${minutes}`;
}

/** Wall-clock arithmetic: every day has 24 hours. */
export function addMinutes(dateTime: LocalDateTime, minuteCount: number): LocalDateTime {
  const totalMinutes = toMinuteOfDay(getTimePart(dateTime)) + minuteCount;
  const dayCount = Math.floor(totalMinutes / MINUTES_PER_DAY);
  return joinDateTime(
    addDays(getDatePart(dateTime), dayCount),
    fromMinuteOfDay(totalMinutes - dayCount * MINUTES_PER_DAY),
  );
}

/** Negative when `to` is before `from`. */
export function getMinuteDifference(from: LocalDateTime, to: LocalDateTime): number {
  const dayCount = getDayDifference(getDatePart(from), getDatePart(to));
  return (
    dayCount * MINUTES_PER_DAY + toMinuteOfDay(getTimePart(to)) - toMinuteOfDay(getTimePart(from))
  );
}
