import countBy from 'lodash/countBy';
import isEqual from 'lodash/isEqual';

import { createPagedRepository } from '@/services/storage/repository.service';
import { createMemoryStorage } from '@/test/fakes/createMemoryStorage';
import { COLLECTION_NAMES } from '@/types/planner.types';

// Each function returns one message per violation.

const COLLECTIONS_BY_FIELD = {
  templateId: 'templates',
  weeklyRuleId: 'weeklyRules',
  locationId: 'locations',
  clientId: 'clients',
  clientIds: 'clients',
};

/** Loads a copy of `storage`, because loading removes orphaned pages. */
export async function listStorageViolations(planner, storage) {
  const { records } = await createPagedRepository(
    createMemoryStorage(storage.values),
  ).loadRecords();
  return COLLECTION_NAMES.filter((name) => {
    const storedRecords = records?.[name] ?? [];
    const storedIds = new Set(storedRecords.map(({ id }) => id));
    return (
      storedIds.size !== storedRecords.length ||
      storedIds.size !== planner[name].size ||
      storedRecords.some((record) => !isEqual(record, planner[name].get(record.id)))
    );
  }).map((name) => `${name} differ between memory and storage`);
}

export function listDanglingReferences(planner) {
  const records = COLLECTION_NAMES.flatMap((name) => [...planner[name].values()]);
  return Object.entries(COLLECTIONS_BY_FIELD).flatMap(([field, collection]) =>
    records
      .filter(
        (record) =>
          record[field] && [record[field]].flat().some((id) => !planner[collection].has(id)),
      )
      .map((record) => `${field} of ${record.id} references a missing record`),
  );
}

/** An edited occurrence must be the only event, stored or expanded, of its rule and date. */
export function listDoubledOccurrences(planner) {
  const editedEvents = [...planner.events.values()].filter((event) => event.weeklyRuleId);
  const getKey = (event) => `${event.weeklyRuleId} on ${event.occurrenceDate}`;
  const counts = countBy(editedEvents, getKey);
  const isSkipped = (event) =>
    planner.weeklyRules.get(event.weeklyRuleId)?.skippedDates.includes(event.occurrenceDate);
  return editedEvents
    .filter((event) => counts[getKey(event)] > 1 || !isSkipped(event))
    .map((event) => `The occurrence of ${getKey(event)} is doubled`);
}

/** Compares the titles and starts of the events that start in `range`. */
export function listCalendarDifferences(actualEvents, expectedEvents, { fromDate, toDate }) {
  const [actualCounts, expectedCounts] = [actualEvents, expectedEvents].map((events) =>
    countBy(
      events.filter(({ start }) => start >= fromDate && start <= toDate),
      ({ title, start }) => `${title} at ${start}`,
    ),
  );
  return Object.keys({ ...actualCounts, ...expectedCounts })
    .filter((key) => actualCounts[key] !== expectedCounts[key])
    .map(
      (key) => `${key}: expected ${expectedCounts[key] ?? 0}, received ${actualCounts[key] ?? 0}`,
    );
}
