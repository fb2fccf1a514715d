import { mapCollections } from '@/domain/planner/plannerData';
import { detachReferences } from '@/domain/planner/references';
import type { PlannerRecord, PlannerRecords } from '@/types/planner.types';

/** Returns each referenced photo and voice note once. */
export function listMediaUris({ clients, events }: PlannerRecords): string[] {
  const mediaUris = new Set([
    ...clients.map((client) => client.photoUri),
    ...events.map((event) => event.voiceNoteUri),
  ]);
  return [...mediaUris].filter((mediaUri) => mediaUri !== null);
}

/** Points each media reference at its entry of `newUris`, and detaches those that have none. */
export function relinkMedia(
  records: PlannerRecords,
  newUris: ReadonlyMap<string, string>,
): PlannerRecords {
  return {
    ...records,
    clients: records.clients.map((client) =>
      client.photoUri ? { ...client, photoUri: newUris.get(client.photoUri) ?? null } : client,
    ),
    events: records.events.map((event) => {
      if (!event.voiceNoteUri) return event;
      const voiceNoteUri = newUris.get(event.voiceNoteUri) ?? null;
      return { ...event, voiceNoteUri, voiceNoteSec: voiceNoteUri ? event.voiceNoteSec : null };
    }),
  };
}

/** On another phone, the same contact id can belong to a different person. */
export function clearDeviceContactIds(records: PlannerRecords): PlannerRecords {
  return {
    ...records,
    clients: records.clients.map((client) => ({ ...client, deviceContactId: null })),
  };
}

/** `detachedRecordCount` counts the records that referenced a missing record. */
export function repairReferences(records: PlannerRecords): {
  records: PlannerRecords;
  detachedRecordCount: number;
} {
  const ids = mapCollections((name) => new Set(records[name].map((record) => record.id)));
  let detachedRecordCount = 0;
  const collections = mapCollections((name) =>
    records[name].map((record: PlannerRecord) => {
      const result = detachReferences(record, (collection, id) => !ids[collection].has(id));
      if (result !== record) detachedRecordCount++;
      return result;
    }),
  );
  return { records: { ...records, ...collections } as PlannerRecords, detachedRecordCount };
}
