import ICAL from 'ical.js';
import { z } from 'zod';

import { MAX_DATE, MIN_DATE } from '@/constants/limits';
import type { LocalDateTime } from '@/types/date.types';
import { addDays } from '@/utils/localDate';
import { addMinutes, getDatePart, joinDateTime, MINUTES_PER_DAY } from '@/utils/localTime';

import { convertDateTime, parseOffsetZone, type TimeZone, UTC_ZONE } from './timeZones';

/** A DATE or DATE-TIME value, without its seconds. */
export interface IcsTime {
  /** As written in the file. A DATE is at 00:00. */
  dateTime: LocalDateTime;
  isDate: boolean;
  /** Null for a DATE and for a floating time. */
  zone: TimeZone | null;
}

/** A DTSTART. A DATE and a floating time are in the device's zone. */
export interface StartTime extends IcsTime {
  zone: TimeZone;
}

export interface IcsDuration {
  /** Weeks and days, which keep the wall-clock time across an offset transition. */
  nominalMin: number;
  /** Hours, minutes and seconds, which are elapsed time. */
  exactMin: number;
}

const TIME_PATTERN =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d)(?::?\d\d(?:\.\d+)?)?(Z|[+-]\d\d:?\d\d)?)?$/i;
const dateTimeSchema = z.iso.datetime({ local: true, precision: -1 });
/** New Zealand's daylight time. */
const MAX_COMMON_OFFSET_MIN = 13 * 60;

/**
 * Returns null when `value` is malformed or names a date that does not exist. Generators also write
 * ISO 8601 forms that RFC 5545 forbids: separators, a numeric offset and the time 24:00.
 */
export function parseIcsTime(value: string, zone: TimeZone | null = null): IcsTime | null {
  const [, year, month, day, hour, minute, offset = ''] = TIME_PATTERN.exec(value) ?? [];
  const time = `${hour ?? '00'}:${minute ?? '00'}`;
  const dateTime = `${year}-${month}-${day}T${time === '24:00' ? '00:00' : time}`;
  if (!dateTimeSchema.safeParse(dateTime).success) return null;
  if (hour === undefined) return { dateTime, isDate: true, zone: null };
  return {
    dateTime: time === '24:00' ? addMinutes(dateTime, MINUTES_PER_DAY) : dateTime,
    isDate: false,
    zone: offset.toUpperCase() === 'Z' ? UTC_ZONE : (parseOffsetZone(offset) ?? zone),
  };
}

/** Returns null when `value` is malformed. */
export function parseIcsDuration(value: string): IcsDuration | null {
  try {
    const { weeks, days, hours, minutes, seconds, isNegative } = ICAL.Duration.fromString(
      value.toUpperCase(),
    );
    const sign = isNegative ? -1 : 1;
    return {
      nominalMin: sign * (weeks * 7 + days) * MINUTES_PER_DAY,
      exactMin: sign * (hours * 60 + minutes + Math.floor(seconds / 60)),
    };
  } catch {
    return null;
  }
}

export function isSupportedDate(dateTime: LocalDateTime): boolean {
  return dateTime >= MIN_DATE && getDatePart(dateTime) <= MAX_DATE;
}

/**
 * Returns the start of the day that `time` denotes in an all-day event. Exchange writes that day's
 * first instant in UTC without naming the author's zone; other producers write its last second.
 */
export function getAllDayStart({ dateTime, zone }: IcsTime): LocalDateTime {
  if (zone !== UTC_ZONE) return joinDateTime(getDatePart(dateTime), '00:00');
  const midnightDate = getDatePart(addMinutes(dateTime, MAX_COMMON_OFFSET_MIN + 1));
  const isEndOfDay = /:(14|29|59)$/.test(dateTime);
  return joinDateTime(isEndOfDay ? addDays(midnightDate, -1) : midnightDate, '00:00');
}

/** Expresses another time of an event, such as its DTEND or an EXDATE, on the clock of `start`. */
export function alignWithStart(time: IcsTime, start: StartTime): LocalDateTime {
  if (start.isDate) return getAllDayStart(time);
  return convertDateTime(time.dateTime, time.zone ?? start.zone, start.zone);
}
