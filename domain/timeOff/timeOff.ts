import sortBy from 'lodash/sortBy';
import { z } from 'zod';

import { MAX_EVENT_DURATION_DAYS } from '@/constants/limits';
import { EVENT_COLORS } from '@/constants/palette';
import { createEvent } from '@/domain/events/eventFactory';
import type { Schedule } from '@/domain/events/eventQueries';
import { compareEvents } from '@/domain/events/eventTime';
import { expandWeeklyRule } from '@/domain/weekly/expandWeeklyRule';
import { addSkippedDates } from '@/domain/weekly/ruleDates';
import {
  listRestorableDates,
  restoreOccurrences,
  type RuleOccurrenceDates,
} from '@/domain/weekly/skippedOccurrences';
import type { DateRange } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';
import { localDateSchema } from '@/types/field.schemas';
import type { ChangeSet, PlannerData } from '@/types/planner.types';
import { addDays, countRangeDays, listDates } from '@/utils/localDate';
import { getDatePart, joinDateTime, MINUTES_PER_DAY } from '@/utils/localTime';

const TIME_OFF_TITLE = 'Time off';

export interface TimeOffPreview {
  /** The rules that occur in the range, ordered by their first occurrence in it. */
  affectedRules: RuleOccurrenceDates[];
  /** The stored events that touch the range, edited occurrences included. Time off keeps them. */
  storedEvents: CalendarEvent[];
}

export const timeOffRangeSchema = z
  .object({ fromDate: localDateSchema, toDate: localDateSchema })
  .refine(
    (range) => countRangeDays(range) <= MAX_EVENT_DURATION_DAYS,
    `Choose at most ${MAX_EVENT_DURATION_DAYS} days`,
  );

export function previewTimeOff(
  schedule: Schedule,
  { fromDate, toDate }: DateRange,
): TimeOffPreview {
  const affectedRules = [...schedule.weeklyRules.values()]
    .map((rule) => ({ rule, dates: expandWeeklyRule(rule, fromDate, toDate) }))
    .filter(({ dates }) => dates.length > 0);
  const storedEvents = new Set(
    listDates(fromDate, toDate).flatMap((date) => schedule.eventsByDate.get(date, [])),
  );
  return {
    affectedRules: sortBy(affectedRules, [({ dates }) => dates[0], ({ rule }) => rule.time]),
    storedEvents: [...storedEvents].sort(compareEvents),
  };
}

/** Skips the occurrences in `range`, and adds an all-day event unless the range already has it. */
export function takeTimeOff(
  schedule: Schedule,
  range: DateRange,
  excludedRuleIds: readonly string[],
  eventId: string,
): ChangeSet {
  const { affectedRules, storedEvents } = previewTimeOff(schedule, range);
  const timeOffEvent = createEvent({
    id: eventId,
    title: TIME_OFF_TITLE,
    start: joinDateTime(range.fromDate, '00:00'),
    durationMin: countRangeDays(range) * MINUTES_PER_DAY,
    allDay: true,
    color: EVENT_COLORS.amber,
  });
  const hasTimeOffEvent = storedEvents.some(
    ({ title, start, durationMin }) =>
      title === timeOffEvent.title &&
      start === timeOffEvent.start &&
      durationMin === timeOffEvent.durationMin,
  );
  return {
    events: { put: hasTimeOffEvent ? [] : [timeOffEvent] },
    weeklyRules: {
      put: affectedRules
        .filter(({ rule }) => !excludedRuleIds.includes(rule.id))
        .map(({ rule, dates }) => addSkippedDates(rule, dates)),
    },
  };
}

/** A time off event has no marker in its record, so one with a changed title is an ordinary event. */
export function isTimeOffEvent({ title, allDay, weeklyRuleId }: CalendarEvent): boolean {
  return allDay && title === TIME_OFF_TITLE && weeklyRuleId === null;
}

/** Returns the skipped occurrences on the dates of `timeOffEvent` that can be restored. */
export function listTimeOffSkips(
  plannerData: PlannerData,
  timeOffEvent: CalendarEvent,
): RuleOccurrenceDates[] {
  const fromDate = getDatePart(timeOffEvent.start);
  const toDate = addDays(fromDate, timeOffEvent.durationMin / MINUTES_PER_DAY - 1);
  return [...plannerData.weeklyRules.values()]
    .map((rule) => ({ rule, dates: listRestorableDates(plannerData, rule, { fromDate, toDate }) }))
    .filter(({ dates }) => dates.length > 0);
}

export function deleteTimeOff(
  timeOffEvent: CalendarEvent,
  restoredOccurrences: readonly RuleOccurrenceDates[],
): ChangeSet {
  return { ...restoreOccurrences(restoredOccurrences), events: { remove: [timeOffEvent.id] } };
}
