import { listEventsStartingBetween, type Schedule } from '@/domain/events/eventQueries';
import type { DateRange, LocalDateTime } from '@/types/date.types';
import { getDatePart, getTimePart, toMinuteOfDay } from '@/utils/localTime';

const DEFAULT_HOUR = 8;
/** A later top hour would leave less than a screen of grid below it. */
const LATEST_HOUR = 14;

function getHour(dateTime: LocalDateTime): number {
  return Math.floor(toMinuteOfDay(getTimePart(dateTime)) / 60);
}

/** Returns the hour at the top of the grid: just before now, or that of the period's earliest event. */
export function getInitialHour(
  schedule: Schedule,
  { fromDate, toDate }: DateRange,
  now: LocalDateTime,
): number {
  const today = getDatePart(now);
  if (fromDate <= today && today <= toDate)
    return Math.min(Math.max(getHour(now) - 1, 0), LATEST_HOUR);
  const eventHours = listEventsStartingBetween(schedule, fromDate, toDate)
    .filter((event) => !event.allDay)
    .map((event) => getHour(event.start));
  return eventHours.length > 0 ? Math.min(...eventHours, LATEST_HOUR) : DEFAULT_HOUR;
}
