import { getDayEvents, type Schedule } from '@/domain/events/eventQueries';
import { getEventEnd } from '@/domain/events/eventTime';
import type { LocalDateTime } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';
import { addMinutes, getDatePart } from '@/utils/localTime';

import { type AgendaDay, type AgendaRecords, getAgendaDay } from './agendaDays';
import { iterateEventDates } from './dateIterators';

/** An event stays the next one this long after its start, when a late user still needs Navigate. */
const GRACE_PERIOD_MIN = 15;

interface RemainingDay {
  nextEvent: CalendarEvent | undefined;
  /** Today, without the events that have ended. */
  day: AgendaDay;
  /** True when `nextEvent` is today's first remaining timed event. `day` then omits it. */
  isAfterNextEvent: boolean;
}

/** Skips all-day, cancelled and no-show events. */
export function findNextEvent(schedule: Schedule, now: LocalDateTime): CalendarEvent | undefined {
  const earliestStart = addMinutes(now, -GRACE_PERIOD_MIN);
  const isUpcoming = (event: CalendarEvent): boolean =>
    !event.allDay &&
    event.status === 'scheduled' &&
    event.start >= earliestStart &&
    getEventEnd(event) > now;
  const timedSchedule = {
    eventsByDate: schedule.eventsByDate,
    weeklyRules: schedule.weeklyRules.filter((rule) => !rule.allDay),
  };

  for (const date of iterateEventDates(timedSchedule, getDatePart(earliestStart), 1, isUpcoming)) {
    const event = getDayEvents(schedule, date).find(isUpcoming);
    if (event) return event;
  }
  return undefined;
}

export function getRemainingDay(records: AgendaRecords, now: LocalDateTime): RemainingDay {
  const today = getDatePart(now);
  const nextEvent = findNextEvent(records, now);
  const wholeDay = getAgendaDay(records, today, today);
  const remainingEvents = wholeDay.events.filter((event) => getEventEnd(event) > now);
  const isAfterNextEvent =
    nextEvent !== undefined && nextEvent === remainingEvents.find((event) => !event.allDay);
  const events = isAfterNextEvent
    ? remainingEvents.filter((event) => event !== nextEvent)
    : remainingEvents;
  return { nextEvent, day: { ...wholeDay, events }, isAfterNextEvent };
}
