import { File } from 'expo-file-system';

/** Returns the content of a cache file that a native module wrote, and deletes the file. */
export async function consumeTemporaryFile(fileUrl: string): Promise<Uint8Array> {
  const file = new File(fileUrl);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
