import type { LocalDateTime } from '@/types/date.types';
import { addMinutes, getMinuteDifference, MINUTES_PER_DAY } from '@/utils/localTime';
import { memoizeByValue } from '@/utils/memoize';

export interface TimeZone {
  /** Returns the minutes east of UTC at an instant, given in minutes since the Unix epoch. */
  getOffsetMin(epochMin: number): number;
}

const EPOCH = '1970-01-01T00:00';
const MS_PER_MINUTE = 60_000;

export function createFixedZone(offsetMin: number): TimeZone {
  return { getOffsetMin: () => offsetMin };
}

export const UTC_ZONE = createFixedZone(0);

/** Parses "+0200" or "+02:00". */
export function parseOffsetMin(value: string): number | null {
  const [, sign, hours, minutes] = /^([+-])(\d\d):?(\d\d)/.exec(value) ?? [];
  if (!sign) return null;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

export function parseOffsetZone(value: string): TimeZone | null {
  const offsetMin = parseOffsetMin(value);
  return offsetMin === null ? null : createFixedZone(offsetMin);
}

/** Parses "3/2/2027, 1:45 PM", or "3/2/2027, 13:45" as Hermes formats it on some iPhones. */
function parseWallClockMin(text: string): number {
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] =
    text.match(/\d+/g)?.map(Number) ?? [];
  const hourOfDay = /[AP]M/.test(text) ? (hour % 12) + (text.includes('PM') ? 12 : 0) : hour;
  // `Date.UTC` would read the year 1, which some producers write for "no date", as 1901.
  const midnightMs = new Date(0).setUTCFullYear(year, month - 1, day);
  return midnightMs / MS_PER_MINUTE + hourOfDay * 60 + minute;
}

/** Throws a RangeError when the system does not know the IANA zone `name`. */
export function createIanaZone(name: string): TimeZone {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone: name,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });

  function computeOffsetMin(epochMin: number): number {
    return parseWallClockMin(formatter.format(epochMin * MS_PER_MINUTE)) - epochMin;
  }

  // Formatting is slow, so an instant is formatted only on a day when the offset changes.
  const getMidnightOffsetMin = memoizeByValue((dayNumber: number) =>
    computeOffsetMin(dayNumber * MINUTES_PER_DAY),
  );
  return {
    getOffsetMin(epochMin) {
      const dayNumber = Math.floor(epochMin / MINUTES_PER_DAY);
      const offsetMin = getMidnightOffsetMin(dayNumber);
      return offsetMin === getMidnightOffsetMin(dayNumber + 1)
        ? offsetMin
        : computeOffsetMin(epochMin);
    },
  };
}

/** A time that a transition skips or repeats has the offset before it (RFC 5545, section 3.3.5). */
export function toEpochMin(dateTime: LocalDateTime, zone: TimeZone): number {
  const wallClockMin = getMinuteDifference(EPOCH, dateTime);
  const earlierOffsetMin = zone.getOffsetMin(wallClockMin - MINUTES_PER_DAY);
  const laterOffsetMin = zone.getOffsetMin(wallClockMin + MINUTES_PER_DAY);
  const offsetMin = [earlierOffsetMin, laterOffsetMin].find(
    (candidate) => zone.getOffsetMin(wallClockMin - candidate) === candidate,
  );
  return wallClockMin - (offsetMin ?? earlierOffsetMin);
}

export function convertDateTime(
  dateTime: LocalDateTime,
  fromZone: TimeZone,
  toZone: TimeZone,
): LocalDateTime {
  if (fromZone === toZone) return dateTime;
  const epochMin = toEpochMin(dateTime, fromZone);
  return addMinutes(EPOCH, epochMin + toZone.getOffsetMin(epochMin));
}
