import { BackupError } from '@/domain/backup/backupError';
import type { MediaEntry } from '@/domain/backup/backupFormat';
import {
  checkFileSignature,
  createBackupParser,
  type ParsedBackup,
} from '@/domain/backup/backupParser';
import {
  clearDeviceContactIds,
  listMediaUris,
  relinkMedia,
  repairReferences,
} from '@/domain/backup/recordReferences';
import { getSnapshotFileName, type Snapshot } from '@/domain/backup/snapshots';
import type { ReadableFile } from '@/types/fileServices.types';
import type { PlannerRecords } from '@/types/planner.types';
import type { Services } from '@/types/services.types';

import { checkFileSize } from './checkFileSize';
import { discardMediaFiles } from './mediaCleanup';
import type { ProgressReporter, Replacement } from './operation.types';

const CHUNK_BYTES = 256 * 1024;

async function parseFile(
  file: ReadableFile,
  reportProgress: ProgressReporter,
  onMediaEntry?: (entry: MediaEntry) => Promise<void>,
): Promise<ParsedBackup> {
  if (file.byteCount === 0) throw new BackupError({ type: 'emptyFile' });
  const parser = createBackupParser();
  for (let offset = 0; offset < file.byteCount; offset += CHUNK_BYTES) {
    reportProgress(offset / file.byteCount);
    const chunk = await file.readBytes(offset, CHUNK_BYTES);
    if (offset === 0) checkFileSignature(chunk);
    for (const entry of parser.writeChunk(chunk)) await onMediaEntry?.(entry);
  }
  reportProgress(1);
  return parser.getResult();
}

function resolveReferences(
  records: PlannerRecords,
  newUris: ReadonlyMap<string, string>,
): Pick<Replacement, 'records' | 'detachedRecordCount' | 'missingMediaCount'> {
  return {
    ...repairReferences(relinkMedia(records, newUris)),
    missingMediaCount: listMediaUris(records).filter((mediaUri) => !newUris.has(mediaUri)).length,
  };
}

/**
 * Validates a backup in one pass, and stages its media under new names as it goes, so that memory
 * holds one media file at a time. Leaves no file after a failure.
 */
export async function readBackup(
  services: Services,
  file: ReadableFile,
  reportProgress: ProgressReporter,
): Promise<Replacement> {
  await checkFileSize(services.disk, file.byteCount);
  const newUris = new Map<string, string>();
  try {
    const { records, exportedAt } = await parseFile(file, reportProgress, async (entry) => {
      newUris.set(entry.id, await services.mediaFiles.writeFile(entry.bytes, entry.extension));
    });
    const settings = { ...records.settings, lastBackupAt: exportedAt.toISOString() };
    return {
      ...resolveReferences(clearDeviceContactIds({ ...records, settings }), newUris),
      source: 'backup',
      createdAt: exportedAt,
      stagedMediaUris: [...newUris.values()],
    };
  } catch (error) {
    await discardMediaFiles(services, [...newUris.values()]);
    throw error;
  }
}

export async function readSnapshot(
  { snapshotFiles, mediaFiles }: Services,
  snapshot: Snapshot,
  reportProgress: ProgressReporter,
): Promise<Replacement> {
  const existingUris = new Map(
    (await mediaFiles.listFiles()).map(({ mediaUri }) => [mediaUri, mediaUri]),
  );
  const file = await snapshotFiles.openFile(getSnapshotFileName(snapshot));
  const { records } = await parseFile(file, reportProgress);
  return {
    ...resolveReferences(records, existingUris),
    source: 'snapshot',
    createdAt: snapshot.createdAt,
    stagedMediaUris: [],
  };
}
