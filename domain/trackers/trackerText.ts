import type { LocalDate } from '@/types/date.types';
import type { Tracker } from '@/types/tracker.types';
import { formatDate } from '@/utils/dateFormat';
import { getDayDifference, getYear } from '@/utils/localDate';
import { formatCount, joinDetails } from '@/utils/text';

import { getDueDate, type TrackerCycle } from './trackerDates';
import { listCompletionDates } from './trackerHistory';

export function formatDayInterval(intervalDays: number): string {
  return intervalDays === 1 ? 'Every day' : `Every ${intervalDays} days`;
}

/** Returns, for example, "13 Mar", with the year when it is not that of `today`. */
export function formatTrackerDueDate(tracker: TrackerCycle, today: LocalDate): string {
  const dueDate = getDueDate(tracker);
  const isCurrentYear = getYear(dueDate) === getYear(today);
  return formatDate(dueDate, isCurrentYear ? 'shortDayMonth' : 'shortDayMonthYear');
}

/** Returns, for example, "Done 5 times · every 21 days on average". */
export function formatHistorySummary(tracker: Tracker): string {
  const dates = listCompletionDates(tracker);
  const latestDate = dates.at(0);
  const earliestDate = dates.at(-1);
  if (!latestDate || !earliestDate) return 'Not done yet';
  if (dates.length === 1) return 'Done once';
  const averageDays = Math.round(getDayDifference(earliestDate, latestDate) / (dates.length - 1));
  return joinDetails(
    `Done ${formatCount(dates.length, 'time')}`,
    `${formatDayInterval(averageDays).toLowerCase()} on average`,
  );
}
