export interface ReadableFile {
  byteCount: number;
  /** Decodes the whole file as UTF-8. */
  readText(): Promise<string>;
  /** Resolves to fewer than `maxByteCount` bytes at the end of the file. */
  readBytes(offset: number, maxByteCount: number): Promise<Uint8Array>;
}

/** A temporary copy of the user's file, readable until the next file is picked. */
export interface SelectedFile extends ReadableFile {
  name: string;
  deleteCopy(): Promise<void>;
}

export interface FilePicker {
  /** Resolves to `null` when the user cancels. */
  pickFile(): Promise<SelectedFile | null>;
}

export interface OutgoingFileOptions {
  fileName: string;
  mimeType: string;
}

/** A temporary file that is written in chunks and then handed to the share sheet. */
export interface OutgoingFile {
  /** Resolves to the file's new size in bytes. */
  appendText(text: string): Promise<number>;
  /** Resolves when the share sheet closes; the system does not report whether the user shared. */
  shareFile(): Promise<void>;
  deleteFile(): Promise<void>;
}

export interface FileSharing {
  shareText(text: string): Promise<void>;
  shareTextFile(options: OutgoingFileOptions & { text: string }): Promise<void>;
  createOutgoingFile(options: OutgoingFileOptions): Promise<OutgoingFile>;
}

export interface SnapshotFiles {
  listFileNames(): Promise<string[]>;
  openFile(fileName: string): Promise<ReadableFile>;
  /** Atomic: `fileName` is listed only once it holds all of `text`. */
  writeFile(fileName: string, text: string): Promise<void>;
  renameFile(fileName: string, newFileName: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}

export interface Disk {
  getFreeByteCount(): Promise<number>;
  /** `expired` spares the recently shared files, which the receiving app may still be reading. */
  deleteTemporaryFiles(scope: 'expired' | 'all'): Promise<void>;
}

export interface FileServices {
  filePicker: FilePicker;
  fileSharing: FileSharing;
  snapshotFiles: SnapshotFiles;
  disk: Disk;
}
