import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileSharing, OutgoingFile, OutgoingFileOptions } from '@/types/fileServices.types';

import { appendFileText } from './chunkedFile';
import { deleteExpiredOutgoingFiles, getOutgoingDirectory } from './disk.service';

/** File names can contain user text; these characters are reserved in paths or in URIs. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%[\]{}^`]/g;

async function createOutgoingFile({
  fileName,
  mimeType,
}: OutgoingFileOptions): Promise<OutgoingFile> {
  deleteExpiredOutgoingFiles();
  const file = new File(getOutgoingDirectory(), fileName.replace(RESERVED_CHARACTERS, '-'));
  file.create({ intermediates: true, overwrite: true });
  return {
    appendText: (text) => appendFileText(file, text),
    shareFile: () => shareAsync(file.uri, { mimeType }),
    deleteFile: async () => file.delete(),
  };
}

export const fileSharing: FileSharing = {
  createOutgoingFile,
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareTextFile({ text, ...options }) {
    const file = await createOutgoingFile(options);
    await file.appendText(text);
    await file.shareFile();
  },
};
