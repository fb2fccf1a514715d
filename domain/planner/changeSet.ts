import {
  type ChangeSet,
  COLLECTION_NAMES,
  type CollectionChanges,
  type CollectionName,
  type PlannerData,
  type PlannerRecord,
  RECORD_SCHEMAS,
  type RecordMap,
} from '@/types/planner.types';
import { type Settings, settingsSchema } from '@/types/settings.types';

import { updateEventDateIndex } from './eventDateIndex';
import { findRecords, mapCollections } from './plannerData';

const settingsChangesSchema = settingsSchema.partial();

export function listChangedCollections(changeSet: ChangeSet): CollectionName[] {
  return COLLECTION_NAMES.filter(
    (name) => changeSet[name]?.put?.length || changeSet[name]?.remove?.length,
  );
}

function listChangedIds({ put = [], remove = [] }: CollectionChanges = {}): string[] {
  return [...new Set([...remove, ...put.map((record) => record.id)])];
}

function applyCollectionChanges(
  records: RecordMap<PlannerRecord>,
  changes?: CollectionChanges,
): RecordMap<PlannerRecord> {
  return records.withMutations((draft) => {
    changes?.remove?.forEach((id) => draft.delete(id));
    changes?.put?.forEach((record) => draft.set(record.id, record));
  });
}

/** Untouched collections, records and days keep their identity. */
export function applyChangeSet(plannerData: PlannerData, changeSet: ChangeSet): PlannerData {
  const collections = mapCollections((name) =>
    applyCollectionChanges(plannerData[name], changeSet[name]),
  ) as Pick<PlannerData, CollectionName>;
  const changedEventIds = listChangedIds(changeSet.events);
  return {
    ...collections,
    settings: changeSet.settings
      ? { ...plannerData.settings, ...changeSet.settings }
      : plannerData.settings,
    eventsByDate: updateEventDateIndex(
      plannerData.eventsByDate,
      new Set(findRecords(plannerData.events, changedEventIds)),
      findRecords(collections.events, changedEventIds),
    ),
  };
}

/** Returns the change set that restores `plannerData` after `changeSet` was applied to it. */
export function invertChangeSet(plannerData: PlannerData, changeSet: ChangeSet): ChangeSet {
  const inverse: ChangeSet = Object.fromEntries(
    listChangedCollections(changeSet).map((name) => {
      const records: RecordMap<PlannerRecord> = plannerData[name];
      const changedIds = listChangedIds(changeSet[name]);
      return [
        name,
        {
          put: findRecords(records, changedIds),
          remove: changedIds.filter((id) => !records.has(id)),
        },
      ];
    }),
  );
  if (changeSet.settings) {
    const changedKeys = Object.keys(changeSet.settings) as (keyof Settings)[];
    inverse.settings = Object.fromEntries(
      changedKeys.map((key) => [key, plannerData.settings[key]]),
    );
  }
  return inverse;
}

function mergeCollectionChanges(changesList: CollectionChanges[]): CollectionChanges {
  const putRecords = new Map<string, PlannerRecord>();
  const removedIds = new Set<string>();
  for (const { put = [], remove = [] } of changesList) {
    for (const id of remove) {
      putRecords.delete(id);
      removedIds.add(id);
    }
    for (const record of put) {
      removedIds.delete(record.id);
      putRecords.set(record.id, record);
    }
  }
  return { put: [...putRecords.values()], remove: [...removedIds] };
}

/** Combines change sets into one commit. For a record that several change, the last one wins. */
export function mergeChangeSets(changeSets: readonly ChangeSet[]): ChangeSet {
  const changedNames = [...new Set(changeSets.flatMap(listChangedCollections))];
  const merged: ChangeSet = Object.fromEntries(
    changedNames.map((name) => [
      name,
      mergeCollectionChanges(changeSets.map((changeSet) => changeSet[name] ?? {})),
    ]),
  );
  for (const { settings } of changeSets) {
    if (settings) merged.settings = { ...merged.settings, ...settings };
  }
  return merged;
}

/** True when every record and setting that `changeSet` writes satisfies its schema. */
export function isValidChangeSet(changeSet: ChangeSet): boolean {
  const hasValidRecords = COLLECTION_NAMES.every((name) => {
    const records: readonly PlannerRecord[] = changeSet[name]?.put ?? [];
    return records.every((record) => RECORD_SCHEMAS[name].safeParse(record).success);
  });
  return hasValidRecords && settingsChangesSchema.safeParse(changeSet.settings ?? {}).success;
}
