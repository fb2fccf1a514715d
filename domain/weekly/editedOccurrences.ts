import xor from 'lodash/xor';

import type { LocalDate } from '@/types/date.types';
import type { CalendarEvent, WeeklyRule } from '@/types/event.types';
import type { PlannerData } from '@/types/planner.types';
import { getDatePart, getTimePart } from '@/utils/localTime';
import { memoizeByIdentity } from '@/utils/memoize';

import { isPatternDate } from './ruleDates';

/** Scans every event, because an edited occurrence can have been moved to any date. */
const groupEventsByRule = memoizeByIdentity((events: PlannerData['events']) =>
  events
    .valueSeq()
    .filter((event) => event.weeklyRuleId !== null)
    .groupBy((event) => event.weeklyRuleId),
);

export function listEditedOccurrences(plannerData: PlannerData, ruleId: string): CalendarEvent[] {
  return groupEventsByRule(plannerData.events).get(ruleId)?.toArray() ?? [];
}

/** True when `event` has the title, the time and the clients of `rule`. */
export function isSameAppointment(event: CalendarEvent, rule: WeeklyRule): boolean {
  return (
    event.title === rule.title &&
    getTimePart(event.start) === rule.time &&
    xor(event.clientIds, rule.clientIds).length === 0
  );
}

/** Returns the date that an event has in its series, which a move does not change. */
export function getOccurrenceDate(event: CalendarEvent): LocalDate {
  return event.occurrenceDate ?? getDatePart(event.start);
}

export function detachOccurrence(event: CalendarEvent): CalendarEvent {
  return { ...event, weeklyRuleId: null, occurrenceDate: null };
}

/** Makes `event` the occurrence of `rule` on `date`, or a one-off event if there is no such one. */
export function linkOccurrence(
  event: CalendarEvent,
  rule: WeeklyRule | undefined,
  date: LocalDate,
): CalendarEvent {
  if (!rule || !isPatternDate(rule, date)) return detachOccurrence(event);
  const isLinked = event.weeklyRuleId === rule.id && event.occurrenceDate === date;
  return isLinked ? event : { ...event, weeklyRuleId: rule.id, occurrenceDate: date };
}
