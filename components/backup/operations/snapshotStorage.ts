import { serializeSnapshot } from '@/domain/backup/backupFormat';
import {
  createSnapshot,
  getSnapshotFileName,
  listObsoleteSnapshots,
  parseSnapshotFileNames,
  type Snapshot,
  type SnapshotKind,
} from '@/domain/backup/snapshots';
import { toPlannerRecords } from '@/domain/planner/plannerData';
import type { PlannerData } from '@/types/planner.types';
import type { Services } from '@/types/services.types';

/** Returns the newest first. */
export async function listSnapshots({ snapshotFiles }: Services): Promise<Snapshot[]> {
  return parseSnapshotFileNames(await snapshotFiles.listFileNames());
}

export async function writeSnapshot(
  { snapshotFiles, clock }: Services,
  kind: SnapshotKind,
  plannerData: PlannerData,
): Promise<Snapshot> {
  const records = toPlannerRecords(plannerData);
  const snapshot = createSnapshot(kind, records, clock.getNow());
  const text = serializeSnapshot(records, snapshot.createdAt);
  await snapshotFiles.writeFile(getSnapshotFileName(snapshot), text);
  return snapshot;
}

export function deleteSnapshot({ snapshotFiles }: Services, snapshot: Snapshot): Promise<void> {
  return snapshotFiles.deleteFile(getSnapshotFileName(snapshot));
}

/** Never rejects: the next rotation deletes what this one could not. */
export async function rotateSnapshots(services: Services, newSnapshot: Snapshot): Promise<void> {
  const snapshots = await listSnapshots(services).catch(() => []);
  await Promise.allSettled(
    listObsoleteSnapshots(snapshots, newSnapshot).map((snapshot) =>
      deleteSnapshot(services, snapshot),
    ),
  );
}

/** After a data loss, the latest daily snapshot is the best copy, and new data must not replace it. */
export async function retainLatestDailySnapshot(services: Services): Promise<void> {
  const snapshot = (await listSnapshots(services)).find(({ kind }) => kind === 'daily');
  if (!snapshot) return;
  await services.snapshotFiles.renameFile(
    getSnapshotFileName(snapshot),
    getSnapshotFileName({ ...snapshot, kind: 'retained' }),
  );
}
