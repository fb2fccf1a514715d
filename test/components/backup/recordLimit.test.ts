import times from 'lodash/times';

import { createTodoFixture } from '@/dev/data/recordFixtures';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import {
  exportBackupText,
  FORMAT_1_BACKUP,
  getRefusalMessage,
  readBackupText,
} from '@/test/support/backup';

jest.mock('@/constants/limits', () => ({
  ...jest.requireActual('@/constants/limits'),
  MAX_BACKUP_RECORD_COUNT: 10,
}));

const LIMIT_MESSAGE = 'A backup can hold at most 10 items, and this one has more.';

function exportTodos(todoCount) {
  return exportBackupText(createFakeServices(), {
    todos: times(todoCount, () => createTodoFixture()),
  });
}

it('exports and imports exactly the maximum number of records', async () => {
  const { records } = await readBackupText(createFakeServices(), await exportTodos(10));

  expect(records.todos).toHaveLength(10);
});

it('refuses to export more records', async () => {
  expect(await getRefusalMessage(exportTodos(11))).toBe(LIMIT_MESSAGE);
});

it('refuses to import more records', async () => {
  const reading = readBackupText(createFakeServices(), FORMAT_1_BACKUP);

  expect(await getRefusalMessage(reading)).toBe(LIMIT_MESSAGE);
});
