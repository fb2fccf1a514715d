import { subDays } from 'date-fns/subDays';

import { listMediaUris } from '@/domain/backup/recordReferences';
import { getSnapshotFileName } from '@/domain/backup/snapshots';
import { toPlannerRecords } from '@/domain/planner/plannerData';
import type { PlannerData } from '@/types/planner.types';
import type { Services } from '@/types/services.types';

import { listSnapshots } from './snapshotStorage';

const MEDIA_RETENTION_DAYS = 30;
/** Searching a snapshot's text is far cheaper than parsing it, and a false match only keeps a file. */
const MEDIA_URI_PATTERN = /media\/[\w-]+\.\w+/g;

/** Never rejects: `deleteOrphanedMedia` later deletes what this could not. */
export async function discardMediaFiles(
  { mediaFiles }: Services,
  mediaUris: readonly string[],
): Promise<void> {
  await Promise.allSettled(mediaUris.map((mediaUri) => mediaFiles.deleteFile(mediaUri)));
}

/**
 * Deletes the files older than 30 days that no record and no snapshot references. Rejects, without
 * deleting anything, when a snapshot is unreadable.
 */
export async function deleteOrphanedMedia(
  services: Services,
  plannerData: PlannerData,
): Promise<void> {
  const { clock, mediaFiles, snapshotFiles } = services;
  const cutoff = subDays(clock.getNow(), MEDIA_RETENTION_DAYS);
  const oldFiles = (await mediaFiles.listFiles()).filter(({ modifiedAt }) => modifiedAt < cutoff);
  if (oldFiles.length === 0) return;

  const orphanedUris = new Set(oldFiles.map(({ mediaUri }) => mediaUri));
  listMediaUris(toPlannerRecords(plannerData)).forEach((mediaUri) => orphanedUris.delete(mediaUri));
  // The oldest snapshot is the likeliest to reference what the records no longer do.
  for (const snapshot of (await listSnapshots(services)).reverse()) {
    if (orphanedUris.size === 0) return;
    const file = await snapshotFiles.openFile(getSnapshotFileName(snapshot));
    const text = await file.readText();
    text.match(MEDIA_URI_PATTERN)?.forEach((mediaUri) => orphanedUris.delete(mediaUri));
  }
  await discardMediaFiles(services, [...orphanedUris]);
}
