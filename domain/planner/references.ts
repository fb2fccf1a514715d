import {
  type ChangeSet,
  COLLECTION_NAMES,
  type CollectionName,
  type PlannerData,
  type PlannerRecord,
  type RecordMap,
} from '@/types/planner.types';

import { listChangedCollections } from './changeSet';
import { mapCollections } from './plannerData';

/** The nullable fields through which a record references another, and the collection of each. */
const REFERENCE_FIELDS = [
  { field: 'templateId', collection: 'templates' },
  { field: 'weeklyRuleId', collection: 'weeklyRules' },
  { field: 'locationId', collection: 'locations' },
  { field: 'clientId', collection: 'clients' },
] as const;

type ReferencedCollection = (typeof REFERENCE_FIELDS)[number]['collection'];
type ReferenceFields = Partial<
  Record<(typeof REFERENCE_FIELDS)[number]['field'], string | null>
> & { id: string; clientIds?: string[] };

/** Returns `record` without the references that `isMissing` accepts; the same object if it has none. */
export function detachReferences<Value extends ReferenceFields>(
  record: Value,
  isMissing: (collection: ReferencedCollection, id: string) => boolean,
): Value {
  let result = record;
  for (const { field, collection } of REFERENCE_FIELDS) {
    const id = record[field];
    if (id && isMissing(collection, id)) {
      result = {
        ...result,
        [field]: null,
        ...(field === 'weeklyRuleId' && { occurrenceDate: null }),
      };
    }
  }
  if (record.clientIds?.some((id) => isMissing('clients', id))) {
    result = { ...result, clientIds: record.clientIds.filter((id) => !isMissing('clients', id)) };
  }
  return result;
}

/** Detaches the records that `changeSet` puts from any that neither it nor `plannerData` has. */
export function detachMissingReferences(plannerData: PlannerData, changeSet: ChangeSet): ChangeSet {
  const putIds = mapCollections((name) => new Set(changeSet[name]?.put?.map(({ id }) => id)));
  const isMissing = (collection: ReferencedCollection, id: string): boolean =>
    !plannerData[collection].has(id) && !putIds[collection].has(id);

  const collectionEntries = listChangedCollections(changeSet).map((name) => {
    const records: readonly PlannerRecord[] = changeSet[name]?.put ?? [];
    const put = records.map((record) => detachReferences(record, isMissing));
    return [name, { ...changeSet[name], put }];
  });
  return { ...changeSet, ...Object.fromEntries(collectionEntries) };
}

/** Removes a record, and detaches it from every record that references it. */
export function deleteReferencedRecord(
  plannerData: PlannerData,
  collection: ReferencedCollection,
  id: string,
): ChangeSet {
  const isDeleted = (otherCollection: ReferencedCollection, otherId: string): boolean =>
    otherCollection === collection && otherId === id;

  function listDetachedRecords(name: CollectionName): PlannerRecord[] {
    const records: RecordMap<PlannerRecord> = plannerData[name];
    const detachedRecords: PlannerRecord[] = [];
    records.forEach((record) => {
      const detachedRecord = detachReferences(record, isDeleted);
      if (detachedRecord !== record) detachedRecords.push(detachedRecord);
    });
    return detachedRecords;
  }

  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => [
      name,
      name === collection ? { remove: [id] } : { put: listDetachedRecords(name) },
    ]),
  );
}
