import { Directory, File, Paths } from 'expo-file-system';

import type { SnapshotFiles } from '@/types/fileServices.types';

import { createReadableFile } from './chunkedFile';
import { listDirectoryFiles } from './disk.service';

const DIRECTORY_NAME = 'snapshots';
const PARTIAL_FILE_NAME = 'partial.tmp';

function getFile(fileName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

export const snapshotFiles: SnapshotFiles = {
  listFileNames: async () =>
    listDirectoryFiles(new Directory(Paths.document, DIRECTORY_NAME)).map((file) => file.name),
  openFile: async (fileName) => createReadableFile(getFile(fileName)),
  // Synchronous throughout, because timers stop while the app is in the background.
  async writeFile(fileName, text) {
    const partialFile = getFile(PARTIAL_FILE_NAME);
    partialFile.create({ intermediates: true, overwrite: true });
    try {
      partialFile.write(text);
    } catch (error) {
      // On a full disk, the partial file would hold the space that the next commit needs.
      partialFile.delete();
      throw error;
    }
    partialFile.moveSync(getFile(fileName));
  },
  renameFile: async (fileName, newFileName) => getFile(fileName).moveSync(getFile(newFileName)),
  deleteFile: async (fileName) => getFile(fileName).delete(),
};
