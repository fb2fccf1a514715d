import type { ClockFormat, LocalDate, LocalDateTime, LocalTime } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';
import { formatDate, formatTime } from '@/utils/dateFormat';
import { addDays, listDates } from '@/utils/localDate';
import {
  addMinutes,
  getDatePart,
  getTimePart,
  MINUTES_PER_DAY,
  toMinuteOfDay,
} from '@/utils/localTime';
import { compareStrings } from '@/utils/text';

type TimeSpan = Pick<CalendarEvent, 'start' | 'durationMin'>;

/** The end is exclusive. */
export function getEventEnd({ start, durationMin }: TimeSpan): LocalDateTime {
  return addMinutes(start, durationMin);
}

/** Returns how many dates a span touches: 22:00 plus 120 minutes touches one. */
export function countSpannedDays(time: LocalTime, durationMin: number): number {
  return Math.ceil((toMinuteOfDay(time) + durationMin) / MINUTES_PER_DAY);
}

export function listEventDates({ start, durationMin }: TimeSpan): LocalDate[] {
  const startDate = getDatePart(start);
  const dayCount = countSpannedDays(getTimePart(start), durationMin);
  return dayCount === 1 ? [startDate] : listDates(startDate, addDays(startDate, dayCount - 1));
}

/** Orders by start, then longest first, then by id. */
export function compareEvents(first: CalendarEvent, second: CalendarEvent): number {
  return (
    compareStrings(first.start, second.start) ||
    second.durationMin - first.durationMin ||
    compareStrings(first.id, second.id)
  );
}

/** Returns, for example, "10:00 – 11:30" or "All day". */
export function formatEventTimeRange(
  event: TimeSpan & Pick<CalendarEvent, 'allDay'>,
  clock: ClockFormat,
): string {
  if (event.allDay) return 'All day';
  return `${formatTime(getTimePart(event.start), clock)} – ${formatTime(getTimePart(getEventEnd(event)), clock)}`;
}

/** Returns, for example, "Tue 9 Mar, 18:00", or only the date for an all-day event. */
export function formatEventStart(
  { start, allDay }: Pick<CalendarEvent, 'start' | 'allDay'>,
  clock: ClockFormat,
): string {
  const dateText = formatDate(getDatePart(start), 'shortWeekdayDayMonth');
  return allDay ? dateText : `${dateText}, ${formatTime(getTimePart(start), clock)}`;
}

/** Returns, for example, "Tue 9 Mar · 18:00 – 19:30", or both dates when the event spans several. */
export function formatEventSchedule(event: CalendarEvent, clock: ClockFormat): string {
  const startDate = getDatePart(event.start);
  const dayCount = countSpannedDays(getTimePart(event.start), event.durationMin);
  if (dayCount === 1)
    return `${formatDate(startDate, 'shortWeekdayDayMonth')} · ${formatEventTimeRange(event, clock)}`;
  const endText = event.allDay
    ? `${formatDate(addDays(startDate, dayCount - 1), 'shortWeekdayDayMonth')} · All day`
    : formatEventStart({ start: getEventEnd(event), allDay: false }, clock);
  return `${formatEventStart(event, clock)} – ${endText}`;
}
