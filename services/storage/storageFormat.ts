import { z } from 'zod';

import { FORMAT_VERSION } from '@/constants/limits';
import { COLLECTION_NAMES, type PlannerRecord } from '@/types/planner.types';
import { settingsSchema } from '@/types/settings.types';

export const ROOT_KEY = 'dittoday:root';
const PAGE_KEY_PREFIX = 'dittoday:page:';

/** iOS moves a value of up to 1,024 characters into a manifest in two steps, which is not atomic. */
const MIN_ROOT_LENGTH = 1025;

const versionSchema = z.object({ formatVersion: z.int() });

const rootSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  pageIds: z.record(z.enum(COLLECTION_NAMES), z.array(z.int())),
  settings: settingsSchema.partial(),
});

export type StorageRoot = Omit<z.infer<typeof rootSchema>, 'formatVersion'>;

export function getPageKey(pageId: number): string {
  return PAGE_KEY_PREFIX + pageId;
}

export function listPageIds(keys: readonly string[]): number[] {
  return keys
    .filter((key) => key.startsWith(PAGE_KEY_PREFIX))
    .map((key) => Number(key.slice(PAGE_KEY_PREFIX.length)));
}

export function serializeRoot(root: StorageRoot): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...root }).padEnd(MIN_ROOT_LENGTH);
}

export function hasNewerFormat(rootJson: string): boolean {
  return versionSchema.parse(JSON.parse(rootJson)).formatVersion > FORMAT_VERSION;
}

export function parseRoot(rootJson: string): StorageRoot {
  return rootSchema.parse(JSON.parse(rootJson));
}

/** Checks only the page's shape: its records were validated when they were written. */
export function parsePageRecords(
  pageId: number,
  pageJson: string | null | undefined,
): PlannerRecord[] {
  const records: unknown = JSON.parse(pageJson ?? 'null');
  if (!Array.isArray(records) || records.some((record) => typeof record?.id !== 'string')) {
    throw new TypeError(`Storage page ${pageId} is missing or is not an array of records`);
  }
  return records;
}
