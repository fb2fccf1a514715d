import { screen } from '@testing-library/react-native';

import { createClientFixture, createEventFixture } from '@/dev/data/recordFixtures';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { createSelectedFileFake } from '@/test/fakes/createFileFakes';
import { addSnapshot, createEditedBackup, FORMAT_1_BACKUP } from '@/test/support/backup';
import { openMenuSection, pressButton, toggleSwitch } from '@/test/support/interactions';
import { renderApp, restartApp } from '@/test/support/renderApp';
import { suspendMethod } from '@/test/support/suspendMethod';

async function openSettingsRow(name) {
  const services = createFakeServices({
    events: [createEventFixture()],
    clients: [createClientFixture({ photoUri: 'media/old.jpg' })],
  });
  services.mediaFiles.addFile('media/old.jpg');
  await renderApp({ services });
  await openMenuSection('Settings');
  await pressButton(name);
  return services;
}

async function chooseBackup(file = createSelectedFileFake('backup.json', FORMAT_1_BACKUP)) {
  const services = await openSettingsRow('Import backup');
  services.filePicker.pickFile.mockResolvedValue(file);
  await pressButton('Choose a file');
  return services;
}

function chooseEditedBackup(editBackup) {
  return chooseBackup(createSelectedFileFake('backup.json', createEditedBackup(editBackup)));
}

async function confirmImport() {
  await pressButton('Import this backup');
  await pressButton('Replace my data');
}

function listStoredTitles({ repository }) {
  return repository.records.events.map((event) => event.title);
}

