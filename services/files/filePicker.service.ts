import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '@/types/fileServices.types';

import { createReadableFile } from './chunkedFile';
import { getPickerDirectory, listDirectoryFiles } from './disk.service';

export const filePicker: FilePicker = {
  async pickFile() {
    // No MIME filter: mail and cloud apps often report .json and .ics files as octet streams.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;

    const copy = new File(asset.uri);
    for (const file of listDirectoryFiles(getPickerDirectory())) {
      if (file.name !== copy.name) file.delete();
    }
    return {
      ...createReadableFile(copy),
      name: asset.name,
      deleteCopy: async () => copy.delete(),
    };
  },
};
