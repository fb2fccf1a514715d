import sumBy from 'lodash/sumBy';

import { mapCollections } from '@/domain/planner/plannerData';
import type { LocalDate } from '@/types/date.types';
import { COLLECTION_NAMES, type PlannerData, type PlannerRecords } from '@/types/planner.types';
import { formatDate } from '@/utils/dateFormat';
import { getDayDifference, toLocalDate } from '@/utils/localDate';

import type { BackupSection } from './backupFormat';
import { listMediaUris } from './recordReferences';

const BACKUP_INTERVAL_DAYS = 30;

export type SectionCounts = Record<BackupSection, number>;

export function hasRecords(plannerData: PlannerData): boolean {
  return COLLECTION_NAMES.some((name) => plannerData[name].size > 0);
}

export function countRecords(records: PlannerRecords): number {
  return sumBy(COLLECTION_NAMES, (name) => records[name].length);
}

export function countSections(records: PlannerRecords): SectionCounts {
  return {
    ...mapCollections((name) => records[name].length),
    media: listMediaUris(records).length,
  };
}

export function isBackupDue(plannerData: PlannerData, today: LocalDate): boolean {
  if (!hasRecords(plannerData)) return false;
  const { lastBackupAt } = plannerData.settings;
  if (lastBackupAt === null) return true;
  return getDayDifference(toLocalDate(new Date(lastBackupAt)), today) >= BACKUP_INTERVAL_DAYS;
}

/** Returns "Never", "Today", "Yesterday" or a date. */
export function formatLastBackupDate(lastBackupAt: string | null, today: LocalDate): string {
  if (lastBackupAt === null) return 'Never';
  const date = toLocalDate(new Date(lastBackupAt));
  const ageDays = getDayDifference(date, today);
  if (ageDays === 0) return 'Today';
  return ageDays === 1 ? 'Yesterday' : formatDate(date, 'shortDayMonthYear');
}
