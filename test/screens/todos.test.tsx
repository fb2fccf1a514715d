import { act, fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { createTodoFixture } from '@/dev/data/recordFixtures';
import {
  longPressButton,
  openTab,
  pressButton,
  pressCheckbox,
  typeText,
} from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { listTodoTexts, scrollToOffset, submitField } from '@/test/support/todos';

const LONG_TEXT = 'x'.repeat(201);

async function openTodos(texts = ['Milk', 'Eggs']) {
  const todos = texts.map((text, order) => createTodoFixture({ text, order }));
  const { repository } = await renderApp({ records: { todos } });
  await openTab('To-do');
  return repository;
}

async function addTodo(text) {
  await typeText('New to-do', text);
  await submitField(screen.getByLabelText('New to-do'));
}

describe('adding', () => {
  it('prompts for the first to-do', async () => {
    await openTodos([]);

    expect(screen.getByText('Add your first to-do')).toBeOnTheScreen();
  });

  it('puts the new to-do at the top', async () => {
    await openTodos();

    await addTodo('Tea');

    expect(listTodoTexts()).toEqual(['Tea', 'Milk', 'Eggs']);
  });

  it('adds nothing on a second Return', async () => {
    await openTodos([]);
    await addTodo('Tea');

    await submitField(screen.getByLabelText('New to-do'));

    expect(listTodoTexts()).toEqual(['Tea']);
  });

  it('adds one to-do per pasted line', async () => {
    await openTodos();

    await typeText('New to-do', '- Tea\n- Rice');

    expect(listTodoTexts()).toEqual(['Tea', 'Rice', 'Milk', 'Eggs']);
  });

  it('names the limit for a text that is too long', async () => {
    await openTodos([]);

    await addTodo(LONG_TEXT);

    expect(screen.getByText('Use at most 200 characters')).toBeOnTheScreen();
  });

  it('keeps the whole paste in the field when a line is too long', async () => {
    await openTodos([]);

    await typeText('New to-do', `Tea\n${LONG_TEXT}`);

    expect(screen.getByLabelText('New to-do')).toHaveProp('value', `Tea\n${LONG_TEXT}`);
  });

  it('returns the text to the field when the write fails', async () => {
    const repository = await openTodos([]);
    repository.failWrites = true;

    await addTodo('Tea');

    expect(screen.getByLabelText('New to-do')).toHaveDisplayValue('Tea');
  });
});

describe('editing', () => {
  async function editMilk(text) {
    const repository = await openTodos();
    await pressButton('Edit Milk');
    await typeText('To-do text', text);
    return repository;
  }

  it('saves the new text', async () => {
    await editMilk('Oat milk');

    await pressButton('Save');

    expect(listTodoTexts()).toEqual(['Oat milk', 'Eggs']);
  });

  it('rejects blank text', async () => {
    await editMilk(' ');

    await pressButton('Save');

    expect(screen.getByText('Enter a to-do')).toBeOnTheScreen();
  });

  it('keeps the text when the write fails', async () => {
    const repository = await editMilk('Oat milk');
    repository.failWrites = true;

    await pressButton('Save');

    expect(screen.getByLabelText('To-do text')).toHaveDisplayValue('Oat milk');
  });

  it('restores the text of a dismissed sheet on Keep editing', async () => {
    await editMilk('Oat milk');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('To-do text')).toHaveDisplayValue('Oat milk');
  });

  it('keeps the old text on Discard', async () => {
    await editMilk('Oat milk');

    await pressButton('Close');
    await pressButton('Discard');

    expect(listTodoTexts()).toEqual(['Milk', 'Eggs']);
  });

  it('deletes the to-do without asking about its changes', async () => {
    await editMilk('Oat milk');

    await pressButton('Delete');

    expect(listTodoTexts()).toEqual(['Eggs']);
  });
});

describe('completing', () => {
  it('checks a to-do', async () => {
    await openTodos();

    await pressCheckbox('Milk');

    expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeChecked();
  });

  it('removes the checked to-dos on Clear completed', async () => {
    await openTodos();
    await pressCheckbox('Milk');

    await pressButton('Clear completed');

    expect(listTodoTexts()).toEqual(['Eggs']);
  });

  it('restores cleared to-dos at their positions on Undo', async () => {
    await openTodos();
    await pressCheckbox('Milk');
    await pressButton('Clear completed');

    await pressButton('Undo');

    expect(listTodoTexts()).toEqual(['Milk', 'Eggs']);
  });
});

describe('reordering', () => {
  async function fireHandleAction(text, actionName) {
    const handle = screen.getByLabelText(`Reorder ${text}`);
    await act(async () =>
      fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } }),
    );
  }

  it.each([
    ['moveUp', ['Eggs', 'Milk', 'Tea']],
    ['moveDown', ['Milk', 'Tea', 'Eggs']],
  ])('follows the accessibility action %s', async (actionName, expectedTexts) => {
    await openTodos(['Milk', 'Eggs', 'Tea']);

    await fireHandleAction('Eggs', actionName);

    expect(listTodoTexts()).toEqual(expectedTexts);
  });

  it('writes nothing when the first to-do is moved up', async () => {
    const repository = await openTodos();

    await fireHandleAction('Milk', 'moveUp');

    expect(repository.writeCount).toBe(0);
  });

  it('offers To top on a long press', async () => {
    await openTodos(['Milk', 'Eggs', 'Tea']);

    await longPressButton('Edit Tea');
    await pressButton('To top');

    expect(listTodoTexts()).toEqual(['Tea', 'Milk', 'Eggs']);
  });
});

describe('a list of 500 to-dos', () => {
  beforeEach(() => openTodos(times(500, (index) => `Task ${index + 1}`)));

  it('mounts only one screen of rows', () => {
    expect(listTodoTexts()).toHaveLength(22);
  });

  it('mounts more rows ahead of the scroll', async () => {
    await scrollToOffset(screen.getByTestId('todo-scroll'), 300);

    expect(listTodoTexts()).toHaveLength(32);
  });
});
