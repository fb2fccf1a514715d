import type { DayMarker } from '@/types/calendar.types';
import type { LocalDate } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';

import type { AgendaDay } from './agendaDays';

/** One cell of the virtualized list. `key` includes the date, since an event can span several. */
export type AgendaItem = { key: string; date: LocalDate } & (
  | { type: 'heading' }
  | { type: 'marker'; marker: DayMarker }
  | { type: 'event'; event: CalendarEvent }
);

/** Returns the day's markers, then its events. */
export function listRowItems({ date, markers, events }: AgendaDay): AgendaItem[] {
  return [
    ...markers.map((marker): AgendaItem => ({
      type: 'marker',
      key: `${date}/${marker.type}/${marker.recordId}`,
      date,
      marker,
    })),
    ...events.map((event): AgendaItem => ({
      type: 'event',
      key: `${date}/${event.id}`,
      date,
      event,
    })),
  ];
}

/** Returns the day's heading, then its rows. */
export function listDayItems(day: AgendaDay): AgendaItem[] {
  return [{ type: 'heading', key: day.date, date: day.date }, ...listRowItems(day)];
}
