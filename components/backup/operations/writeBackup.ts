import sumBy from 'lodash/sumBy';

import { MAX_BACKUP_FILE_BYTES, MAX_BACKUP_RECORD_COUNT } from '@/constants/limits';
import { BackupError } from '@/domain/backup/backupError';
import {
  BACKUP_END,
  getBackupFileName,
  serializeMediaEntry,
  serializeRecords,
} from '@/domain/backup/backupFormat';
import { countRecords } from '@/domain/backup/backupStatus';
import { listMediaUris } from '@/domain/backup/recordReferences';
import type { OutgoingFile } from '@/types/fileServices.types';
import type { PlannerRecords } from '@/types/planner.types';
import type { Services } from '@/types/services.types';

import { checkFileSize } from './checkFileSize';
import type { ProgressReporter } from './operation.types';

const CHUNK_LENGTH = 256 * 1024;
const TYPICAL_RECORD_BYTES = 450;
const BASE64_EXPANSION = 4 / 3;

export interface WrittenBackup {
  file: OutgoingFile;
  fileName: string;
  byteCount: number;
  exportedAt: Date;
  /** The referenced photos and voice notes that no longer exist on the phone. */
  missingMediaCount: number;
}

async function estimateByteCount(
  { mediaFiles }: Services,
  recordCount: number,
  mediaUris: ReadonlySet<string>,
): Promise<number> {
  const files = (await mediaFiles.listFiles()).filter(({ mediaUri }) => mediaUris.has(mediaUri));
  return recordCount * TYPICAL_RECORD_BYTES + sumBy(files, 'byteCount') * BASE64_EXPANSION;
}

/** Holds one chunk or one media file in memory at a time. Leaves no file after a failure. */
export async function writeBackup(
  services: Services,
  records: PlannerRecords,
  { includeMedia }: { includeMedia: boolean },
  reportProgress: ProgressReporter,
): Promise<WrittenBackup> {
  const { clock, disk, fileSharing, mediaFiles } = services;
  reportProgress(0);
  const recordCount = countRecords(records);
  if (recordCount > MAX_BACKUP_RECORD_COUNT) throw new BackupError({ type: 'tooManyRecords' });
  const mediaUris = new Set(includeMedia ? listMediaUris(records) : []);
  const estimatedByteCount = await estimateByteCount(services, recordCount, mediaUris);
  await checkFileSize(disk, estimatedByteCount);

  const exportedAt = clock.getNow();
  const fileName = getBackupFileName(exportedAt);
  const file = await fileSharing.createOutgoingFile({ fileName, mimeType: 'application/json' });
  let chunk = '';
  let byteCount = 0;
  let mediaCount = 0;

  async function flushChunk(): Promise<void> {
    byteCount = await file.appendText(chunk);
    chunk = '';
    if (byteCount > MAX_BACKUP_FILE_BYTES) throw new BackupError({ type: 'fileTooLarge' });
    reportProgress(Math.min(byteCount / estimatedByteCount, 1));
  }

  try {
    for (const text of serializeRecords(records, exportedAt)) {
      chunk += text;
      if (chunk.length >= CHUNK_LENGTH) await flushChunk();
    }
    for (const mediaUri of mediaUris) {
      const bytes = await mediaFiles.readFile(mediaUri);
      if (bytes) chunk += serializeMediaEntry(mediaUri, bytes, mediaCount++);
      if (chunk.length >= CHUNK_LENGTH) await flushChunk();
    }
    chunk += BACKUP_END;
    await flushChunk();
  } catch (error) {
    await file.deleteFile();
    throw error;
  }
  return { file, fileName, byteCount, exportedAt, missingMediaCount: mediaUris.size - mediaCount };
}
