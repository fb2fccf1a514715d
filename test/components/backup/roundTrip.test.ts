import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import fc from 'fast-check';
import noop from 'lodash/noop';

import { readBackup } from '@/components/backup/operations/readReplacement';
import { applyReplacement } from '@/components/backup/operations/replaceData';
import { writeBackup } from '@/components/backup/operations/writeBackup';
import {
  createClientFixture,
  createEventFixture,
  createLocationFixture,
} from '@/dev/data/recordFixtures';
import { mapCollections } from '@/domain/planner/plannerData';
import { createFileServices } from '@/services/files/createFileServices';
import { mediaFiles } from '@/services/media/mediaFiles.service';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { FORMAT_1_BACKUP, loadPlannerActions } from '@/test/support/backup';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const BASE_RECORDS = JSON.parse(FORMAT_1_BACKUP);

/** Any UTF-16 code units, with control characters and lone surrogates. */
const textArbitrary = fc
  .string({
    unit: fc.oneof(
      fc.constantFrom('"', '\\', '\n', '\0', '\u2028', '\ufeff', '\ud83d', '📐', ']', '}', 'a'),
      fc.nat(0xffff).map((codeUnit) => String.fromCharCode(codeUnit)),
    ),
    maxLength: 30,
  })
  .map((text) => text.trim())
  .filter((text) => text !== '');

const bytesArbitrary = fc.option(fc.uint8Array({ maxLength: 300, size: 'max' }));

// In these records, `photoUri` and `voiceNoteUri` hold the file's bytes in place of its name.
const recordsArbitrary = fc.record({
  events: fc.array(
    fc
      .record({
        title: textArbitrary,
        comment: fc.option(textArbitrary),
        durationMin: fc.integer({ min: 5, max: 527_040 }),
        start: fc
          .date({ min: new Date('1900-01-01'), max: new Date('2199-12-31'), noInvalidDate: true })
          .map((date) => date.toISOString().slice(0, 16)),
        clientIds: fc.subarray(['client-maya', 'client-leo']),
        voiceNoteUri: bytesArbitrary,
      })
      .map(createEventFixture),
  ),
  clients: fc
    .array(fc.record({ name: textArbitrary, photoUri: bytesArbitrary }).map(createClientFixture))
    .map((clients) => [
      ...clients,
      ...BASE_RECORDS.clients.map((client) => ({
        ...client,
        photoUri: null,
        deviceContactId: null,
      })),
    ]),
  locations: fc
    .array(
      fc
        .record({
          lat: fc.double({ min: 0, max: 90, noNaN: true }),
          lng: fc.double({ min: -180, max: -Number.MIN_VALUE, noNaN: true }),
        })
        .map(createLocationFixture),
    )
    .map((locations) => [...locations, ...BASE_RECORDS.locations]),
});

async function mapMediaFields(records, mapValue) {
  const mapField = (collection, field, extension) =>
    Promise.all(
      collection.map(async (record) => ({
        ...record,
        [field]: record[field] && (await mapValue(record[field], extension)),
      })),
    );
  return {
    ...records,
    clients: await mapField(records.clients, 'photoUri', 'jpg'),
    events: await mapField(records.events, 'voiceNoteUri', 'm4a'),
  };
}

/** Returns services with the real file adapters, on an empty document directory. */
function installApp(containerName) {
  const documentDirectory = new Directory(`file:///${containerName}/Documents`);
  if (documentDirectory.exists) documentDirectory.delete();
  documentDirectory.create({ intermediates: true });
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(documentDirectory);
  return { ...createFakeServices(), ...createFileServices(), mediaFiles };
}

async function exportFromFirstPhone(recordsWithBytes) {
  const services = installApp('first');
  const records = await mapMediaFields(recordsWithBytes, mediaFiles.writeFile);
  const { file } = await writeBackup(services, records, { includeMedia: true }, noop);
  await file.shareFile();
  return jest.mocked(shareAsync).mock.lastCall[0];
}

async function importOnSecondPhone(uri) {
  const services = installApp('second');
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ name: 'backup.json', uri }] });
  const replacement = await readBackup(services, await services.filePicker.pickFile(), noop);
  await applyReplacement(services, await loadPlannerActions(services), replacement);
  return mapMediaFields(services.repository.records, mediaFiles.readFile);
}

it('returns the same records and media bytes under another document directory', async () => {
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, async (randomCollections) => {
      const { settings } = BASE_RECORDS;
      const collections = { ...mapCollections((name) => BASE_RECORDS[name]), ...randomCollections };

      const uri = await exportFromFirstPhone({ ...collections, settings });

      expect(await importOnSecondPhone(uri)).toEqual({
        ...collections,
        settings: { ...settings, lastBackupAt: expect.any(String) },
      });
    }),
    { seed: 20270310, numRuns: 100 },
  );
});
