import { createWeeklyRuleFixture } from '@/dev/data/recordFixtures';
import { deleteEvent, saveEvent } from '@/domain/events/eventChanges';
import { getDayEvents, listEventsStartingBetween } from '@/domain/events/eventQueries';
import { applyChangeSet, isValidChangeSet } from '@/domain/planner/changeSet';

import { createTestPlanner } from './createTestPlanner';

let idCount = 0;

export function createId() {
  return `new-${++idCount}`;
}

/** Returns a planner with the rule `yoga`: by default on Mondays at 09:00 from 1 March 2027. */
export function createRulePlanner(ruleFields = {}) {
  return createTestPlanner({
    weeklyRules: [createWeeklyRuleFixture({ id: 'yoga', ...ruleFields })],
  });
}

/** Applies `changeSet`, and throws where `commitChanges` would reject it. */
export function applyValidChanges(planner, changeSet) {
  if (!isValidChangeSet(changeSet))
    throw new Error(`changeSet is invalid: ${JSON.stringify(changeSet)}`);
  return applyChangeSet(planner, changeSet);
}

/** Edits only the first event of `date`. */
export function editEventOn(planner, date, fields) {
  const [event] = getDayEvents(planner, date);
  return applyValidChanges(planner, saveEvent(planner, { ...event, ...fields }, createId));
}

/** Deletes only the first event of `date`. */
export function deleteEventOn(planner, date) {
  return applyValidChanges(planner, deleteEvent(planner, getDayEvents(planner, date)[0]));
}

/** Returns the day and time, such as "08 09:00", of everything that starts in March 2027. */
export function listMarchStarts(planner) {
  return listEventsStartingBetween(planner, '2027-03-01', '2027-03-31').map((event) =>
    event.start.slice(8).replace('T', ' '),
  );
}

/** Returns the day of the month of everything that starts in March 2027. */
export function listMarchDays(planner) {
  return listMarchStarts(planner).map((start) => parseInt(start, 10));
}
