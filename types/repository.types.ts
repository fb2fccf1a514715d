import type { ChangeSet, PlannerRecords } from './planner.types';

export type LoadResult =
  | { status: 'loaded'; records: PlannerRecords }
  /** Nothing was ever stored, or the system deleted the database. */
  | { status: 'empty' }
  /** A later release wrote the data. */
  | { status: 'newerFormat' };

/** Persistent storage. The caller serializes the calls; each write is atomic. */
export interface Repository {
  /** Rejects, without writing or deleting anything, when any part of the data is unreadable. */
  loadRecords(): Promise<LoadResult>;
  /** Requires a successful `loadRecords` or `replaceRecords` first. */
  writeChanges(changeSet: ChangeSet): Promise<void>;
  /** Replaces everything, also when the stored data is unreadable. */
  replaceRecords(records: PlannerRecords): Promise<void>;
}
