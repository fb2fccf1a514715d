import * as idb from 'idb-keyval';

import type { PreviewOptions } from '@/dev/previewOptions';
import type {
  FileServices,
  FileSharing,
  ReadableFile,
  SelectedFile,
  SnapshotFiles,
} from '@/types/fileServices.types';

function createReadableBlob(blob: Blob): ReadableFile {
  return {
    byteCount: blob.size,
    readText: () => blob.text(),
    readBytes: async (offset, maxByteCount) =>
      new Uint8Array(await blob.slice(offset, offset + maxByteCount).arrayBuffer()),
  };
}

function createSelectedFile(file: File): SelectedFile {
  return {
    ...createReadableBlob(file),
    name: file.name,
    deleteCopy: async () => {},
  };
}

function pickFile(): Promise<SelectedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => resolve(input.files?.[0] ? createSelectedFile(input.files[0]) : null);
    input.click();
  });
}

async function downloadFile(fileName: string, content: Blob | string, type: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A download stands in for the share sheet. */
const fileSharing: FileSharing = {
  shareText: (text) => downloadFile('message.txt', text, 'text/plain'),
  shareTextFile: ({ fileName, mimeType, text }) => downloadFile(fileName, text, mimeType),
  async createOutgoingFile({ fileName, mimeType }) {
    let content = new Blob();
    return {
      async appendText(text) {
        await new Promise((resolve) => setTimeout(resolve, 0));
        content = new Blob([content, text]);
        return content.size;
      },
      shareFile: () => downloadFile(fileName, content, mimeType),
      async deleteFile() {
        content = new Blob();
      },
    };
  },
};

function createSnapshotFiles({ failWrites }: PreviewOptions): SnapshotFiles {
  const store = idb.createStore('dittoday-snapshots', 'files');

  async function readText(fileName: string): Promise<string> {
    const text = await idb.get<string>(fileName, store);
    if (text === undefined) throw new Error(`Snapshot ${fileName} does not exist`);
    return text;
  }

  return {
    listFileNames: () => idb.keys<string>(store),
    openFile: async (fileName) => createReadableBlob(new Blob([await readText(fileName)])),
    async writeFile(fileName, text) {
      if (failWrites) throw new Error('Write rejected by failWrites=1');
      await idb.set(fileName, text, store);
    },
    async renameFile(fileName, newFileName) {
      await idb.set(newFileName, await readText(fileName), store);
      await idb.del(fileName, store);
    },
    deleteFile: (fileName) => idb.del(fileName, store),
  };
}

export function createFileStandIns(options: PreviewOptions): FileServices {
  return {
    filePicker: { pickFile },
    fileSharing,
    snapshotFiles: createSnapshotFiles(options),
    disk: { getFreeByteCount: async () => Infinity, deleteTemporaryFiles: async () => {} },
  };
}
