import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { MediaFiles } from '@/types/mediaServices.types';

const MEDIA_DIRECTORY_NAME = 'media';

function getMediaDirectory(): Directory {
  return new Directory(Paths.document, MEDIA_DIRECTORY_NAME);
}

function findFile(mediaUri: string): File | null {
  const file = new File(Paths.document, mediaUri);
  return file.exists ? file : null;
}

export const mediaFiles: MediaFiles = {
  // The write is not atomic, but no record can reference the name before it is returned.
  async writeFile(bytes, extension) {
    const mediaUri = `${MEDIA_DIRECTORY_NAME}/${randomUUID()}.${extension}`;
    getMediaDirectory().create({ idempotent: true });
    new File(Paths.document, mediaUri).write(bytes);
    return mediaUri;
  },
  readFile: async (mediaUri) => findFile(mediaUri)?.bytes() ?? null,
  findFileUrl: async (mediaUri) => findFile(mediaUri)?.uri ?? null,
  async listFiles() {
    const directory = getMediaDirectory();
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({
        mediaUri: `${MEDIA_DIRECTORY_NAME}/${file.name}`,
        byteCount: file.size,
        // A file of unknown age counts as new, which protects it from the cleanup of old files.
        modifiedAt: new Date(file.lastModified ?? Date.now()),
      }));
  },
  deleteFile: async (mediaUri) => findFile(mediaUri)?.delete(),
};
