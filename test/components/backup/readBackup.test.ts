import noop from 'lodash/noop';

import { readBackup } from '@/components/backup/operations/readReplacement';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import {
  createEditedBackup,
  FORMAT_1_BACKUP,
  getRefusalMessage,
  readBackupText,
} from '@/test/support/backup';

const FOREIGN_MESSAGE = "This file isn't a Dittoday backup.";
const NEWER_MESSAGE = 'This backup is from a newer version of Dittoday. Update the app to open it.';
const MALFORMED_MESSAGE = "This file is damaged: it isn't valid UTF-8 JSON.";
const ENTRY_SIZE_MESSAGE = 'This file is damaged: one of its entries is far too large.';

function readText(text) {
  return readBackupText(createFakeServices(), text);
}

describe('refusing a file', () => {
  it.each([
    ['an empty file', '', 'This file is empty.'],
    [
      'a calendar file',
      'BEGIN:VCALENDAR',
      'This is a calendar file, not a backup. Open it with "Import calendar" in Settings.',
    ],
    [
      'a ZIP archive',
      'PK\x03\x04',
      'This is a ZIP archive. Unzip it in your Files app, then choose the backup inside.',
    ],
    [
      'UTF-16 text',
      Buffer.from(`\ufeff${FORMAT_1_BACKUP}`, 'utf16le'),
      'This file was saved as UTF-16 text. Choose the original backup, or save it as UTF-8.',
    ],
    ['a JPEG', [0xff, 0xd8, 0xff, 0xe0], FOREIGN_MESSAGE],
    ['a JSON array', '[{"format":"dittoday-backup"}]', FOREIGN_MESSAGE],
    ["another app's JSON", '{"formatVersion":7,"events":[{"id":1}]}', FOREIGN_MESSAGE],
    [
      'a truncated file',
      FORMAT_1_BACKUP.slice(0, -3),
      'This file is incomplete: its end is missing.',
    ],
    ['broken JSON', FORMAT_1_BACKUP.replace('"todos":', '"todos"'), MALFORMED_MESSAGE],
    ['two concatenated backups', FORMAT_1_BACKUP.repeat(2), MALFORMED_MESSAGE],
    ['Latin-1 text', Buffer.from(FORMAT_1_BACKUP, 'latin1'), MALFORMED_MESSAGE],
    [
      'deep nesting',
      FORMAT_1_BACKUP.replace('"Buy milk"', '['.repeat(50_000) + ']'.repeat(50_000)),
      'To-do 2 has an invalid "text".',
    ],
  ])('names the cause for %s', async (_description, content, expectedMessage) => {
    expect(await getRefusalMessage(readText(content))).toBe(expectedMessage);
  });

  it.each([
    [NEWER_MESSAGE, (backup) => (backup.formatVersion = 2)],
    ['The backup has an invalid "formatVersion": "1".', (backup) => (backup.formatVersion = '1')],
    ['The backup has no "settings".', (backup) => delete backup.settings],
    [
      'The backup has an invalid "settings.weekDays": 11.',
      (backup) => (backup.settings.weekDays = 11),
    ],
    ['The backup has no "clients" list.', (backup) => delete backup.clients],
    ['The backup has no "events" list.', (backup) => (backup.events = { ...backup.events })],
    ['Event 3 (Trip) has no "start".', (backup) => delete backup.events[2].start],
    [
      'Event 2 (Night shift) has an invalid "start": "2027-02-30T10:00".',
      (backup) => (backup.events[1].start = '2027-02-30T10:00'),
    ],
    [
      'Client 1 (Maya Lind) has an invalid "rates.1.unit": "day".',
      (backup) => (backup.clients[0].rates[1].unit = 'day'),
    ],
    ['To-do 1 has no "id".', (backup) => (backup.todos[0] = null)],
    [
      'To-do 2 (Buy milk) has the same id as an earlier one: "todo-invoice".',
      (backup) => (backup.todos[1].id = 'todo-invoice'),
    ],
    [
      'Photo or voice note 2 has the same id as an earlier one: "media/maya.jpg".',
      (backup) => (backup.media[1].id = 'media/maya.jpg'),
    ],
    [
      'Photo or voice note 1 has an invalid "id": "media/../maya.jpg".',
      (backup) => (backup.media[0].id = 'media/../maya.jpg'),
    ],
    [
      'Photo or voice note 1 has an invalid "base64": "A?AA".',
      (backup) => (backup.media[0].base64 = 'A?AA'),
    ],
    [
      'A photo or voice note is over the limit of 5 MB.',
      (backup) => (backup.media[0].base64 = Buffer.alloc(5 * 1024 ** 2 + 1).toString('base64')),
    ],
    [ENTRY_SIZE_MESSAGE, (backup) => (backup.todos[0].text = 'x'.repeat(16 * 1024 ** 2))],
  ])('reports: %s', async (expectedMessage, editBackup) => {
    expect(await getRefusalMessage(readText(createEditedBackup(editBackup)))).toBe(expectedMessage);
  });

  it('reports a newer format, not an invalid record, when the header comes last', async () => {
    const text = '{"events":[{"id":1}],"format":"dittoday-backup","formatVersion":2}';

    expect(await getRefusalMessage(readText(text))).toBe(NEWER_MESSAGE);
  });

  it('refuses a file over 2 GB from its size alone', async () => {
    const reading = readBackup(createFakeServices(), { byteCount: 2 * 1024 ** 3 + 1 }, noop);

    expect(await getRefusalMessage(reading)).toBe(
      'A backup can be at most 2 GB, and this one is larger.',
    );
  });

  it('refuses a file larger than the free space from its size alone', async () => {
    const services = createFakeServices();
    services.disk.getFreeByteCount.mockResolvedValue(10 * 1024 ** 2);

    const reading = readBackup(services, { byteCount: 25 * 1024 ** 2 }, noop);

    expect(await getRefusalMessage(reading)).toBe('This phone needs about 15 MB more free space.');
  });

  it('deletes the media that it had staged', async () => {
    const services = createFakeServices();

    await getRefusalMessage(readBackupText(services, FORMAT_1_BACKUP.slice(0, -'}\n'.length)));

    expect(services.mediaFiles.writeFile).toHaveBeenCalledTimes(2);
    expect(services.mediaFiles.files.size).toBe(0);
  });
});

