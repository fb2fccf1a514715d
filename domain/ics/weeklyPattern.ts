import ICAL from 'ical.js';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';

import { MAX_DATE, MAX_INTERVAL_WEEKS } from '@/constants/limits';
import { expandWeeklyRule } from '@/domain/weekly/expandWeeklyRule';
import type { LocalDate, LocalDateTime, WeekStart } from '@/types/date.types';
import type { WeeklyRule } from '@/types/event.types';
import { addDays, addMonths, getDayDifference, getWeekday } from '@/utils/localDate';
import {
  addMinutes,
  getDatePart,
  getMinuteDifference,
  getTimePart,
  joinDateTime,
} from '@/utils/localTime';

import { parseWeekdayCode } from './icsFormat';
import { EXPANSION_YEAR_COUNT } from './icsLimits';
import { isSupportedDate, type StartTime } from './icsTime';
import type { ImportContext } from './importContext';
import { createRecordFields, normalizeDurationMin } from './recordFields';
import { expandRecurrence, type Expansion, type Recurrence } from './recurrence';
import type { SourceEvent } from './sourceEvents';
import { convertDateTime } from './timeZones';

function limitDate(date: LocalDate): LocalDate {
  return date < MAX_DATE ? date : MAX_DATE;
}

/** Returns the last date up to which a series is compared with the weekly rule that replaces it. */
function getComparisonEndDate({ rule }: Recurrence, start: StartTime, today: LocalDate): LocalDate {
  if (rule.count) return MAX_DATE;
  const startDate = getDatePart(start.dateTime);
  return limitDate(addMonths(startDate > today ? startDate : today, EXPANSION_YEAR_COUNT * 12));
}

/** Returns the last date on which the series can occur, or null when it has no end. */
function getSourceEndDate(
  { rule, until }: Recurrence,
  start: StartTime,
  { starts }: Expansion,
): LocalDate | null {
  if (rule.count) return getDatePart(starts.at(-1) ?? start.dateTime);
  if (until === null) return null;
  const isAfterOccurrence = getTimePart(until) >= getTimePart(start.dateTime);
  return addDays(getDatePart(until), isAfterOccurrence ? 0 : -1);
}

/** Returns the minutes from each of `starts` to its device time, or null when they differ. */
function findConstantShiftMin(
  starts: LocalDateTime[],
  { zone }: StartTime,
  { deviceZone }: ImportContext,
): number | null {
  const [shiftMin = null, ...otherShifts] = uniq(
    starts.map((start) => getMinuteDifference(start, convertDateTime(start, zone, deviceZone))),
  );
  return otherShifts.length === 0 ? shiftMin : null;
}

function listSourceWeekdays({ rule }: Recurrence, start: StartTime): number[] {
  return rule.parts.BYDAY?.map(parseWeekdayCode) ?? [getWeekday(getDatePart(start.dateTime))];
}

/** DTSTART is always the first occurrence, also on a weekday that BYDAY does not list. */
export function isStartOutsidePattern({ recurrence, start }: SourceEvent): boolean {
  return (
    !recurrence ||
    !listSourceWeekdays(recurrence, start).includes(getWeekday(getDatePart(start.dateTime)))
  );
}

/**
 * Returns the weekly rule that has the same occurrences as the RRULE of `master` in the device's
 * zone, or null when there is none. `excludedDates` are on the clock of the master's start.
 */
export function convertToWeeklyRule(
  master: SourceEvent,
  excludedDates: ReadonlySet<LocalDate>,
  context: ImportContext,
): WeeklyRule | null {
  const { recurrence, start } = master;
  if (recurrence?.rule.freq !== 'WEEKLY' || recurrence.rule.interval > MAX_INTERVAL_WEEKS)
    return null;
  if (!isSupportedDate(start.dateTime)) return null;

  const comparisonEndDate = getComparisonEndDate(recurrence, start, context.today);
  const expansion = expandRecurrence(
    recurrence,
    start.dateTime,
    comparisonEndDate,
    context.counter,
  );
  const patternStarts = expansion.starts.slice(isStartOutsidePattern(master) ? 1 : 0);
  const remainingStarts = patternStarts.filter(
    (dateTime) => !excludedDates.has(getDatePart(dateTime)),
  );
  const shiftMin = findConstantShiftMin(
    remainingStarts.length > 0 ? remainingStarts : patternStarts,
    start,
    context,
  );
  if (shiftMin === null) return null;

  const localStart = addMinutes(start.dateTime, shiftMin);
  if (!isSupportedDate(localStart)) return null;
  const startDate = getDatePart(localStart);
  const dayShift = getDayDifference(getDatePart(start.dateTime), startDate);
  const sourceEndDate = getSourceEndDate(recurrence, start, expansion);
  const endDate = sourceEndDate && limitDate(addDays(sourceEndDate, dayShift));
  const fields = {
    ...createRecordFields(master, context),
    durationMin: normalizeDurationMin(master.durationMin, start.isDate),
    weekdays: uniq(
      listSourceWeekdays(recurrence, start).map((weekday) => ((weekday + dayShift + 6) % 7) + 1),
    ).sort(),
    time: getTimePart(localStart),
    intervalWeeks: recurrence.rule.interval,
    startDate,
    endDate,
    paused: false,
    pausedFromDate: null,
    skippedDates: [...excludedDates]
      .map((date) => addDays(date, dayShift))
      .filter((date) => date >= startDate && date <= (endDate ?? MAX_DATE))
      .sort(),
  };

  // A shift to another date also moves the boundary between weeks, so either week start may fit.
  const weekStarts: WeekStart[] = recurrence.rule.wkst === ICAL.Time.SUNDAY ? [7, 1] : [1, 7];
  const expectedStarts = remainingStarts.map((dateTime) => addMinutes(dateTime, shiftMin));
  const listStarts = (rule: WeeklyRule): LocalDateTime[] =>
    expandWeeklyRule(rule, startDate, addDays(comparisonEndDate, dayShift)).map((date) =>
      joinDateTime(date, rule.time),
    );
  return (
    weekStarts
      .map((weekStart) => ({ ...fields, weekStart }))
      .find((rule) => isEqual(listStarts(rule), expectedStarts)) ?? null
  );
}
