import { readFileSync } from 'node:fs';

import { chooseBackupFile, confirmImport, openSettingsRow } from '@/e2e/support/backup';
import { defineScreen } from '@/e2e/support/defineScreen';
import { openPreview, tapButton } from '@/e2e/support/preview';

const FIXTURE = JSON.parse(readFileSync('test/fixtures/format1/backup.json', 'utf8'));

function serializeBackup(overrides = {}) {
  return JSON.stringify({ ...FIXTURE, settings: {}, ...overrides });
}

async function reviewBackup(page, overrides = {}) {
  await openSettingsRow(page, 'Import backup');
  await chooseBackupFile(page, serializeBackup(overrides));
}

async function importBackup(page) {
  await reviewBackup(page);
  await confirmImport(page);
  await page.getByText('Backup imported').waitFor();
}

/** Leaves only `entries` in the preview's key-value storage, and launches the app again. */
async function relaunchWithStorage(page, entries) {
  await page.evaluate(async (storageEntries) => {
    const request = indexedDB.open('dittoday-storage');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction('values', 'readwrite');
    transaction.objectStore('values').clear();
    for (const [key, value] of storageEntries) transaction.objectStore('values').put(value, key);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, entries);
  await openPreview(page);
}

defineScreen('backup-hint', 'data=sample', (page) => tapButton(page, 'Menu'));
defineScreen('backup-erase', 'data=sample', (page) => openSettingsRow(page, 'Erase all data'));

defineScreen('backup-export', '', async (page) => {
  await importBackup(page);
  await tapButton(page, 'Back');
  await tapButton(page, /^Export backup/);
});

defineScreen('backup-export-done', 'data=sample', async (page) => {
  await openSettingsRow(page, /^Export backup/);
  await tapButton(page, 'Create backup');
});

defineScreen('backup-import', '', (page) => openSettingsRow(page, 'Import backup'));
defineScreen('backup-import-done', '', importBackup);
defineScreen('backup-import-invalid', '', (page) =>
  reviewBackup(page, { events: [{ ...FIXTURE.events[1], start: '2027-02-30T10:00' }] }),
);
defineScreen('backup-import-review', 'data=large', (page) =>
  reviewBackup(page, { media: [], locations: [] }),
);

defineScreen('backup-import-confirm', 'data=sample', async (page) => {
  await reviewBackup(page, { media: [] });
  await tapButton(page, 'Import this backup');
});

defineScreen('backup-import-progress', '', async (page) => {
  // Stalls the import after its first chunk.
  await page.evaluate(() => {
    File.prototype.slice = function (start, end) {
      if (start === 0) return Blob.prototype.slice.call(this, start, end);
      return { arrayBuffer: () => new Promise(() => {}) };
    };
  });
  await reviewBackup(page, { padding: ' '.repeat(600_000) });
});

defineScreen('snapshots-empty', '', (page) => openSettingsRow(page, 'Snapshots'));

defineScreen('snapshots-filled', 'data=sample', async (page) => {
  await importBackup(page);
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await tapButton(page, 'Back');
  await tapButton(page, 'Snapshots');
});

defineScreen('recovery-unreadable', 'failReads=1');
defineScreen('recovery-review', 'failReads=1', (page) =>
  chooseBackupFile(page, serializeBackup(), 'Import a backup'),
);
defineScreen('recovery-newer-format', '', (page) =>
  relaunchWithStorage(page, [['dittoday:root', '{"formatVersion":2}']]),
);

defineScreen('recovery-missing', 'data=sample', async (page) => {
  await importBackup(page);
  await relaunchWithStorage(page, []);
});

async function openNotices(page) {
  await openSettingsRow(page, 'About Dittoday');
  await tapButton(page, 'Third-party notices');
}

defineScreen('about', '', (page) => openSettingsRow(page, 'About Dittoday'));
defineScreen('about-notices', '', openNotices);

defineScreen('about-license', '', async (page) => {
  await openNotices(page);
  await tapButton(page, /^Inter/);
});
