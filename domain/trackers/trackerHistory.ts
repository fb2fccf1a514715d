import max from 'lodash/max';
import union from 'lodash/union';
import uniq from 'lodash/uniq';

import type { LocalDate } from '@/types/date.types';
import type { ChangeSet } from '@/types/planner.types';
import type { Tracker } from '@/types/tracker.types';

/** False for a tracker that merely starts today. */
export function isDoneToday({ lastDoneDate, history }: Tracker, today: LocalDate): boolean {
  return lastDoneDate === today && history.includes(today);
}

/** Returns the distinct completion dates, latest first. */
export function listCompletionDates({ history }: Tracker): LocalDate[] {
  return uniq(history).sort().reverse();
}

/** Adds `date` to the history once. The cycle restarts on it when it is `today` or the latest entry. */
export function addCompletion(tracker: Tracker, date: LocalDate, today: LocalDate): ChangeSet {
  const history = union(tracker.history, [date]).sort();
  const lastDoneDate = date === today || date === history.at(-1) ? date : tracker.lastDoneDate;
  return { trackers: { put: [{ ...tracker, lastDoneDate, history }] } };
}

/** A cycle that started on `date` falls back to the latest remaining entry, if there is one. */
export function removeCompletion(tracker: Tracker, date: LocalDate): ChangeSet {
  const history = tracker.history.filter((completionDate) => completionDate !== date);
  const lastDoneDate =
    date === tracker.lastDoneDate ? (max(history) ?? date) : tracker.lastDoneDate;
  return { trackers: { put: [{ ...tracker, lastDoneDate, history }] } };
}
