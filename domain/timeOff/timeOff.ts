import sortBy from 'lodash/sortBy';
import { z } from 'zod';

import { MAX_EVENT_DURATION_DAYS } from '@/constants/limits';
import { EVENT_COLORS } from '@/constants/palette';
import { createEvent } from '@/domain/events/eventFactory';
import type { Schedule } from '@/domain/events/eventQueries';
import { compareEvents } from '@/domain/events/eventTime';
import { expandWeeklyRule } from '@/domain/weekly/expandWeeklyRule';
import { addSkippedDates } from '@/domain/weekly/ruleDates';
import type { DateRange, LocalDate } from '@/types/date.types';
import type { CalendarEvent, WeeklyRule } from '@/types/event.types';
import { localDateSchema } from '@/types/field.schemas';
import type { ChangeSet } from '@/types/planner.types';
import { getDayDifference, listDates } from '@/utils/localDate';
import { joinDateTime, MINUTES_PER_DAY } from '@/utils/localTime';

export interface RuleOccurrenceDates {
  rule: WeeklyRule;
  dates: LocalDate[];
}

export interface TimeOffPreview {
  /** The rules that occur in the range, ordered by their first occurrence in it. */
  affectedRules: RuleOccurrenceDates[];
  /** The stored events that touch the range, edited occurrences included. Time off keeps them. */
  storedEvents: CalendarEvent[];
}

export function countRangeDays({ fromDate, toDate }: DateRange): number {
  return getDayDifference(fromDate, toDate) + 1;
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
    title: 'Time off',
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
