import { deleteOrphanedMedia } from '@/components/backup/operations/mediaCleanup';
import { createClientFixture, createEventFixture } from '@/dev/data/recordFixtures';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { addSnapshot } from '@/test/support/backup';
import { createTestPlanner } from '@/test/support/createTestPlanner';

function createServicesWithFile(mediaUri, modifiedAt = '2027-02-08T09:00') {
  const services = createFakeServices();
  services.clock.getNow = () => new Date('2027-03-10T09:41');
  services.mediaFiles.addFile(mediaUri, new Uint8Array(1), new Date(modifiedAt));
  return services;
}

async function listFilesAfterCleanup(services, records = {}) {
  await deleteOrphanedMedia(services, createTestPlanner(records));
  return [...services.mediaFiles.files.keys()];
}

it('deletes an unreferenced file that is over 30 days old', async () => {
  expect(await listFilesAfterCleanup(createServicesWithFile('media/a.jpg'))).toEqual([]);
});

it('keeps an unreferenced file that is under 30 days old', async () => {
  const services = createServicesWithFile('media/a.jpg', '2027-02-08T10:00');

  expect(await listFilesAfterCleanup(services)).toEqual(['media/a.jpg']);
});

it.each([
  ['media/a.jpg', { clients: [createClientFixture({ photoUri: 'media/a.jpg' })] }],
  ['media/a.m4a', { events: [createEventFixture({ voiceNoteUri: 'media/a.m4a' })] }],
])('keeps %s while a record references it', async (mediaUri, records) => {
  expect(await listFilesAfterCleanup(createServicesWithFile(mediaUri), records)).toEqual([
    mediaUri,
  ]);
});

it('keeps a file that only a snapshot references', async () => {
  const services = createServicesWithFile('media/a.jpg');
  addSnapshot(services, 'daily', '2027-01-01T09:00', {});
  addSnapshot(services, 'beforeImport', '2027-01-02T09:00', {
    clients: [createClientFixture({ photoUri: 'media/a.jpg' })],
  });

  expect(await listFilesAfterCleanup(services)).toEqual(['media/a.jpg']);
});

it('deletes nothing when a snapshot is unreadable', async () => {
  const services = createServicesWithFile('media/a.jpg');
  addSnapshot(services, 'daily', '2027-03-09T09:00', {});
  services.snapshotFiles.openFile.mockRejectedValue(new Error('EIO'));

  await expect(listFilesAfterCleanup(services)).rejects.toThrow('EIO');

  expect(services.mediaFiles.files.size).toBe(1);
});
