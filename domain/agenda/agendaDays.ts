import { getDayEvents, type Schedule } from '@/domain/events/eventQueries';
import { getEventEnd } from '@/domain/events/eventTime';
import { getDayMarkers } from '@/domain/markers/dayMarkers';
import type { DayMarker } from '@/types/calendar.types';
import type { LocalDate, LocalDateTime } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';
import type { PlannerData } from '@/types/planner.types';
import { addDays } from '@/utils/localDate';
import { getDatePart } from '@/utils/localTime';

import { type Direction, iterateEventDates, iterateMarkerDates, mergeDates } from './dateIterators';

/** About one screen. */
const EARLIER_ROW_COUNT = 6;

export type AgendaRecords = Schedule & Pick<PlannerData, 'birthdays' | 'trackers'>;

export interface AgendaDay {
  date: LocalDate;
  markers: readonly DayMarker[];
  events: readonly CalendarEvent[];
}

export interface AgendaPage {
  days: AgendaDay[];
  /** True when the page reached its row count, so more days can follow. */
  isFull: boolean;
}

export function countRows({ markers, events }: AgendaDay): number {
  return markers.length + events.length;
}

export function getAgendaDay(records: AgendaRecords, date: LocalDate, today: LocalDate): AgendaDay {
  return {
    date,
    markers: getDayMarkers(records, date, today),
    events: getDayEvents(records, date),
  };
}

/** Takes whole non-empty days until they have at least `rowCount` rows. */
export function takePage(candidateDays: Iterable<AgendaDay>, rowCount: number): AgendaPage {
  const days: AgendaDay[] = [];
  let remainingCount = rowCount;
  for (const day of candidateDays) {
    if (countRows(day) > 0) days.push(day);
    remainingCount -= countRows(day);
    if (remainingCount <= 0) return { days, isFull: true };
  }
  return { days, isFull: false };
}

/** Excludes `date` itself. */
function* iterateDaysBeyond(
  records: AgendaRecords,
  date: LocalDate,
  direction: Direction,
  today: LocalDate,
): Generator<AgendaDay, void> {
  const fromDate = addDays(date, direction);
  const iterators = [
    iterateEventDates(records, fromDate, direction),
    iterateMarkerDates(records, fromDate, direction, today),
  ];
  for (const nextDate of mergeDates(iterators, direction)) {
    yield getAgendaDay(records, nextDate, today);
  }
}

/** Returns the non-empty days after `date`, ascending. */
export function getPageAfter(
  records: AgendaRecords,
  date: LocalDate,
  rowCount: number,
  today: LocalDate,
): AgendaPage {
  return takePage(iterateDaysBeyond(records, date, 1, today), rowCount);
}

/** Returns the date about one screen before `start`, or `undefined` when nothing precedes it. */
export function findEarlierDate(
  records: AgendaRecords,
  start: LocalDateTime,
  today: LocalDate,
): LocalDate | undefined {
  const date = getDatePart(start);
  const endedEvents = getDayEvents(records, date).filter((event) => getEventEnd(event) <= start);

  function* iterateEarlierDays(): Generator<AgendaDay, void> {
    yield { date, markers: [], events: endedEvents };
    yield* iterateDaysBeyond(records, date, -1, today);
  }

  return takePage(iterateEarlierDays(), EARLIER_ROW_COUNT).days.at(-1)?.date;
}
