// Every later release must pass these tests with the files of test/fixtures/format1 unchanged.
import omit from 'lodash/omit';

import { createPagedRepository } from '@/services/storage/repository.service';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { createMemoryStorage } from '@/test/fakes/createMemoryStorage';
import storageDump from '@/test/fixtures/format1/storage.json';
import { exportBackupText, FORMAT_1_BACKUP, readBackupText } from '@/test/support/backup';

const backup = JSON.parse(FORMAT_1_BACKUP);
const expectedRecords = omit(backup, 'format', 'formatVersion', 'exportedAt', 'media');

describe('a format 1 backup', () => {
  it.each([
    ['templates', []],
    ['events', ['voiceNoteUri']],
    ['weeklyRules', []],
    ['trackers', []],
    ['clients', ['photoUri', 'deviceContactId']],
    ['locations', []],
    ['todos', []],
    ['birthdays', []],
  ])('imports every portable field of its %s', async (name, deviceFields) => {
    const { records } = await readBackupText(createFakeServices(), FORMAT_1_BACKUP);

    expect(records[name]).toMatchObject(backup[name].map((record) => omit(record, deviceFields)));
  });

  it('imports its settings', async () => {
    const { records } = await readBackupText(createFakeServices(), FORMAT_1_BACKUP);

    expect(records.settings).toMatchObject(omit(backup.settings, 'lastBackupAt'));
  });

  it('imports the bytes of its photo and its voice note', async () => {
    const services = createFakeServices();

    const { records } = await readBackupText(services, FORMAT_1_BACKUP);

    const contents = [records.clients[0].photoUri, records.events[0].voiceNoteUri].map((mediaUri) =>
      Buffer.from(services.mediaFiles.files.get(mediaUri).bytes).toString('base64'),
    );
    expect(contents).toEqual([backup.media[0].base64, backup.media[1].base64]);
  });
});

describe('a format 1 storage dump', () => {
  it('loads every field', async () => {
    const repository = createPagedRepository(createMemoryStorage(Object.entries(storageDump)));

    expect(await repository.loadRecords()).toMatchObject({
      status: 'loaded',
      records: expectedRecords,
    });
  });

  it('keeps its other records after a commit', async () => {
    const storage = createMemoryStorage(Object.entries(storageDump));
    const repository = createPagedRepository(storage);
    await repository.loadRecords();

    await repository.writeChanges({ todos: { remove: ['todo-invoice', 'todo-milk'] } });

    const { records } = await createPagedRepository(storage).loadRecords();
    expect(records).toMatchObject({ ...expectedRecords, todos: [] });
  });

  it('exports every field', async () => {
    const repository = createPagedRepository(createMemoryStorage(Object.entries(storageDump)));
    const { records } = await repository.loadRecords();

    const text = await exportBackupText(createFakeServices(), records);

    expect(JSON.parse(text)).toMatchObject(expectedRecords);
  });
});
