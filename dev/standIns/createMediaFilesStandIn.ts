import { randomUUID } from 'expo-crypto';
import * as idb from 'idb-keyval';

import type { MediaFiles } from '@/types/mediaServices.types';

interface StoredFile {
  bytes: Uint8Array<ArrayBuffer>;
  modifiedAt: Date;
}

/** Keeps the files in IndexedDB, so that they survive a reload. */
export function createMediaFilesStandIn(): MediaFiles {
  const store = idb.createStore('dittoday-media', 'files');
  const objectUrls = new Map<string, string>();

  return {
    async writeFile(bytes, extension) {
      const mediaUri = `media/${randomUUID()}.${extension}`;
      await idb.set(mediaUri, { bytes, modifiedAt: new Date() }, store);
      return mediaUri;
    },
    readFile: async (mediaUri) => (await idb.get<StoredFile>(mediaUri, store))?.bytes ?? null,
    async findFileUrl(mediaUri) {
      const file = await idb.get<StoredFile>(mediaUri, store);
      if (!file) return null;
      const objectUrl = objectUrls.get(mediaUri) ?? URL.createObjectURL(new Blob([file.bytes]));
      objectUrls.set(mediaUri, objectUrl);
      return objectUrl;
    },
    async listFiles() {
      const entries = await idb.entries<string, StoredFile>(store);
      return entries.map(([mediaUri, { bytes, modifiedAt }]) => ({
        mediaUri,
        byteCount: bytes.length,
        modifiedAt,
      }));
    },
    deleteFile: (mediaUri) => idb.del(mediaUri, store),
  };
}
