import { Directory, File, Paths } from 'expo-file-system';

import type { Disk } from '@/types/fileServices.types';

/** On Android, the receiving app can read a shared file long after the share sheet has closed. */
const OUTGOING_FILE_TTL_MS = 60 * 60 * 1000;

export function getOutgoingDirectory(): Directory {
  return new Directory(Paths.cache, 'outgoing');
}

/** The directory into which expo-document-picker copies on both platforms. */
export function getPickerDirectory(): Directory {
  return new Directory(Paths.cache, 'DocumentPicker');
}

export function listDirectoryFiles(directory: Directory): File[] {
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

export function deleteExpiredOutgoingFiles(): void {
  for (const file of listDirectoryFiles(getOutgoingDirectory())) {
    if (Date.now() - (file.lastModified ?? 0) > OUTGOING_FILE_TTL_MS) file.delete();
  }
}

function deleteDirectoryFiles(directory: Directory): void {
  listDirectoryFiles(directory).forEach((file) => file.delete());
}

export const disk: Disk = {
  getFreeByteCount: async () => Paths.availableDiskSpace,
  async deleteTemporaryFiles(scope) {
    deleteDirectoryFiles(getPickerDirectory());
    if (scope === 'all') deleteDirectoryFiles(getOutgoingDirectory());
    else deleteExpiredOutgoingFiles();
  },
};
