import type { CalendarEvent, WeeklyRule } from '@/types/event.types';
import type { SavedLocation } from '@/types/location.types';
import type { ChangeSet, PlannerData } from '@/types/planner.types';

import { type ImportItem, listItemRecords } from './importPreview';
import { getLocationKey } from './recordFields';

/** Maps a file location's id to that of the saved one with its name, preferring the same address. */
function matchSavedLocations(
  plannerData: PlannerData,
  fileLocations: readonly SavedLocation[],
): Map<string | null, string | undefined> {
  const savedLocations = [...plannerData.locations.values()];
  const idsByKey = new Map(
    savedLocations.map((location) => [getLocationKey(location), location.id]),
  );
  const idsByName = new Map(savedLocations.map(({ name, id }) => [name.toLowerCase(), id]));
  return new Map(
    fileLocations.map((location) => [
      location.id,
      idsByKey.get(getLocationKey(location)) ?? idsByName.get(location.name.toLowerCase()),
    ]),
  );
}

/** Adds the records of `items`, and those of their locations that the planner lacks. */
export function addImportItems(
  plannerData: PlannerData,
  items: readonly ImportItem[],
  fileLocations: readonly SavedLocation[],
): ChangeSet {
  const savedIds = matchSavedLocations(plannerData, fileLocations);

  function linkSavedLocation<Value extends CalendarEvent | WeeklyRule>(record: Value): Value {
    const locationId = savedIds.get(record.locationId);
    return locationId ? { ...record, locationId } : record;
  }

  const records = listItemRecords(items);
  const events = records.events.map(linkSavedLocation);
  const weeklyRules = records.weeklyRules.map(linkSavedLocation);
  const usedLocationIds = new Set([...events, ...weeklyRules].map(({ locationId }) => locationId));
  return {
    events: { put: events },
    weeklyRules: { put: weeklyRules },
    locations: { put: fileLocations.filter(({ id }) => usedLocationIds.has(id)) },
  };
}
