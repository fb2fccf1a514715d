import sumBy from 'lodash/sumBy';

import { findOccurrence, getDayOccurrences } from '@/domain/weekly/occurrences';
import type { LocalDate } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';
import type { PlannerData } from '@/types/planner.types';
import { listDates } from '@/utils/localDate';

import { compareEvents, getEventEnd } from './eventTime';

export type Schedule = Pick<PlannerData, 'eventsByDate' | 'weeklyRules'>;

/** Resolves the id of a stored event or of an unstored occurrence. */
export function findEvent(plannerData: PlannerData, eventId: string): CalendarEvent | undefined {
  return plannerData.events.get(eventId) ?? findOccurrence(plannerData.weeklyRules, eventId);
}

function listUnsortedDayEvents(schedule: Schedule, date: LocalDate): CalendarEvent[] {
  return [...schedule.eventsByDate.get(date, []), ...getDayOccurrences(schedule.weeklyRules, date)];
}

/** Returns the stored events and weekly occurrences that touch `date`, in start order. */
export function getDayEvents(schedule: Schedule, date: LocalDate): CalendarEvent[] {
  return listUnsortedDayEvents(schedule, date).sort(compareEvents);
}

/** Returns the events and occurrences that start in the inclusive range, in start order. */
export function listEventsStartingBetween(
  schedule: Schedule,
  fromDate: LocalDate,
  toDate: LocalDate,
): CalendarEvent[] {
  return listDates(fromDate, toDate).flatMap((date) =>
    getDayEvents(schedule, date).filter((event) => event.start.startsWith(date)),
  );
}

/** Counts what `listEventsStartingBetween` returns, without sorting it. */
export function countEventsStartingBetween(
  schedule: Schedule,
  fromDate: LocalDate,
  toDate: LocalDate,
): number {
  return sumBy(
    listDates(fromDate, toDate),
    (date) =>
      listUnsortedDayEvents(schedule, date).filter((event) => event.start.startsWith(date)).length,
  );
}

function isBlockingTime(event: CalendarEvent): boolean {
  return !event.allDay && event.status !== 'cancelled';
}

/** True when `event` shares time with one of `otherEvents`. All-day and cancelled events never do. */
export function hasOverlap(event: CalendarEvent, otherEvents: readonly CalendarEvent[]): boolean {
  const end = getEventEnd(event);
  return (
    isBlockingTime(event) &&
    otherEvents.some(
      (other) =>
        other.id !== event.id &&
        isBlockingTime(other) &&
        other.start < end &&
        event.start < getEventEnd(other),
    )
  );
}
