/** `content` is a string or bytes. */
export function createSelectedFileFake(name, content) {
  const buffer = Buffer.from(content);
  return {
    name,
    byteCount: buffer.length,
    readText: jest.fn(async () => buffer.toString()),
    readBytes: async (offset, maxByteCount) =>
      new Uint8Array(buffer.subarray(offset, offset + maxByteCount)),
    deleteCopy: jest.fn(async () => {}),
  };
}

/** `outgoingFiles` lists the files from `createOutgoingFile` that were not deleted. */
function createFileSharingFake() {
  const outgoingFiles: any[] = [];
  return {
    outgoingFiles,
    shareText: jest.fn(async (_text) => {}),
    shareTextFile: jest.fn(async (_options) => {}),
    createOutgoingFile: jest.fn(async (options) => {
      const file = {
        ...options,
        text: '',
        appendText: async (text) => Buffer.byteLength((file.text += text)),
        shareFile: jest.fn(async () => {}),
        deleteFile: async () => void outgoingFiles.splice(outgoingFiles.indexOf(file), 1),
      };
      outgoingFiles.push(file);
      return file;
    }),
  };
}

function createSnapshotFilesFake() {
  const textByName = new Map();
  return {
    textByName,
    listFileNames: jest.fn(async () => [...textByName.keys()]),
    openFile: jest.fn(async (name) => createSelectedFileFake(name, textByName.get(name))),
    writeFile: jest.fn(async (name, text) => void textByName.set(name, text)),
    renameFile: jest.fn(async (name, newName) => {
      textByName.set(newName, textByName.get(name));
      textByName.delete(name);
    }),
    deleteFile: jest.fn(async (name) => void textByName.delete(name)),
  };
}

export function createFileFakes() {
  return {
    filePicker: { pickFile: jest.fn().mockResolvedValue(null) },
    fileSharing: createFileSharingFake(),
    snapshotFiles: createSnapshotFilesFake(),
    disk: {
      getFreeByteCount: jest.fn(async () => 64 * 1024 ** 3),
      deleteTemporaryFiles: jest.fn(async (_scope) => {}),
    },
  };
}
