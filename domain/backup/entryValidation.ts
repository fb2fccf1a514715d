import get from 'lodash/get';
import type { z } from 'zod';

import { type CollectionName, type PlannerRecord, RECORD_SCHEMAS } from '@/types/planner.types';

import { BackupError, type EntryReference } from './backupError';

const LABEL_FIELDS = ['title', 'name', 'text'];

type EntryPosition = Omit<EntryReference, 'label'>;

export function createEntryReference(position: EntryPosition, value: unknown): EntryReference {
  const labels = LABEL_FIELDS.map((field): unknown => get(value, field));
  return { ...position, label: labels.find((label) => typeof label === 'string') ?? null };
}

/** Throws a `BackupError` that names the first invalid field. `position` is null for the header. */
export function validateEntry<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  position: EntryPosition | null,
): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const path = result.error.issues[0]?.path ?? [];
  throw new BackupError({
    type: 'invalidField',
    entry: position && createEntryReference(position, value),
    // The path is empty for an entry that is not an object.
    field: path.join('.') || 'id',
    value: get(value, path),
  });
}

export function validateRecord(
  section: CollectionName,
  index: number,
  value: unknown,
): PlannerRecord {
  return validateEntry<PlannerRecord>(RECORD_SCHEMAS[section], value, { section, index });
}
