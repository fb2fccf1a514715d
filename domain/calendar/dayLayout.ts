import type { LocalDate } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';
import { getMinuteDifference, joinDateTime, MINUTES_PER_DAY } from '@/utils/localTime';

/** A shorter event is drawn this long, so that it stays readable and tappable. */
const MIN_BLOCK_MINUTES = 22;

/** Minutes from the start of a date, 0..1440. */
export interface BlockSpan {
  startMinute: number;
  endMinute: number;
}

export interface BlockLayout extends BlockSpan {
  event: CalendarEvent;
  columnIndex: number;
  columnCount: number;
}

/** Returns the part of `event` that is drawn on `date`. */
export function getBlockSpan(event: CalendarEvent, date: LocalDate): BlockSpan {
  const eventStartMinute = getMinuteDifference(joinDateTime(date, '00:00'), event.start);
  const startMinute = Math.min(Math.max(eventStartMinute, 0), MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
  const eventEndMinute = Math.min(eventStartMinute + event.durationMin, MINUTES_PER_DAY);
  return { startMinute, endMinute: Math.max(eventEndMinute, startMinute + MIN_BLOCK_MINUTES) };
}

/**
 * Assigns each timed event of `date` the first free column of its cluster, which is a run of
 * transitively overlapping events. `dayEvents` must be in start order.
 */
export function layOutDay(dayEvents: readonly CalendarEvent[], date: LocalDate): BlockLayout[] {
  const clusters: BlockLayout[][] = [];
  let cluster: BlockLayout[] = [];
  let columnEndMinutes: number[] = [];

  for (const event of dayEvents) {
    if (event.allDay) continue;
    const { startMinute, endMinute } = getBlockSpan(event, date);
    const isColumnFree = (columnEndMinute: number): boolean => columnEndMinute <= startMinute;
    if (columnEndMinutes.every(isColumnFree)) {
      cluster = [];
      clusters.push(cluster);
      columnEndMinutes = [];
    }
    const freeColumnIndex = columnEndMinutes.findIndex(isColumnFree);
    const columnIndex = freeColumnIndex === -1 ? columnEndMinutes.length : freeColumnIndex;
    columnEndMinutes[columnIndex] = endMinute;
    cluster.push({ event, startMinute, endMinute, columnIndex, columnCount: 0 });
    for (const block of cluster) block.columnCount = columnEndMinutes.length;
  }
  return clusters.flat();
}
