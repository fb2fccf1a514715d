import type { PlannerRecords } from '@/types/planner.types';

/** Receives 0..1. It throws after a cancellation, which ends the operation like any failure. */
export type ProgressReporter = (fraction: number) => void;

/** Validated data that awaits the user's confirmation before it replaces the planner. */
export interface Replacement {
  source: 'backup' | 'snapshot';
  createdAt: Date;
  records: PlannerRecords;
  /** The records that lost a reference to a missing record. */
  detachedRecordCount: number;
  /** The referenced photos and voice notes that are not available. */
  missingMediaCount: number;
  /** The files written for `records`; nothing else references them yet. */
  stagedMediaUris: string[];
}
