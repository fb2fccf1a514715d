import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';

import { FORMAT_VERSION, MAX_MEDIA_FILE_BYTES } from '@/constants/limits';
import { instantSchema, mediaUriSchema } from '@/types/field.schemas';
import type { MediaExtension } from '@/types/mediaServices.types';
import { COLLECTION_NAMES, type PlannerRecords } from '@/types/planner.types';
import { settingsSchema } from '@/types/settings.types';
import { toLocalDateTime } from '@/utils/localTime';

import { BackupError } from './backupError';
import { validateEntry, validateRecord } from './entryValidation';

// docs/data-format.md specifies this format.

export const BACKUP_FORMAT_NAME = 'dittoday-backup';
export const BACKUP_SECTIONS = [...COLLECTION_NAMES, 'media'] as const;
export const BACKUP_END = '\n]}\n';

export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT_NAME),
  formatVersion: z.literal(FORMAT_VERSION),
  exportedAt: instantSchema,
  settings: settingsSchema.partial(),
});

/** `toByteArray` decodes a character outside the alphabet as zero bits, without an error. */
function isBase64(text: string): boolean {
  return (
    text.length % 4 === 0 &&
    !/[^A-Za-z\d+/]/.test(text.slice(0, -2)) &&
    /^[A-Za-z\d+/]*=*$/.test(text.slice(-2))
  );
}

const mediaEntrySchema = z.object({
  id: mediaUriSchema.regex(/\.(jpg|m4a)$/),
  base64: z.string().refine(isBase64),
});

export type BackupSection = (typeof BACKUP_SECTIONS)[number];

export interface MediaEntry {
  /** The value of `photoUri` or `voiceNoteUri` in the file's records. */
  id: string;
  extension: MediaExtension;
  bytes: Uint8Array;
}

function createHeader(
  { settings }: PlannerRecords,
  exportedAt: Date,
): z.infer<typeof backupHeaderSchema> {
  return {
    format: BACKUP_FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    exportedAt: exportedAt.toISOString(),
    settings,
  };
}

function serializeListItem(value: unknown, index: number): string {
  return `${index === 0 ? '' : ','}\n${JSON.stringify(value)}`;
}

export function getBackupFileName(exportedAt: Date): string {
  return `${BACKUP_FORMAT_NAME}-${toLocalDateTime(exportedAt).replace('T', '-').replace(':', '')}.json`;
}

/**
 * Yields a backup's text, a record at a time, up to the opening of the media list. The media
 * entries and `BACKUP_END` follow it. Throws on a record that an import would refuse.
 */
export function* serializeRecords(records: PlannerRecords, exportedAt: Date): Generator<string> {
  yield `${JSON.stringify(createHeader(records, exportedAt)).slice(0, -'}'.length)},`;
  for (const name of COLLECTION_NAMES) {
    yield `\n"${name}":[`;
    for (const [index, record] of records[name].entries()) {
      yield serializeListItem(validateRecord(name, index, record), index);
    }
    yield '\n],';
  }
  yield '\n"media":[';
}

function checkMediaSize(bytes: Uint8Array): void {
  if (bytes.length > MAX_MEDIA_FILE_BYTES) throw new BackupError({ type: 'mediaFileTooLarge' });
}

export function serializeMediaEntry(id: string, bytes: Uint8Array, index: number): string {
  checkMediaSize(bytes);
  return serializeListItem({ id, base64: fromByteArray(bytes) }, index);
}

export function parseMediaEntry(value: unknown, index: number): MediaEntry {
  const { id, base64 } = validateEntry(mediaEntrySchema, value, { section: 'media', index });
  const bytes = toByteArray(base64);
  checkMediaSize(bytes);
  return { id, extension: id.endsWith('.jpg') ? 'jpg' : 'm4a', bytes };
}

/** A snapshot is a backup whose media stay in the media directory. */
export function serializeSnapshot(records: PlannerRecords, createdAt: Date): string {
  return JSON.stringify({ ...createHeader(records, createdAt), ...records, media: [] });
}
