import { type File, FileMode } from 'expo-file-system';

import type { ReadableFile } from '@/types/fileServices.types';

/** Chunk reads and writes are synchronous; without this, a loop over them blocks every touch. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function createReadableFile(file: File): ReadableFile {
  return {
    byteCount: file.size,
    readText: () => file.text(),
    async readBytes(offset, maxByteCount) {
      await yieldToEventLoop();
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(maxByteCount);
      } finally {
        handle.close();
      }
    },
  };
}

/** Resolves to the file's new size in bytes. */
export async function appendFileText(file: File, text: string): Promise<number> {
  await yieldToEventLoop();
  file.write(text, { append: true });
  return file.size;
}
