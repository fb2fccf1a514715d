import { hasRecords } from '@/domain/backup/backupStatus';
import { createEmptyRecords } from '@/domain/planner/plannerData';
import type { PlannerActions } from '@/stores/plannerStore';
import type { PlannerRecords } from '@/types/planner.types';
import type { Services } from '@/types/services.types';

import { discardMediaFiles } from './mediaCleanup';
import type { Replacement } from './operation.types';
import {
  deleteSnapshot,
  retainLatestDailySnapshot,
  rotateSnapshots,
  writeSnapshot,
} from './snapshotStorage';

async function commitRecords(actions: PlannerActions, records: PlannerRecords): Promise<void> {
  const isStored = await actions.replacePlanner(records);
  if (!isStored) throw new Error('replacePlanner did not store the records');
}

/** Replaces a planner that is empty or unreadable, and so has nothing to put in a snapshot. */
export async function replaceLostData(
  services: Services,
  actions: PlannerActions,
  records: PlannerRecords,
): Promise<void> {
  await retainLatestDailySnapshot(services);
  await commitRecords(actions, records);
}

async function replaceCurrentData(
  services: Services,
  actions: PlannerActions,
  { source, records }: Replacement,
): Promise<void> {
  const currentData = await actions.waitForWrites();
  if (!hasRecords(currentData)) return replaceLostData(services, actions, records);

  const kind = source === 'backup' ? 'beforeImport' : 'beforeRestore';
  const snapshot = await writeSnapshot(services, kind, currentData);
  try {
    await commitRecords(actions, records);
  } catch (error) {
    // The snapshots of failed attempts would rotate out those of real replacements.
    await deleteSnapshot(services, snapshot);
    throw error;
  }
  await rotateSnapshots(services, snapshot);
}

/** Keeps the current data as a snapshot, then replaces it in one commit. A failure changes nothing. */
export async function applyReplacement(
  services: Services,
  actions: PlannerActions,
  replacement: Replacement,
): Promise<void> {
  try {
    await replaceCurrentData(services, actions, replacement);
  } catch (error) {
    await discardMediaFiles(services, replacement.stagedMediaUris);
    throw error;
  }
}

/** The records go first, so that an interruption leaves no record without its media. */
export async function eraseAllData(services: Services, actions: PlannerActions): Promise<void> {
  const { disk, mediaFiles, snapshotFiles } = services;
  await commitRecords(actions, createEmptyRecords());
  for (const fileName of await snapshotFiles.listFileNames()) {
    await snapshotFiles.deleteFile(fileName);
  }
  for (const { mediaUri } of await mediaFiles.listFiles()) await mediaFiles.deleteFile(mediaUri);
  await disk.deleteTemporaryFiles('all');
}
