import { createEventFixture, createTodoFixture } from '@/dev/data/recordFixtures';
import { createStores } from '@/stores/createStores';
import { createFakeServices } from '@/test/fakes/createFakeServices';

async function loadStores() {
  const services = createFakeServices();
  const { plannerStore, toastStore } = createStores(services);
  const { actions } = plannerStore.getState();
  await actions.loadPlanner();
  return {
    repository: services.repository,
    commitChanges: actions.commitChanges,
    addTodo: (text, undoMessage?) =>
      actions.commitChanges({ todos: { put: [createTodoFixture({ text })] } }, undoMessage),
    listTodoTexts: () => [...actions.getPlannerData().todos.values()].map((todo) => todo.text),
    listStoredTexts: () => services.repository.records.todos.map((todo) => todo.text),
    getToast: () => toastStore.getState().toast,
  };
}

it('applies a commit in memory before the write has finished', async () => {
  const { addTodo, listTodoTexts } = await loadStores();

  addTodo('First');

  expect(listTodoTexts()).toEqual(['First']);
});

it('starts a write only after the previous one has finished', async () => {
  const { addTodo, repository } = await loadStores();
  const writeChanges = jest
    .spyOn(repository, 'writeChanges')
    .mockReturnValueOnce(new Promise(() => {}));

  addTodo('First');
  addTodo('Second');
  await new Promise(setImmediate);

  expect(writeChanges).toHaveBeenCalledTimes(1);
});

it('reverts exactly the last commit on undo', async () => {
  const { addTodo, getToast, listStoredTexts } = await loadStores();
  await addTodo('First', 'First added');
  await addTodo('Second', 'Second added');

  await getToast().onUndo();

  expect(listStoredTexts()).toEqual(['First']);
});

it('drops the undo at the next commit', async () => {
  const { addTodo, getToast } = await loadStores();
  await addTodo('First', 'First added');

  await addTodo('Second');

  expect(getToast()).toBeNull();
});

it('writes no invalid record', async () => {
  const { addTodo, repository } = await loadStores();

  await addTodo('');

  expect(repository.writeCount).toBe(0);
});

it('stores no reference to a missing record', async () => {
  const { commitChanges, repository } = await loadStores();

  await commitChanges({ events: { put: [createEventFixture({ locationId: 'missing' })] } });

  expect(repository.records.events).toMatchObject([{ locationId: null }]);
});

describe('after a failed write', () => {
  let stores;
  let results;

  beforeEach(async () => {
    stores = await loadStores();
    await stores.addTodo('Stored');
    jest.spyOn(stores.repository, 'writeChanges').mockRejectedValueOnce(new Error('Disk full'));
    results = await Promise.all([
      stores.addTodo('Failed'),
      stores.addTodo('Queued', 'Queued added'),
    ]);
  });

  it('resets memory to the stored data', () => {
    expect(stores.listTodoTexts()).toEqual(['Stored']);
  });

  it('drops the queued writes', () => {
    expect(stores.listStoredTexts()).toEqual(['Stored']);
  });

  it('resolves the failed and the queued commit to false', () => {
    expect(results).toEqual([false, false]);
  });

  it('replaces the undo toast with the error', () => {
    expect(stores.getToast()).toEqual({ message: "Couldn't save", tone: 'error' });
  });

  it('stores the next commit', async () => {
    await stores.addTodo('Next');

    expect(stores.listStoredTexts()).toEqual(['Stored', 'Next']);
  });
});
