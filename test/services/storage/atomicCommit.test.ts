import range from 'lodash/range';

import {
  createEventFixture,
  createTemplateFixture,
  createTodoFixture,
} from '@/dev/data/recordFixtures';
import { createEmptyRecords } from '@/domain/planner/plannerData';
import { createPagedRepository } from '@/services/storage/repository.service';
import { createMemoryStorage } from '@/test/fakes/createMemoryStorage';

function createRecords(name) {
  return {
    ...createEmptyRecords(),
    templates: [createTemplateFixture({ id: 'template', name })],
    events: [createEventFixture({ id: 'event', title: name })],
  };
}

const OLD_RECORDS = createRecords('Old');
const NEW_RECORDS = createRecords('New');
const CHANGE_SET = {
  templates: { put: NEW_RECORDS.templates },
  events: { put: NEW_RECORDS.events },
};

// A commit's steps: 0 and 1 write the two pages, 2 writes the root, 3 and 4 remove the old pages.
const STEP_OUTCOMES = [
  [0, 'old', OLD_RECORDS],
  [1, 'old', OLD_RECORDS],
  [2, 'old', OLD_RECORDS],
  [3, 'new', NEW_RECORDS],
  [4, 'new', NEW_RECORDS],
];

async function openRepository(initialRecords, isFailingStep) {
  const storage = createMemoryStorage();
  const repository = createPagedRepository(storage);
  if (initialRecords) await repository.replaceRecords(initialRecords);
  await repository.loadRecords();
  let stepIndex = 0;
  storage.beforeMutation = (key) => {
    if (isFailingStep(stepIndex++)) throw new Error(`Injected failure at ${key}`);
  };
  return { storage, repository };
}

async function loadAfterRestart(storage) {
  const { records = createEmptyRecords() } = await createPagedRepository(
    createMemoryStorage(storage.values),
  ).loadRecords();
  return records;
}

describe.each([
  ['writeChanges', (repository) => repository.writeChanges(CHANGE_SET)],
  ['replaceRecords', (repository) => repository.replaceRecords(NEW_RECORDS)],
])('%s across two collections', (_methodName, commit) => {
  it.each(STEP_OUTCOMES)(
    'stopped at step %i leaves the %s state',
    async (stopIndex, _state, expectedRecords) => {
      const { storage, repository } = await openRepository(
        OLD_RECORDS,
        (stepIndex) => stepIndex >= stopIndex,
      );

      await commit(repository).catch(() => {});

      expect(await loadAfterRestart(storage)).toEqual(expectedRecords);
    },
  );

  it.each(STEP_OUTCOMES)(
    'failing at step %i reports the %s state',
    async (failureIndex, expectedState) => {
      const { repository } = await openRepository(
        OLD_RECORDS,
        (stepIndex) => stepIndex === failureIndex,
      );

      const reportedState = await commit(repository).then(
        () => 'new',
        () => 'old',
      );

      expect(reportedState).toBe(expectedState);
    },
  );

  it.each(STEP_OUTCOMES)(
    'failing at step %i bases the next commit on the %s state',
    async (failureIndex, _state, expectedRecords) => {
      const { storage, repository } = await openRepository(
        OLD_RECORDS,
        (stepIndex) => stepIndex === failureIndex,
      );
      const todo = createTodoFixture();
      await commit(repository).catch(() => {});

      await repository.writeChanges({ todos: { put: [todo] } });

      expect(await loadAfterRestart(storage)).toEqual({ ...expectedRecords, todos: [todo] });
    },
  );

  it.each(range(4))(
    'stopped at step %i of the first commit leaves an empty planner',
    async (stopIndex) => {
      const { storage, repository } = await openRepository(
        null,
        (stepIndex) => stepIndex >= stopIndex,
      );

      await commit(repository).catch(() => {});

      expect(await loadAfterRestart(storage)).toEqual(createEmptyRecords());
    },
  );
});
