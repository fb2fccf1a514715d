import { MAX_BACKUP_FILE_BYTES } from '@/constants/limits';
import { BackupError } from '@/domain/backup/backupError';
import type { Disk } from '@/types/fileServices.types';

/** Throws when a backup of `byteCount` exceeds the format's limit or the free space. */
export async function checkFileSize(disk: Disk, byteCount: number): Promise<void> {
  if (byteCount > MAX_BACKUP_FILE_BYTES) throw new BackupError({ type: 'fileTooLarge' });
  const missingByteCount = byteCount - (await disk.getFreeByteCount());
  if (missingByteCount > 0) throw new BackupError({ type: 'insufficientSpace', missingByteCount });
}
