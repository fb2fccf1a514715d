import times from 'lodash/times';

import { createClientFixture, createEventFixture } from '@/dev/data/recordFixtures';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { exportBackupText, getRefusalMessage } from '@/test/support/backup';

const PHOTO_URI = 'media/photo.jpg';
const RECORDS = { clients: [createClientFixture({ photoUri: PHOTO_URI })] };

function createServicesWithPhoto(bytes = new Uint8Array([1, 2, 3])) {
  const services = createFakeServices();
  services.mediaFiles.addFile(PHOTO_URI, bytes);
  return services;
}

it('writes only the media that records reference', async () => {
  const services = createServicesWithPhoto();
  services.mediaFiles.addFile('media/deleted.m4a');

  const text = await exportBackupText(services, RECORDS);

  expect(JSON.parse(text).media).toEqual([{ id: 'media/photo.jpg', base64: 'AQID' }]);
});

it('skips a media file that no longer exists', async () => {
  const text = await exportBackupText(createFakeServices(), RECORDS);

  expect(JSON.parse(text).media).toEqual([]);
});

it('reports progress between the chunks of a large planner', async () => {
  const reportProgress = jest.fn();
  const events = times(3000, () => createEventFixture());

  await exportBackupText(createFakeServices(), { events }, { reportProgress });

  const fractions = reportProgress.mock.calls.flat();
  expect(fractions.filter((fraction) => fraction > 0 && fraction < 1).length).toBeGreaterThan(2);
});

it('leaves no file after a failure', async () => {
  const services = createServicesWithPhoto();
  services.mediaFiles.readFile.mockRejectedValue(new Error('EIO'));

  await expect(exportBackupText(services, RECORDS)).rejects.toThrow('EIO');

  expect(services.fileSharing.outgoingFiles).toEqual([]);
});

it('refuses when the free space is too small', async () => {
  const services = createServicesWithPhoto(new Uint8Array(3 * 1024 ** 2));
  services.disk.getFreeByteCount.mockResolvedValue(1024 ** 2);

  expect(await getRefusalMessage(exportBackupText(services, RECORDS))).toBe(
    'This phone needs about 3 MB more free space.',
  );
});

describe('a file that import would refuse', () => {
  it('is not written for an invalid record', async () => {
    const events = [createEventFixture({ durationMin: 3 })];

    expect(await getRefusalMessage(exportBackupText(createFakeServices(), { events }))).toBe(
      'Event 1 (Gym) has an invalid "durationMin": 3.',
    );
  });

  it('is not written for a media file over 5 MB', async () => {
    const services = createServicesWithPhoto(new Uint8Array(5 * 1024 ** 2 + 1));

    expect(await getRefusalMessage(exportBackupText(services, RECORDS))).toBe(
      'A photo or voice note is over the limit of 5 MB.',
    );
  });

  it('is not written when it grows past 2 GB', async () => {
    const services = createServicesWithPhoto();
    services.fileSharing.createOutgoingFile.mockResolvedValue({
      appendText: async () => 2 * 1024 ** 3 + 1,
      deleteFile: async () => {},
    });

    expect(await getRefusalMessage(exportBackupText(services, RECORDS))).toBe(
      'A backup can be at most 2 GB, and this one is larger.',
    );
  });
});
