import { listEventDates } from '@/domain/events/eventTime';
import type { LocalDate } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';
import type { EventDateIndex } from '@/types/planner.types';

/** Lists each event under every date that it touches. */
export function groupEventsByDate(
  events: Iterable<CalendarEvent>,
): Map<LocalDate, CalendarEvent[]> {
  const eventsByDate = new Map<LocalDate, CalendarEvent[]>();
  for (const event of events) {
    for (const date of listEventDates(event)) {
      const dayEvents = eventsByDate.get(date);
      if (dayEvents) dayEvents.push(event);
      else eventsByDate.set(date, [event]);
    }
  }
  return eventsByDate;
}

/** Dates that no removed or added event touches keep their array identity. */
export function updateEventDateIndex(
  index: EventDateIndex,
  removedEvents: ReadonlySet<CalendarEvent>,
  addedEvents: Iterable<CalendarEvent>,
): EventDateIndex {
  return index.withMutations((draft) => {
    for (const date of groupEventsByDate(removedEvents).keys()) {
      const remainingEvents = draft.get(date, []).filter((event) => !removedEvents.has(event));
      if (remainingEvents.length > 0) draft.set(date, remainingEvents);
      else draft.delete(date);
    }
    for (const [date, dayEvents] of groupEventsByDate(addedEvents)) {
      draft.set(date, [...draft.get(date, []), ...dayEvents]);
    }
  });
}
