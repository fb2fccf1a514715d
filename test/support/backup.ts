import { readFileSync } from 'node:fs';
import path from 'node:path';

import noop from 'lodash/noop';

import { readBackup } from '@/components/backup/operations/readReplacement';
import { applyReplacement } from '@/components/backup/operations/replaceData';
import { writeBackup } from '@/components/backup/operations/writeBackup';
import { serializeSnapshot } from '@/domain/backup/backupFormat';
import { describeBackupProblem } from '@/domain/backup/backupText';
import { createSnapshot, getSnapshotFileName } from '@/domain/backup/snapshots';
import { createEmptyRecords } from '@/domain/planner/plannerData';
import { createStores } from '@/stores/createStores';
import { createSelectedFileFake } from '@/test/fakes/createFileFakes';

export const FORMAT_1_BACKUP = readFileSync(
  path.join(__dirname, '../fixtures/format1/backup.json'),
  'utf8',
);

/** Returns the text of the format 1 backup after `editBackup` has modified its JSON value. */
export function createEditedBackup(editBackup) {
  const backup = JSON.parse(FORMAT_1_BACKUP);
  editBackup(backup);
  return JSON.stringify(backup);
}

/** Returns the actions of a planner store that has loaded from `services`. */
export async function loadPlannerActions(services) {
  const { actions } = createStores(services).plannerStore.getState();
  await actions.loadPlanner();
  return actions;
}

export async function exportBackupText(
  services,
  records,
  { includeMedia = true, reportProgress = noop } = {},
) {
  const allRecords = { ...createEmptyRecords(), ...records };
  const { file } = await writeBackup(services, allRecords, { includeMedia }, reportProgress);
  return file.text;
}

export function readBackupText(services, text, reportProgress = noop) {
  return readBackup(services, createSelectedFileFake('backup.json', text), reportProgress);
}

export async function importBackupText(services, actions, text) {
  await applyReplacement(services, actions, await readBackupText(services, text));
}

/** Resolves to the message that the user sees when `operation` rejects with a `BackupError`. */
export function getRefusalMessage(operation) {
  return operation.then(
    () => null,
    (error) => describeBackupProblem(error.problem),
  );
}

/** Stores a snapshot of any subset of the collections, and returns its file name. */
export function addSnapshot(services, kind, localDateTime, records) {
  const allRecords = { ...createEmptyRecords(), ...records };
  const createdAt = new Date(localDateTime);
  const fileName = getSnapshotFileName(createSnapshot(kind, allRecords, createdAt));
  services.snapshotFiles.textByName.set(fileName, serializeSnapshot(allRecords, createdAt));
  return fileName;
}
