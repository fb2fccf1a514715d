import { Directory, File, Paths } from 'expo-file-system';

import { mediaFiles } from '@/services/media/mediaFiles.service';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const BYTES = new Uint8Array([1, 2, 3]);

afterEach(() => {
  jest.restoreAllMocks();
  const directory = new Directory(Paths.document, 'media');
  if (directory.exists) directory.delete();
});

describe('mediaFiles', () => {
  it('returns a URI relative to the document directory', async () => {
    expect(await mediaFiles.writeFile(BYTES, 'jpg')).toMatch(/^media\/[\w-]{36}\.jpg$/);
  });

  it('reads back the written bytes', async () => {
    const mediaUri = await mediaFiles.writeFile(BYTES, 'm4a');

    expect(await mediaFiles.readFile(mediaUri)).toEqual(BYTES);
  });

  it('resolves a URI against the document directory', async () => {
    const mediaUri = await mediaFiles.writeFile(BYTES, 'jpg');

    expect(await mediaFiles.findFileUrl(mediaUri)).toBe(`file:///mock/document/${mediaUri}`);
  });

  it.each(['readFile', 'findFileUrl'])('%s resolves to null for a missing file', async (method) => {
    expect(await mediaFiles[method]('media/missing.jpg')).toBeNull();
  });

  it('lists nothing before the first write', async () => {
    expect(await mediaFiles.listFiles()).toEqual([]);
  });

  it('lists a file with its size and modification time', async () => {
    const mediaUri = await mediaFiles.writeFile(BYTES, 'jpg');
    const modifiedAt = new Date(new File(Paths.document, mediaUri).lastModified);

    expect(await mediaFiles.listFiles()).toEqual([{ mediaUri, byteCount: 3, modifiedAt }]);
  });

  it('deletes a file', async () => {
    await mediaFiles.deleteFile(await mediaFiles.writeFile(BYTES, 'jpg'));

    expect(await mediaFiles.listFiles()).toEqual([]);
  });

  it('ignores the deletion of a missing file', async () => {
    await expect(mediaFiles.deleteFile('media/missing.jpg')).resolves.toBeUndefined();
  });

  it('rejects when the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('ENOSPC');
    });

    await expect(mediaFiles.writeFile(BYTES, 'jpg')).rejects.toThrow('ENOSPC');
  });
});
