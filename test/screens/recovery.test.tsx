import { screen } from '@testing-library/react-native';

import { listSnapshots } from '@/components/backup/operations/snapshotStorage';
import { createEventFixture } from '@/dev/data/recordFixtures';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { createSelectedFileFake } from '@/test/fakes/createFileFakes';
import { addSnapshot, FORMAT_1_BACKUP } from '@/test/support/backup';
import { openMenuSection, pressButton, pressRadio } from '@/test/support/interactions';
import { advanceTime, renderApp, setAppState } from '@/test/support/renderApp';

const RECORDS = { events: [createEventFixture()] };

/** Launches with a snapshot from this morning, an old media file and no stored records. */
async function launchAfterDataLoss(repositoryOverrides = {}) {
  const services = createFakeServices();
  Object.assign(services.repository, repositoryOverrides);
  addSnapshot(services, 'daily', '2027-03-10T08:00', RECORDS);
  services.mediaFiles.addFile('media/old.jpg', new Uint8Array(1), new Date('2026-01-01'));
  return renderApp({ services });
}

async function importBackup(services) {
  services.filePicker.pickFile.mockResolvedValue(createSelectedFileFake('a.json', FORMAT_1_BACKUP));
  await pressButton('Import a backup');
  await pressButton('Import this backup');
  await pressButton('Replace my data');
}

async function launchAndChangeSetting() {
  const services = await renderApp({ records: RECORDS });
  await openMenuSection('Settings');
  await pressRadio(/Sun/);
  return services;
}

describe('the daily snapshot', () => {
  it('is written in the background after a change', async () => {
    const { snapshotFiles } = await launchAndChangeSetting();

    await setAppState('background');

    const [text] = snapshotFiles.textByName.values();
    expect(JSON.parse(text)).toMatchObject({ ...RECORDS, settings: { weekStart: 7 } });
  });

  it('is not written without a change', async () => {
    const services = await renderApp({ records: RECORDS });

    await setAppState('background');

    expect(await listSnapshots(services)).toEqual([]);
  });

  it("replaces the same day's earlier snapshot", async () => {
    const services = await launchAndChangeSetting();
    addSnapshot(services, 'daily', '2027-03-10T08:00', {});

    await setAppState('background');

    expect(await listSnapshots(services)).toMatchObject([{ eventCount: 1 }]);
  });

  it('reports a failure when the user returns', async () => {
    const { snapshotFiles } = await launchAndChangeSetting();
    snapshotFiles.writeFile.mockRejectedValue(new Error('ENOSPC'));

    await setAppState('background');
    await advanceTime(10_000);
    await setAppState('active');

    expect(screen.getByText("Couldn't save today's snapshot")).toBeOnTheScreen();
  });
});

it('deletes orphaned media after a successful load', async () => {
  const services = createFakeServices(RECORDS);
  services.mediaFiles.addFile('media/old.jpg', new Uint8Array(1), new Date('2026-01-01'));

  await renderApp({ services });

  expect(services.mediaFiles.files.size).toBe(0);
});

describe.each([
  ["Couldn't open your planner", { failReads: true }],
  ['Your planner is missing', {}],
])('the recovery screen "%s"', (title, repositoryOverrides) => {
  it('writes and deletes nothing by itself', async () => {
    const { repository, mediaFiles, snapshotFiles } =
      await launchAfterDataLoss(repositoryOverrides);

    await setAppState('background');

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(repository.writeCount).toBe(0);
    expect(mediaFiles.deleteFile).not.toHaveBeenCalled();
    expect(snapshotFiles.writeFile).not.toHaveBeenCalled();
  });

  it('restores a snapshot', async () => {
    await launchAfterDataLoss(repositoryOverrides);

    await pressButton(/^Wed 10 Mar 2027, 8:00, Daily/);
    await pressButton('Restore this snapshot');
    await pressButton('Replace my data');

    expect(screen.getByRole('button', { name: /^Gym, / })).toBeOnTheScreen();
  });

  it('imports a backup with its media', async () => {
    const services = await launchAfterDataLoss(repositoryOverrides);

    await importBackup(services);

    const { photoUri } = services.repository.records.clients[0];
    expect(services.mediaFiles.files.has(photoUri)).toBe(true);
  });
});

describe('recovery', () => {
  it('opens the planner when a retry succeeds', async () => {
    const services = createFakeServices(RECORDS);
    services.repository.failReads = true;
    await renderApp({ services });

    services.repository.failReads = false;
    await pressButton('Try again');

    expect(screen.getByRole('button', { name: /^Gym, / })).toBeOnTheScreen();
  });

  it('stays open after a failed import', async () => {
    const services = await launchAfterDataLoss({ failWrites: true });

    await importBackup(services);

    expect(screen.getByText(/^Couldn't replace your data/)).toBeOnTheScreen();
  });

  it('takes the latest snapshot out of the daily rotation when starting empty', async () => {
    const services = await launchAfterDataLoss();

    await pressButton('Start with an empty planner');
    await pressButton('Start empty');

    expect(screen.getByText('Tap a slot to add an event')).toBeOnTheScreen();
    expect(await listSnapshots(services)).toMatchObject([{ kind: 'retained', eventCount: 1 }]);
  });

  it('offers only a retry for data in a newer format', async () => {
    await launchAfterDataLoss({ loadRecords: async () => ({ status: 'newerFormat' }) });

    expect(screen.getByRole('heading', { name: 'Update Dittoday' })).toBeOnTheScreen();
    expect(screen.getByRole('button')).toHaveAccessibleName('Try again');
  });
});
