import {
  countSpannedDays,
  formatEventSchedule,
  formatEventTimeRange,
} from '@/domain/events/eventTime';
import type { Client } from '@/types/client.types';
import type { ClockFormat, LocalDate, LocalDateTime } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';
import type { PlannerData } from '@/types/planner.types';
import { formatDate, formatTime } from '@/utils/dateFormat';
import { addDays, getLocalMonth, getYear } from '@/utils/localDate';
import { getDatePart, getTimePart } from '@/utils/localTime';
import { formatCount, joinDetails } from '@/utils/text';

function findRelativeDayName(date: LocalDate, today: LocalDate): string | undefined {
  if (date === today) return 'Today';
  return date === addDays(today, 1) ? 'Tomorrow' : undefined;
}

/** Returns, for example, "Next: today, 14:00", "Now: Piano" or "Nothing planned". */
export function formatNextVisit(
  event: CalendarEvent | undefined,
  now: LocalDateTime,
  clock: ClockFormat,
): string {
  if (!event) return 'Nothing planned';
  if (event.start <= now) return `Now: ${event.title}`;
  const date = getDatePart(event.start);
  const today = getDatePart(now);
  const dateStyle = getYear(date) === getYear(today) ? 'shortWeekdayDayMonth' : 'shortDayMonthYear';
  const dateText = findRelativeDayName(date, today)?.toLowerCase() ?? formatDate(date, dateStyle);
  if (event.allDay) return `Next: ${dateText}`;
  return `Next: ${dateText}, ${formatTime(getTimePart(event.start), clock)}`;
}

/** Completes a row that shows only the day of the month: "10:00 – 11:30 · Today" or "… · April". */
export function formatVisitTime(
  event: CalendarEvent,
  today: LocalDate,
  clock: ClockFormat,
): string {
  if (countSpannedDays(getTimePart(event.start), event.durationMin) > 1)
    return formatEventSchedule(event, clock);
  const date = getDatePart(event.start);
  const monthText =
    getLocalMonth(date) !== getLocalMonth(today) &&
    formatDate(date, getYear(date) === getYear(today) ? 'month' : 'monthYear');
  return joinDetails(
    formatEventTimeRange(event, clock),
    findRelativeDayName(date, today) ?? monthText,
  );
}

/** Returns the consequences of deleting `client`, for its confirmation. */
export function formatClientDeletion({ events, weeklyRules }: PlannerData, client: Client): string {
  const hasClient = ({ clientIds }: { clientIds: string[] }): boolean =>
    clientIds.includes(client.id);
  const eventCount = events.valueSeq().count(hasClient);
  const ruleCount = weeklyRules.valueSeq().count(hasClient);
  const countsText = [
    eventCount > 0 && formatCount(eventCount, 'event'),
    ruleCount > 0 && formatCount(ruleCount, 'weekly event'),
  ]
    .filter(Boolean)
    .join(' and ');
  const verb = eventCount + ruleCount === 1 ? 'stays' : 'stay';
  const eventsText = countsText
    ? `${countsText} ${verb} in your calendar without this client.`
    : 'No events are affected.';
  const hasBillingData = client.rates.length > 0 || client.payments.length > 0;
  return hasBillingData ? `${eventsText} Their rates and payments are deleted.` : eventsText;
}
