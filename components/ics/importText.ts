import compact from 'lodash/compact';
import max from 'lodash/max';
import min from 'lodash/min';
import sumBy from 'lodash/sumBy';

import { countSpannedDays, formatEventTimeRange } from '@/domain/events/eventTime';
import type { ImportItem, ImportPreview } from '@/domain/ics/importPreview';
import { formatRecurrence } from '@/domain/weekly/recurrenceText';
import type { ClockFormat, LocalDate } from '@/types/date.types';
import { formatDate, formatDateRange, formatTime } from '@/utils/dateFormat';
import { addDays } from '@/utils/localDate';
import { getDatePart, getTimePart } from '@/utils/localTime';
import { formatCount, joinDetails } from '@/utils/text';

/** A moved occurrence counts as part of its weekly rule. */
function countItemRecords(items: readonly ImportItem[]): { eventCount: number; ruleCount: number } {
  return {
    eventCount: sumBy(items, ({ weeklyRule, events }) => (weeklyRule ? 0 : events.length)),
    ruleCount: items.filter(({ weeklyRule }) => weeklyRule).length,
  };
}

/** Returns, for example, "2 ready, 1 couldn't be read". */
export function formatPreviewHeadline({
  items,
  duplicateCount,
  importErrors,
}: ImportPreview): string {
  const unreadableCount = importErrors.filter(({ outcome }) => outcome === 'unreadable').length;
  const { eventCount, ruleCount } = countItemRecords(items);
  const readyText = formatCount(eventCount + ruleCount, 'ready', 'ready');
  if (unreadableCount > 0)
    return `${readyText}, ${formatCount(unreadableCount, "couldn't be read", "couldn't be read")}`;
  if (items.length > 0) return readyText;
  return duplicateCount > 0 ? 'Nothing new to add' : 'No events in this file';
}

/** Returns, for example, "12 events and 2 weekly events". */
export function formatRecordCounts(items: readonly ImportItem[]): string {
  const { eventCount, ruleCount } = countItemRecords(items);
  return compact([
    eventCount > 0 && formatCount(eventCount, 'event'),
    ruleCount > 0 && formatCount(ruleCount, 'weekly event'),
  ]).join(' and ');
}

function formatPeriod(firstDate: LocalDate, lastDate: LocalDate | null | undefined): string {
  return lastDate
    ? formatDateRange(firstDate, lastDate)
    : `From ${formatDate(firstDate, 'shortDayMonthYear')}`;
}

/** Returns the dates that `items` cover, or null when there are none. */
export function formatItemsPeriod(items: readonly ImportItem[]): string | null {
  const firstStart = min(items.map(({ start }) => start));
  const lastDates = items.map(({ lastDate }) => lastDate);
  return firstStart
    ? formatPeriod(getDatePart(firstStart), lastDates.includes(null) ? null : max(lastDates))
    : null;
}

/** Returns the lines under an item's title. */
export function listItemDetails(
  { mainRecord, weeklyRule, events, locationName, start, lastDate }: ImportItem,
  clock: ClockFormat,
): string[] {
  const startDate = getDatePart(start);
  if (weeklyRule || events.length > 1) {
    const startText = mainRecord.allDay ? 'All day' : formatTime(getTimePart(start), clock);
    const repeatText = weeklyRule
      ? joinDetails(formatRecurrence(weeklyRule), startText)
      : formatCount(events.length, 'separate event');
    return [repeatText, joinDetails(formatPeriod(startDate, lastDate), locationName)];
  }
  const dayCount = countSpannedDays(getTimePart(start), mainRecord.durationMin);
  const dateText =
    dayCount > 1
      ? formatDateRange(startDate, addDays(startDate, dayCount - 1))
      : formatDate(startDate, 'shortWeekdayDayMonthYear');
  return compact([
    joinDetails(dateText, formatEventTimeRange({ ...mainRecord, start }, clock)),
    joinDetails(events[0]?.status === 'cancelled' && 'Cancelled', locationName),
  ]);
}
