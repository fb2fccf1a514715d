import noop from 'lodash/noop';
import range from 'lodash/range';

import { readBackup, readSnapshot } from '@/components/backup/operations/readReplacement';
import { applyReplacement, eraseAllData } from '@/components/backup/operations/replaceData';
import { listSnapshots } from '@/components/backup/operations/snapshotStorage';
import { createClientFixture, createEventFixture } from '@/dev/data/recordFixtures';
import { toPlannerRecords } from '@/domain/planner/plannerData';
import { createPagedRepository } from '@/services/storage/repository.service';
import { ROOT_KEY } from '@/services/storage/storageFormat';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { createSelectedFileFake } from '@/test/fakes/createFileFakes';
import { createMemoryStorage } from '@/test/fakes/createMemoryStorage';
import {
  addSnapshot,
  FORMAT_1_BACKUP,
  importBackupText,
  loadPlannerActions,
} from '@/test/support/backup';

const OLD_CLIENT = createClientFixture({ photoUri: 'media/old.jpg', deviceContactId: 'contact-1' });
const OLD_EVENT = createEventFixture({ clientIds: [OLD_CLIENT.id] });

/** Returns a loaded planner on the real repository, with a photo and a full set of snapshots. */
async function createPhone() {
  const storage = createMemoryStorage();
  const services = { ...createFakeServices(), repository: createPagedRepository(storage) };
  services.mediaFiles.addFile(OLD_CLIENT.photoUri);
  for (const day of [1, 2, 3]) addSnapshot(services, 'beforeImport', `2020-01-0${day}T09:00`, {});
  const actions = await loadPlannerActions(services);
  await actions.commitChanges({ clients: { put: [OLD_CLIENT] }, events: { put: [OLD_EVENT] } });
  return { storage, services, actions };
}

async function readPhoneState({ storage, services, actions }) {
  return {
    memory: toPlannerRecords(actions.getPlannerData()),
    stored: await createPagedRepository(storage).loadRecords(),
    media: new Map(services.mediaFiles.files),
    snapshots: new Map(services.snapshotFiles.textByName),
  };
}

/** Imports the format 1 backup. `beforeStep(name)` runs before each I/O call, and may throw. */
async function runImport({ storage, services, actions }, beforeStep) {
  const interceptCalls = (service, serviceName) =>
    new Proxy(service, {
      get: (target, key) =>
        typeof target[key] === 'function'
          ? async (...args) => {
              beforeStep(`${serviceName}.${String(key)}`);
              return target[key](...args);
            }
          : target[key],
    });
  const interceptedServices = {
    ...services,
    disk: interceptCalls(services.disk, 'disk'),
    mediaFiles: interceptCalls(services.mediaFiles, 'mediaFiles'),
    snapshotFiles: interceptCalls(services.snapshotFiles, 'snapshotFiles'),
  };
  storage.beforeMutation = (key, value) => {
    if (key === ROOT_KEY) beforeStep('storage.writeRoot');
    else beforeStep(value ? 'storage.writePage' : 'storage.removePage');
  };
  const file = interceptCalls(createSelectedFileFake('backup.json', FORMAT_1_BACKUP), 'file');
  const replacement = await readBackup(interceptedServices, file, noop);
  await applyReplacement(interceptedServices, actions, replacement);
}

function createFailureInjector(failingStepIndex) {
  let stepIndex = 0;
  return (stepName) => {
    if (stepIndex++ === failingStepIndex) throw new Error(`Injected failure in ${stepName}`);
  };
}

describe('a failure injected into an import', () => {
  const stepNames = [];

  beforeAll(async () => {
    await runImport(await createPhone(), (stepName) => stepNames.push(stepName));
  });

  it('can reach every kind of I/O', () => {
    expect([...new Set(stepNames)]).toEqual([
      'disk.getFreeByteCount',
      'file.readBytes',
      'mediaFiles.writeFile',
      'snapshotFiles.writeFile',
      'storage.writePage',
      'storage.writeRoot',
      'storage.removePage',
      'snapshotFiles.listFileNames',
      'snapshotFiles.deleteFile',
    ]);
  });

  it('leaves the old records, media and snapshots at each step up to the commit', async () => {
    for (const stepIndex of range(stepNames.indexOf('storage.writeRoot') + 1)) {
      const phone = await createPhone();
      const expectedState = await readPhoneState(phone);

      await expect(runImport(phone, createFailureInjector(stepIndex))).rejects.toThrow();

      expect(await readPhoneState(phone)).toEqual(expectedState);
    }
  });

  it('leaves the imported records and media at each step after the commit', async () => {
    for (const stepIndex of range(stepNames.indexOf('storage.writeRoot') + 1, stepNames.length)) {
      const phone = await createPhone();

      await runImport(phone, createFailureInjector(stepIndex));

      const { stored, media } = await readPhoneState(phone);
      expect(stored.records.events).toHaveLength(3);
      expect(media.has(stored.records.clients[0].photoUri)).toBe(true);
    }
  });
});

describe('restoring the snapshot that an import made', () => {
  async function importAndRestore() {
    const { services, actions } = await createPhone();
    await importBackupText(services, actions, FORMAT_1_BACKUP);
    const [snapshot] = await listSnapshots(services);
    await applyReplacement(services, actions, await readSnapshot(services, snapshot, noop));
    return { services, actions };
  }

  it('brings back the previous records with their photo and contact id', async () => {
    const { actions } = await importAndRestore();

    expect(toPlannerRecords(actions.getPlannerData())).toMatchObject({
      clients: [OLD_CLIENT],
      events: [OLD_EVENT],
    });
  });

  it('keeps the imported records as a snapshot', async () => {
    const { services } = await importAndRestore();

    expect(await listSnapshots(services)).toContainEqual(
      expect.objectContaining({ kind: 'beforeRestore', eventCount: 3 }),
    );
  });
});

it('erases no file when the records cannot be erased', async () => {
  const phone = await createPhone();
  const expectedState = await readPhoneState(phone);
  phone.storage.beforeMutation = createFailureInjector(0);

  await expect(eraseAllData(phone.services, phone.actions)).rejects.toThrow();

  expect(await readPhoneState(phone)).toEqual(expectedState);
});
