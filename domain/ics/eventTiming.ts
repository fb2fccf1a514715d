import { MAX_EVENT_DURATION_MIN } from '@/constants/limits';
import type { LocalDateTime } from '@/types/date.types';
import {
  addMinutes,
  getDatePart,
  getMinuteDifference,
  getTimePart,
  joinDateTime,
  MINUTES_PER_DAY,
} from '@/utils/localTime';

import { type IcsComponent, type IcsProperty, readProperties, readValue } from './icsComponents';
import {
  alignWithStart,
  getAllDayStart,
  type IcsDuration,
  type IcsTime,
  parseIcsDuration,
  parseIcsTime,
  type StartTime,
} from './icsTime';
import type { EventContext } from './importContext';
import { parseRecurrence, type Recurrence } from './recurrence';
import { convertDateTime, UTC_ZONE } from './timeZones';

/** A start and a wall-clock duration, on the clock of the event's DTSTART. */
export interface SourceSpan {
  start: LocalDateTime;
  durationMin: number;
}

export interface EventTiming {
  start: StartTime;
  durationMin: number;
  recurrence: Recurrence | null;
  /** From RDATE. */
  additionalSpans: SourceSpan[];
  /** From EXDATE. */
  exclusions: IcsTime[];
}

const DEFAULT_DURATION_MIN = 60;
const MAX_NIGHT_SHIFT_MIN = 14 * 60;

export function readTime(
  { parameters, value }: IcsProperty,
  context: EventContext,
): IcsTime | null {
  const zoneName = parameters.tzid?.trim();
  const time = parseIcsTime(value, zoneName ? context.resolveZone(zoneName) : null);
  if (zoneName && time && !time.isDate && !time.zone) context.warnings.add('unknownTimeZone');
  return time;
}

function readStart(component: IcsComponent, context: EventContext): StartTime | null {
  const [property] = readProperties(component, 'dtstart');
  const time = property && readTime(property, context);
  if (!time) return null;
  // Outlook can write an all-day event as DATE-TIME values and this flag.
  const isAllDay = readValue(component, 'x-microsoft-cdo-alldayevent').toUpperCase() === 'TRUE';
  return isAllDay
    ? { dateTime: getAllDayStart(time), isDate: true, zone: context.deviceZone }
    : { ...time, zone: time.zone ?? context.deviceZone };
}

function toWallClockMinutes({ nominalMin, exactMin }: IcsDuration, start: StartTime): number {
  const totalMin = nominalMin + exactMin;
  if (start.isDate || exactMin <= 0 || totalMin > MAX_EVENT_DURATION_MIN) return totalMin;
  const utcStart = convertDateTime(addMinutes(start.dateTime, nominalMin), start.zone, UTC_ZONE);
  const end = convertDateTime(addMinutes(utcStart, exactMin), UTC_ZONE, start.zone);
  return getMinuteDifference(start.dateTime, end);
}

/** The value of `end` is a time or a duration. Returns NaN when it is neither. */
function measureDurationMin(start: StartTime, end: IcsProperty, context: EventContext): number {
  const endTime = readTime(end, context);
  if (endTime) return getMinuteDifference(start.dateTime, alignWithStart(endTime, start));
  const duration = parseIcsDuration(end.value);
  return duration ? toWallClockMinutes(duration, start) : NaN;
}

/** Returns 0..`MAX_EVENT_DURATION_MIN`. */
function readDurationMin(
  start: StartTime,
  end: IcsProperty | undefined,
  context: EventContext,
): number {
  const durationMin = end ? measureDurationMin(start, end, context) : 0;
  if (Number.isNaN(durationMin) || durationMin < 0) {
    context.warnings.add('invalidEnd');
    // A shift planner can write the end of a night shift with the date of its start.
    const overnightMin = durationMin + MINUTES_PER_DAY;
    return overnightMin > 0 && overnightMin <= MAX_NIGHT_SHIFT_MIN
      ? overnightMin
      : DEFAULT_DURATION_MIN;
  }
  if (durationMin > MAX_EVENT_DURATION_MIN) context.warnings.add('truncatedDuration');
  return Math.min(durationMin, MAX_EVENT_DURATION_MIN);
}

function readRecurrence(
  component: IcsComponent,
  start: StartTime,
  context: EventContext,
): Recurrence | null {
  const [rule, ...otherRules] = readProperties(component, 'rrule');
  if (!rule?.value) return null;
  const isSingleRule =
    otherRules.every(({ value }) => value === rule.value) && !readValue(component, 'exrule');
  const recurrence = isSingleRule ? parseRecurrence(rule.value, start) : null;
  if (!recurrence) context.warnings.add('unsupportedRecurrence');
  return recurrence;
}

function readSeriesTime(property: IcsProperty, context: EventContext): IcsTime | null {
  const time = readTime(property, context);
  if (!time && property.value) context.warnings.add('invalidSeriesDate');
  return time;
}

/** An RDATE is a date, a time, or a period written as `start/end` or `start/duration`. */
function readAdditionalSpan(
  { parameters, value }: IcsProperty,
  seriesStart: StartTime,
  seriesDurationMin: number,
  context: EventContext,
): SourceSpan | null {
  const [startValue = '', endValue] = value.split('/');
  const time = readSeriesTime({ parameters, value: startValue }, context);
  if (!time) return null;
  const start = time.isDate
    ? joinDateTime(getDatePart(time.dateTime), getTimePart(seriesStart.dateTime))
    : alignWithStart(time, seriesStart);
  const durationMin = endValue
    ? readDurationMin({ ...seriesStart, dateTime: start }, { parameters, value: endValue }, context)
    : seriesDurationMin;
  return { start, durationMin };
}

/** Returns null when DTSTART is absent or invalid. */
export function readEventTiming(
  component: IcsComponent,
  context: EventContext,
): EventTiming | null {
  const start = readStart(component, context);
  if (!start) return null;
  const end = readProperties(component, 'dtend')[0] ?? readProperties(component, 'duration')[0];
  const durationMin = readDurationMin(start, end, context);
  return {
    start,
    durationMin,
    recurrence: readRecurrence(component, start, context),
    additionalSpans: readProperties(component, 'rdate').flatMap(
      (property) => readAdditionalSpan(property, start, durationMin, context) ?? [],
    ),
    exclusions: readProperties(component, 'exdate').flatMap(
      (property) => readSeriesTime(property, context) ?? [],
    ),
  };
}
