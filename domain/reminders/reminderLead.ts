import type { ClockFormat, LocalDateTime } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';
import { formatDuration, formatTime } from '@/utils/dateFormat';
import { addMinutes, getDatePart, joinDateTime, MINUTES_PER_DAY } from '@/utils/localTime';
import { formatCount } from '@/utils/text';

/** The fire time for all-day events, trackers and birthdays, which have no time of their own. */
export const DAY_REMINDER_TIME = '09:00';
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** The lead of an all-day event counts in whole days. */
export function getEffectiveLead(reminderLeadMin: number, isAllDay: boolean): number {
  if (!isAllDay) return reminderLeadMin;
  return Math.round(reminderLeadMin / MINUTES_PER_DAY) * MINUTES_PER_DAY;
}

export function getEventFireTime(
  { start, allDay }: Pick<CalendarEvent, 'start' | 'allDay'>,
  reminderLeadMin: number,
): LocalDateTime {
  const referenceTime = allDay ? joinDateTime(getDatePart(start), DAY_REMINDER_TIME) : start;
  return addMinutes(referenceTime, -getEffectiveLead(reminderLeadMin, allDay));
}

/** Returns, for example, "15 min before", or "1 day before at 9:00" for an all-day event. */
export function formatReminderLead(
  reminderLeadMin: number,
  isAllDay: boolean,
  clock: ClockFormat,
): string {
  const leadMin = getEffectiveLead(reminderLeadMin, isAllDay);
  const timeSuffix = isAllDay ? ` at ${formatTime(DAY_REMINDER_TIME, clock)}` : '';
  if (leadMin === 0) return isAllDay ? `On the day${timeSuffix}` : 'At the start';
  const leadText =
    leadMin % MINUTES_PER_WEEK === 0
      ? formatCount(leadMin / MINUTES_PER_WEEK, 'week')
      : formatDuration(leadMin);
  return `${leadText} before${timeSuffix}`;
}
