import uniqBy from 'lodash/uniqBy';

import type { PlannerRecords } from '@/types/planner.types';
import { toLocalDate } from '@/utils/localDate';

import { countRecords } from './backupStatus';

/** `retained` is a daily snapshot taken out of rotation. Each other kind rotates separately. */
const SNAPSHOT_KINDS = ['daily', 'beforeImport', 'beforeRestore', 'retained'] as const;
const MAX_SNAPSHOTS_PER_KIND = 3;
const FILE_NAME_PATTERN = new RegExp(`^(${SNAPSHOT_KINDS.join('|')})-(\\d+)-(\\d+)-(\\d+)\\.json$`);

export type SnapshotKind = (typeof SNAPSHOT_KINDS)[number];

/** The file name holds these fields, so that listing snapshots reads no file. */
export interface Snapshot {
  kind: SnapshotKind;
  createdAt: Date;
  eventCount: number;
  otherRecordCount: number;
}

export function createSnapshot(
  kind: SnapshotKind,
  records: PlannerRecords,
  createdAt: Date,
): Snapshot {
  const eventCount = records.events.length;
  return { kind, createdAt, eventCount, otherRecordCount: countRecords(records) - eventCount };
}

export function getSnapshotFileName(snapshot: Snapshot): string {
  const { kind, createdAt, eventCount, otherRecordCount } = snapshot;
  return `${kind}-${createdAt.getTime()}-${eventCount}-${otherRecordCount}.json`;
}

/** Returns the newest first, and ignores the names of other files. */
export function parseSnapshotFileNames(fileNames: readonly string[]): Snapshot[] {
  return fileNames
    .map((fileName) => FILE_NAME_PATTERN.exec(fileName))
    .filter((match) => match !== null)
    .map(([, kind, timestamp, eventCount, otherRecordCount]) => ({
      kind: kind as SnapshotKind,
      createdAt: new Date(Number(timestamp)),
      eventCount: Number(eventCount),
      otherRecordCount: Number(otherRecordCount),
    }))
    .sort((first, second) => second.createdAt.getTime() - first.createdAt.getTime());
}

/**
 * Returns the snapshots that `newSnapshot` rotates out. `snapshots` has the newest first.
 * `newSnapshot` itself always stays, also when a wrong clock dated others after it.
 */
export function listObsoleteSnapshots(
  snapshots: readonly Snapshot[],
  newSnapshot: Snapshot,
): Snapshot[] {
  const sameKindSnapshots = snapshots.filter(({ kind }) => kind === newSnapshot.kind);
  const keptFileNames = uniqBy([newSnapshot, ...sameKindSnapshots], (snapshot) =>
    snapshot.kind === 'daily' ? toLocalDate(snapshot.createdAt) : getSnapshotFileName(snapshot),
  )
    .slice(0, MAX_SNAPSHOTS_PER_KIND)
    .map(getSnapshotFileName);
  return sameKindSnapshots.filter(
    (snapshot) => !keptFileNames.includes(getSnapshotFileName(snapshot)),
  );
}
