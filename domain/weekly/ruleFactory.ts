import {
  DEFAULT_SHARED_FIELDS,
  DEFAULT_START_TIME,
  pickSharedFields,
} from '@/domain/events/eventFactory';
import type { LocalDate, LocalDateTime } from '@/types/date.types';
import type { CalendarEvent, SharedFields, WeeklyRule } from '@/types/event.types';
import { addDays, getWeekday } from '@/utils/localDate';
import { getDatePart, getTimePart } from '@/utils/localTime';

import { findNextPatternDate, getFirstUnstartedDate, getLaterDate } from './ruleDates';

/** The values that a rule gives to each of its occurrences. */
export type SeriesFields = SharedFields &
  Pick<WeeklyRule, 'title' | 'templateId' | 'allDay' | 'time'>;

export function pickSeriesFields(event: CalendarEvent): SeriesFields {
  const { title, templateId, allDay, start } = event;
  return { ...pickSharedFields(event), title, templateId, allDay, time: getTimePart(start) };
}

/** Returns a rule of one hour without weekdays, with `fields` replacing the defaults. */
export function createWeeklyRule(
  fields: Pick<WeeklyRule, 'id' | 'startDate' | 'weekStart'> & Partial<WeeklyRule>,
): WeeklyRule {
  return {
    ...DEFAULT_SHARED_FIELDS,
    title: '',
    templateId: null,
    weekdays: [],
    time: DEFAULT_START_TIME,
    allDay: false,
    intervalWeeks: 1,
    endDate: null,
    paused: false,
    pausedFromDate: null,
    skippedDates: [],
    importUid: null,
    ...fields,
  };
}

/** Returns the values of a rule that repeats `event` and adds no occurrence before `now`. */
export function createWeeklyRuleDraft(
  event: CalendarEvent,
  now: LocalDateTime,
): Partial<WeeklyRule> {
  const eventDate = getDatePart(event.start);
  const unstartedDate = getFirstUnstartedDate(getTimePart(event.start), now);
  return {
    ...pickSeriesFields(event),
    weekdays: [getWeekday(eventDate)],
    startDate: addDays(eventDate, 7) < unstartedDate ? unstartedDate : eventDate,
  };
}

/**
 * Returns `rule` without its dates before `fromDate`, or `undefined` when none remains.
 * The week of `startDate` sets the parity of an every-N-weeks rule, so such a rule starts on the
 * first date that its weekdays reach at an interval of `anchorIntervalWeeks`.
 */
export function anchorRule(
  rule: WeeklyRule,
  fromDate: LocalDate,
  anchorIntervalWeeks: number = 1,
): WeeklyRule | undefined {
  const firstDate = findNextPatternDate({ ...rule, intervalWeeks: anchorIntervalWeeks }, fromDate);
  if (!firstDate) return undefined;
  const startDate = rule.intervalWeeks === 1 ? getLaterDate(rule.startDate, fromDate) : firstDate;
  return { ...rule, startDate };
}
