import sortBy from 'lodash/sortBy';

import type { LocalDateTime } from '@/types/date.types';
import type { PlannerData } from '@/types/planner.types';
import type { Reminder } from '@/types/reminderServices.types';
import { addDays } from '@/utils/localDate';
import { getDatePart } from '@/utils/localTime';

import { listReminderCandidates, type ReminderCandidate } from './reminderCandidates';

/** The search widens through these ranges until one holds more reminders than fit. */
const SEARCH_DAY_COUNTS = [21, 120, 730];

function listSoonestCandidates(
  plannerData: PlannerData,
  now: LocalDateTime,
  maxCount: number,
): ReminderCandidate[] {
  const today = getDatePart(now);
  let candidates: ReminderCandidate[] = [];
  for (const dayCount of SEARCH_DAY_COUNTS) {
    const dateRange = { fromDate: today, toDate: addDays(today, dayCount) };
    candidates = listReminderCandidates(plannerData, dateRange).filter(
      ({ fireAt }) => fireAt > now,
    );
    if (candidates.length > maxCount) break;
  }
  return sortBy(candidates, ['fireAt', 'id']);
}

function toReminder({ id, fireAt, createContent }: ReminderCandidate): Reminder {
  return { id, fireAt, ...createContent() };
}

function createRefreshReminder(fireAt: LocalDateTime): Reminder {
  return {
    id: 'refresh',
    fireAt,
    title: 'Open Dittoday to keep your reminders coming',
    body: 'Your phone holds a limited number at a time. Opening the app sets up the next ones.',
    target: { type: 'app' },
    hasNavigateAction: false,
  };
}

/**
 * Returns at most `maxCount` reminders that fire after `now`, soonest first. When more exist, the
 * last one asks the user to open the app, and fires together with the one before it.
 * It reads only dates from today on, so its cost does not depend on the number of past events.
 */
export function planReminders(
  plannerData: PlannerData,
  now: LocalDateTime,
  maxCount: number,
): Reminder[] {
  const candidates = listSoonestCandidates(plannerData, now, maxCount);
  if (candidates.length <= maxCount) return candidates.map(toReminder);
  const reminders = candidates.slice(0, maxCount - 1).map(toReminder);
  return [...reminders, createRefreshReminder(reminders.at(-1)?.fireAt ?? now)];
}
