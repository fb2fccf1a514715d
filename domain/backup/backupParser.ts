import { FORMAT_VERSION, MAX_BACKUP_RECORD_COUNT } from '@/constants/limits';
import { mapCollections } from '@/domain/planner/plannerData';
import type { CollectionName, PlannerRecord, PlannerRecords } from '@/types/planner.types';

import { BackupError } from './backupError';
import {
  BACKUP_FORMAT_NAME,
  BACKUP_SECTIONS,
  backupHeaderSchema,
  type MediaEntry,
  parseMediaEntry,
} from './backupFormat';
import { createBackupScanner } from './backupScanner';
import { createEntryReference, validateEntry, validateRecord } from './entryValidation';

const KNOWN_KEYS = [...Object.keys(backupHeaderSchema.shape), ...BACKUP_SECTIONS];
/** An exported file names its format within this many bytes. */
const SIGNATURE_BYTES = 64;
/** The first bytes of the files that people choose by mistake. */
const FOREIGN_SIGNATURES = [
  { prefix: 'BEGIN:VCALENDAR', type: 'calendarFile' },
  { prefix: 'PK\x03\x04', type: 'zipArchive' },
  { prefix: '\xff\xfe', type: 'utf16Text' },
] as const;

export interface ParsedBackup {
  records: PlannerRecords;
  exportedAt: Date;
}

/** Both methods throw a `BackupError` for a file that cannot be imported. */
interface BackupParser {
  /** Returns the media entries that end in this chunk; the parser does not retain them. */
  writeChunk(bytes: Uint8Array): MediaEntry[];
  getResult(): ParsedBackup;
}

/** Throws a `BackupError` that names the kind of file that starts with `firstChunk`, if it is known. */
export function checkFileSignature(firstChunk: Uint8Array): void {
  const header = String.fromCharCode(...firstChunk.subarray(0, SIGNATURE_BYTES));
  const signature = FOREIGN_SIGNATURES.find(({ prefix }) => header.startsWith(prefix));
  if (signature) throw new BackupError({ type: signature.type });
}

export function createBackupParser(): BackupParser {
  const members: Record<string, unknown> = {};
  const recordsById = mapCollections(() => new Map<string, PlannerRecord>());
  const mediaIds = new Set<string>();
  const mediaEntries: MediaEntry[] = [];
  let recordCount = 0;
  let entryError: unknown;

  function addRecord(section: CollectionName, index: number, value: unknown): void {
    if (++recordCount > MAX_BACKUP_RECORD_COUNT) throw new BackupError({ type: 'tooManyRecords' });
    const record = validateRecord(section, index, value);
    if (recordsById[section].has(record.id)) {
      const entry = createEntryReference({ section, index }, record);
      throw new BackupError({ type: 'duplicateId', entry, id: record.id });
    }
    recordsById[section].set(record.id, record);
  }

  function addMediaEntry(index: number, value: unknown): void {
    const mediaEntry = parseMediaEntry(value, index);
    if (mediaIds.has(mediaEntry.id)) {
      const entry = createEntryReference({ section: 'media', index }, value);
      throw new BackupError({ type: 'duplicateId', entry, id: mediaEntry.id });
    }
    mediaIds.add(mediaEntry.id);
    mediaEntries.push(mediaEntry);
  }

  const scanner = createBackupScanner({
    onMember(key, value) {
      if (KNOWN_KEYS.includes(key)) members[key] = value;
    },
    onElement(key, index, value) {
      const section = BACKUP_SECTIONS.find((name) => name === key);
      if (!section || entryError) return;
      try {
        if (section === 'media') addMediaEntry(index, value);
        else addRecord(section, index, value);
      } catch (error) {
        // The header can come last, and may yet show that the file is foreign or newer.
        entryError = error;
      }
    },
  });

  /** A foreign or newer file breaks other rules too, so those two causes take precedence. */
  function throwKnownProblem(): void {
    const { format, formatVersion } = members;
    if (format !== BACKUP_FORMAT_NAME) throw new BackupError({ type: 'foreignFile' });
    if (typeof formatVersion === 'number' && formatVersion > FORMAT_VERSION) {
      throw new BackupError({ type: 'newerFormat' });
    }
    if (entryError) throw entryError;
  }

  return {
    writeChunk(bytes) {
      try {
        // Invalid UTF-8 fails a whole write, which must not hide the format of a damaged backup.
        scanner.writeChunk(bytes.subarray(0, SIGNATURE_BYTES));
        scanner.writeChunk(bytes.subarray(SIGNATURE_BYTES));
      } catch (error) {
        throwKnownProblem();
        throw error;
      }
      if ('format' in members && 'formatVersion' in members) throwKnownProblem();
      return mediaEntries.splice(0);
    },
    getResult() {
      throwKnownProblem();
      if (!scanner.isComplete()) throw new BackupError({ type: 'truncatedFile' });
      const section = BACKUP_SECTIONS.find((name) => !Array.isArray(members[name]));
      if (section) throw new BackupError({ type: 'missingSection', section });
      const { settings, exportedAt } = validateEntry(backupHeaderSchema, members, null);
      const collections = mapCollections((name) => [...recordsById[name].values()]);
      return {
        records: { ...collections, settings } as PlannerRecords,
        exportedAt: new Date(exportedAt),
      };
    },
  };
}