describe('export', () => {
  it('shares a JSON file named after the date and time', async () => {
    const { fileSharing } = await openSettingsRow('Export backup, Never');

    await pressButton('Create backup');

    const [file] = fileSharing.outgoingFiles;
    expect(file.fileName).toBe('dittoday-backup-2027-03-10-0941.json');
    expect(file.shareFile).toHaveBeenCalledTimes(1);
  });

  it('leaves the media out on request', async () => {
    const { fileSharing } = await openSettingsRow(/^Export backup/);

    await toggleSwitch(/^Photos and voice notes/);
    await pressButton('Create backup');

    expect(JSON.parse(fileSharing.outgoingFiles[0].text).media).toEqual([]);
  });

  it('shows its date in Settings', async () => {
    await openSettingsRow(/^Export backup/);

    await pressButton('Create backup');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Export backup, Today' })).toBeOnTheScreen();
  });

  it('reports a failure and records no date', async () => {
    const services = await openSettingsRow(/^Export backup/);
    services.fileSharing.createOutgoingFile.mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Create backup');

    expect(screen.getByText(/^Couldn't export the backup/)).toBeOnTheScreen();
    expect(services.repository.writeCount).toBe(0);
  });

  it('leaves no file after Cancel', async () => {
    const services = await openSettingsRow(/^Export backup/);
    const resumeExport = suspendMethod(services.mediaFiles, 'readFile');
    await pressButton('Create backup');

    await pressButton('Cancel');
    await resumeExport();

    expect(services.fileSharing.outgoingFiles).toEqual([]);
  });

  it('opens from the hint in the main menu', async () => {
    await renderApp({ records: { events: [createEventFixture()] } });

    await openMenuSection('Back up your planner, No backup yet');

    expect(screen.getByRole('heading', { name: 'Export backup' })).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('compares the file with the planner', async () => {
    await chooseBackup();

    expect(screen.getByLabelText('Events, Now: 1, Backup: 3')).toBeOnTheScreen();
  });

  it('stores no record before the confirmation', async () => {
    const { repository } = await chooseBackup();

    await pressButton('Import this backup');

    expect(repository.writeCount).toBe(0);
  });

  it('replaces the records in one commit', async () => {
    const services = await chooseBackup();

    await confirmImport();

    expect(listStoredTitles(services)).toEqual(['Maths', 'Night shift', 'Trip']);
    expect(services.repository.writeCount).toBe(1);
  });

  it('keeps the imported media after the screen closes', async () => {
    const { mediaFiles, repository } = await chooseBackup();

    await confirmImport();
    await pressButton('Open calendar');

    expect(mediaFiles.files.has(repository.records.clients[0].photoUri)).toBe(true);
  });

  it('says in the confirmation that the file has no media', async () => {
    await chooseEditedBackup((backup) => (backup.media = []));

    await pressButton('Import this backup');

    expect(screen.getByText(/^This backup has no photos or voice notes\. What/)).toBeOnTheScreen();
  });

  it('reports the references to missing records', async () => {
    await chooseEditedBackup((backup) => (backup.weeklyRules = []));

    expect(screen.getByText(/^1 item links to/)).toBeOnTheScreen();
  });

  it('names the record and the field of an invalid file', async () => {
    await chooseEditedBackup((backup) => (backup.trackers[0].intervalDays = 0));

    expect(
      screen.getByText('Tracker 1 (Lenses) has an invalid "intervalDays": 0. Nothing was changed.'),
    ).toBeOnTheScreen();
  });

  it('deletes the picked copy', async () => {
    const file = createSelectedFileFake('backup.json', '');

    await chooseBackup(file);

    expect(file.deleteCopy).toHaveBeenCalledTimes(1);
  });

  it.each(['Cancel', 'Back'])('deletes the staged media after %s in the review', async (name) => {
    const { mediaFiles } = await chooseBackup();

    await pressButton(name);

    expect([...mediaFiles.files.keys()]).toEqual(['media/old.jpg']);
  });

  it.each(['Cancel', 'Back'])('deletes the staged media after %s while reading', async (name) => {
    const file = createSelectedFileFake('backup.json', FORMAT_1_BACKUP);
    const resumeReading = suspendMethod(file, 'readBytes');
    const { mediaFiles } = await chooseBackup(file);

    await pressButton(name);
    await resumeReading();

    expect([...mediaFiles.files.keys()]).toEqual(['media/old.jpg']);
  });

  it('stays open while it replaces the data', async () => {
    const { snapshotFiles } = await chooseBackup();
    const resumeImport = suspendMethod(snapshotFiles, 'writeFile');
    await confirmImport();

    await pressButton('Back');
    await resumeImport();

    expect(screen.getByRole('heading', { name: 'Backup imported' })).toBeOnTheScreen();
  });

  it('reports a failed commit', async () => {
    const { repository } = await chooseBackup();
    repository.failWrites = true;

    await confirmImport();

    expect(screen.getByText(/^Couldn't replace your data.*Nothing was changed/)).toBeOnTheScreen();
  });

  it('can be reverted from Snapshots', async () => {
    const services = await chooseBackup();
    await confirmImport();
    await pressButton('Back');

    await pressButton('Snapshots');
    await pressButton(/Before an import\s1 event · 1 other item/);
    await pressButton('Restore this snapshot');
    await pressButton('Replace my data');

    expect(listStoredTitles(services)).toEqual(['Gym']);
  });
});

describe('erase', () => {
  it('deletes records, media, snapshots and temporary files', async () => {
    const services = await openSettingsRow('Erase all data');
    addSnapshot(services, 'daily', '2027-03-09T20:00', services.repository.records);

    await pressButton('Erase everything');

    expect(listStoredTitles(services)).toEqual([]);
    expect(services.mediaFiles.files.size).toBe(0);
    expect(services.snapshotFiles.textByName.size).toBe(0);
    expect(services.disk.deleteTemporaryFiles).toHaveBeenLastCalledWith('all');
  });

  it('starts like a fresh install afterwards', async () => {
    const services = await openSettingsRow('Erase all data');

    await pressButton('Erase everything');
    await restartApp(services);

    expect(screen.getByText('Tap a slot to add an event')).toBeOnTheScreen();
  });

  it('deletes nothing after Cancel', async () => {
    const services = await openSettingsRow('Erase all data');

    await pressButton('Cancel');

    expect(listStoredTitles(services)).toEqual(['Gym']);
  });
});
