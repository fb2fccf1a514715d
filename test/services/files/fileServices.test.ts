// jest-expo backs expo-file-system with the in-memory file system that the library ships.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createFileServices } from '@/services/files/createFileServices';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { disk, filePicker, fileSharing, snapshotFiles } = createFileServices();
const MS_PER_MINUTE = 60_000;

afterEach(() => {
  jest.restoreAllMocks();
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
});

function listCacheFiles(directoryName) {
  return new Directory(Paths.cache, directoryName).list().map((file) => file.name);
}

function pickFile(copyName, text = 'content') {
  const copy = new File(Paths.cache, 'DocumentPicker', copyName);
  copy.create({ intermediates: true });
  copy.write(text);
  const assets = [{ name: 'My backup.json', uri: copy.uri }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return filePicker.pickFile();
}

async function shareTextFile(fileName, text = 'content') {
  await fileSharing.shareTextFile({ fileName, mimeType: 'text/csv', text });
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

function setFileAge(file, ageMin) {
  jest.spyOn(Date, 'now').mockReturnValue(file.lastModified + ageMin * MS_PER_MINUTE);
}

describe('filePicker', () => {
  it('resolves to null after a cancellation', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker.pickFile()).toBeNull();
  });

  it('reports the original name and the size in bytes', async () => {
    expect(await pickFile('a.json', 'Café')).toMatchObject({
      name: 'My backup.json',
      byteCount: 5,
    });
  });

  it('reads the text as UTF-8', async () => {
    const file = await pickFile('a.json', 'Café');

    expect(await file.readText()).toBe('Café');
  });

  it('reads a chunk from an offset up to the end of the file', async () => {
    const file = await pickFile('a.json', 'abcde');

    expect([...(await file.readBytes(3, 10))]).toEqual([100, 101]);
  });

  it('deletes the copy of the previous file', async () => {
    await pickFile('a.json');
    await pickFile('b.json');

    expect(listCacheFiles('DocumentPicker')).toEqual(['b.json']);
  });

  it('deletes the copy on request', async () => {
    const file = await pickFile('a.json');

    await file.deleteCopy();

    expect(listCacheFiles('DocumentPicker')).toEqual([]);
  });
});

describe('fileSharing', () => {
  it('shares text as a message', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await fileSharing.shareText('Total: $40');

    expect(Share.share).toHaveBeenCalledWith({ message: 'Total: $40' });
  });

  it('replaces reserved characters in a file name', async () => {
    await shareTextFile('../A#1?.csv');

    expect(shareAsync).toHaveBeenLastCalledWith('file:///mock/cache/outgoing/..-A-1-.csv', {
      mimeType: 'text/csv',
    });
  });

  it('overwrites an earlier file of the same name', async () => {
    await shareTextFile('march.csv', 'first');

    const file = await shareTextFile('march.csv', 'second');

    expect(await file.text()).toBe('second');
  });

  it('reports the size in bytes after each chunk', async () => {
    const file = await fileSharing.createOutgoingFile({ fileName: 'a.csv', mimeType: 'text/csv' });

    expect([await file.appendText('é'), await file.appendText('abc')]).toEqual([2, 5]);
  });

  it('rejects when the share sheet fails', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity'));

    await expect(shareTextFile('a.csv')).rejects.toThrow('No activity');
  });

  it('deletes a file that was shared over an hour earlier', async () => {
    setFileAge(await shareTextFile('a.csv'), 61);

    await shareTextFile('b.csv');

    expect(listCacheFiles('outgoing')).toEqual(['b.csv']);
  });
});

describe('disk.deleteTemporaryFiles', () => {
  it.each([
    ['expired', ['a.csv']],
    ['all', []],
  ])('with scope %s leaves %j of the recently shared files', async (scope, expectedNames) => {
    setFileAge(await shareTextFile('a.csv'), 59);

    await disk.deleteTemporaryFiles(scope);

    expect(listCacheFiles('outgoing')).toEqual(expectedNames);
  });

  it('deletes picked copies', async () => {
    await pickFile('a.json');

    await disk.deleteTemporaryFiles('expired');

    expect(listCacheFiles('DocumentPicker')).toEqual([]);
  });
});

describe('snapshotFiles', () => {
  it('lists nothing on a fresh install', async () => {
    expect(await snapshotFiles.listFileNames()).toEqual([]);
  });

  it('reads a renamed file under its new name', async () => {
    await snapshotFiles.writeFile('a.json', '{}');

    await snapshotFiles.renameFile('a.json', 'b.json');

    const file = await snapshotFiles.openFile('b.json');
    expect(await file.readText()).toBe('{}');
  });

  it('lists the files that were written and not deleted', async () => {
    await snapshotFiles.writeFile('a.json', '{}');
    await snapshotFiles.writeFile('b.json', '{}');

    await snapshotFiles.deleteFile('a.json');

    expect(await snapshotFiles.listFileNames()).toEqual(['b.json']);
  });

  it('leaves no file after a failed write', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('ENOSPC');
    });

    await expect(snapshotFiles.writeFile('a.json', '{}')).rejects.toThrow('ENOSPC');

    expect(await snapshotFiles.listFileNames()).toEqual([]);
  });
});
