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
  /** The number of columns that the block fills, from `columnIndex` to the right. */
  columnSpan: number;
}

type PlacedBlock = Omit<BlockLayout, 'columnCount' | 'columnSpan'>;

/** Returns the part of `event` that is drawn on `date`. */
export function getBlockSpan(event: CalendarEvent, date: LocalDate): BlockSpan {
  const eventStartMinute = getMinuteDifference(joinDateTime(date, '00:00'), event.start);
  const startMinute = Math.min(Math.max(eventStartMinute, 0), MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
  const eventEndMinute = Math.min(eventStartMinute + event.durationMin, MINUTES_PER_DAY);
  return { startMinute, endMinute: Math.max(eventEndMinute, startMinute + MIN_BLOCK_MINUTES) };
}

/** Widens each block up to the first column on its right that is in use during its time. */
function sizeClusterBlocks(cluster: PlacedBlock[]): BlockLayout[] {
  const columnCount = Math.max(...cluster.map((block) => block.columnIndex)) + 1;
  return cluster.map((block) => {
    const usedColumnIndexes = cluster
      .filter(
        (other) =>
          other.columnIndex > block.columnIndex &&
          other.startMinute < block.endMinute &&
          block.startMinute < other.endMinute,
      )
      .map((other) => other.columnIndex);
    return {
      ...block,
      columnCount,
      columnSpan: Math.min(columnCount, ...usedColumnIndexes) - block.columnIndex,
    };
  });
}

/**
 * Assigns each timed event of `date` the first free column of its cluster, which is a run of
 * transitively overlapping events. `dayEvents` must be in start order.
 */
export function layOutDay(dayEvents: readonly CalendarEvent[], date: LocalDate): BlockLayout[] {
  const clusters: PlacedBlock[][] = [];
  let cluster: PlacedBlock[] = [];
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
    cluster.push({ event, startMinute, endMinute, columnIndex });
  }
  return clusters.flatMap(sizeClusterBlocks);
}