describe('reading a valid file', () => {
  it('gives media new names', async () => {
    const { records } = await readText(FORMAT_1_BACKUP);

    expect(records.clients[0].photoUri).toMatch(/^media\/file-\d+\.jpg$/);
  });

  it('keeps a voice note shared between an event and its copy', async () => {
    const { records, stagedMediaUris } = await readText(FORMAT_1_BACKUP);

    const [, noteUri] = stagedMediaUris;
    expect(records.events.map((event) => event.voiceNoteUri)).toEqual([noteUri, noteUri, null]);
  });

  it('clears the device contact id', async () => {
    const { records } = await readText(FORMAT_1_BACKUP);

    expect(records.clients[0].deviceContactId).toBeNull();
  });

  it("takes the file's date as the date of the last backup", async () => {
    const { records } = await readText(FORMAT_1_BACKUP);

    expect(records.settings.lastBackupAt).toBe('2027-03-09T12:00:00.000Z');
  });

  it('detaches and counts the references to a missing client', async () => {
    const replacement = await readText(createEditedBackup((backup) => backup.clients.shift()));

    expect(replacement.records.events[0].clientIds).toEqual(['client-leo']);
    expect(replacement.detachedRecordCount).toBe(4);
  });

  it('detaches and counts the media that the file lacks', async () => {
    const replacement = await readText(createEditedBackup((backup) => backup.media.pop()));

    expect(replacement.records.events[0]).toMatchObject({ voiceNoteUri: null, voiceNoteSec: null });
    expect(replacement.missingMediaCount).toBe(1);
  });

  it('does not link to a file on the phone that the backup only names', async () => {
    const services = createFakeServices();
    services.mediaFiles.addFile('media/maya.jpg');
    const text = createEditedBackup((backup) => (backup.media = []));

    const { records } = await readBackupText(services, text);

    expect(records.clients[0].photoUri).toBeNull();
  });
});
