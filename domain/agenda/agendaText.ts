import { countSpannedDays, getEventEnd } from '@/domain/events/eventTime';
import type { ClockFormat, LocalDate, LocalDateTime } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';
import { formatDate, formatDuration, formatTime } from '@/utils/dateFormat';
import { getDayDifference, getYear } from '@/utils/localDate';
import { getDatePart, getMinuteDifference, getTimePart } from '@/utils/localTime';
import { joinDetails } from '@/utils/text';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Returns, for example, "Fri 12 March", with the year unless it is the year of `today`. */
function formatAbsoluteDay(date: LocalDate, today: LocalDate): string {
  const text = `${formatDate(date, 'shortWeekday')} ${formatDate(date, 'dayMonth')}`;
  return getYear(date) === getYear(today) ? text : `${text} ${getYear(date)}`;
}

/** Returns, for example, "Tomorrow · Thu 11 March" or "Mon 3 January 2028". */
export function formatDayHeading(date: LocalDate, today: LocalDate): string {
  return joinDetails(
    RELATIVE_DAY_NAMES[getDayDifference(today, date)],
    formatAbsoluteDay(date, today),
  );
}

/** Returns, for example, "Next · in 19 min", "Next · tomorrow" or "Now · started 5 min ago". */
export function formatCountdown(start: LocalDateTime, now: LocalDateTime): string {
  const minuteCount = getMinuteDifference(now, start);
  const dayCount = getDayDifference(getDatePart(now), getDatePart(start));
  if (minuteCount < 0) return `Now · started ${formatDuration(-minuteCount)} ago`;
  if (minuteCount === 0) return 'Now';
  if (dayCount === 0 || minuteCount < 60) return `Next · in ${formatDuration(minuteCount)}`;
  if (dayCount === 1) return 'Next · tomorrow';
  return `Next · ${formatAbsoluteDay(getDatePart(start), getDatePart(now))}`;
}

function getDayPosition(
  event: CalendarEvent,
  date: LocalDate,
): Record<'dayIndex' | 'dayCount', number> {
  return {
    dayIndex: getDayDifference(getDatePart(event.start), date),
    dayCount: countSpannedDays(getTimePart(event.start), event.durationMin),
  };
}

/** Returns, for example, "Day 2 of 3", or null for an event within one date. */
export function formatDayPosition(event: CalendarEvent, date: LocalDate): string | null {
  const { dayIndex, dayCount } = getDayPosition(event, date);
  return dayCount > 1 ? `Day ${dayIndex + 1} of ${dayCount}` : null;
}

/** Returns the two lines that describe the part of `event` on `date`. */
export function formatDayTimes(
  event: CalendarEvent,
  date: LocalDate,
  clock: ClockFormat,
): { primary: string; secondary?: string } {
  const { dayIndex, dayCount } = getDayPosition(event, date);
  const isFirstDay = dayIndex === 0;
  const isLastDay = dayIndex === dayCount - 1;
  if (event.allDay || (!isFirstDay && !isLastDay)) return { primary: 'All day' };
  return {
    primary: isFirstDay ? formatTime(getTimePart(event.start), clock) : 'Until',
    secondary: isLastDay ? formatTime(getTimePart(getEventEnd(event)), clock) : undefined,
  };
}
