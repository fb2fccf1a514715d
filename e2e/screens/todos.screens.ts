import { defineScreen } from '@/e2e/support/defineScreen';
import { fillField, openTab, tapButton } from '@/e2e/support/preview';

const openTodos = (page) => openTab(page, 'To-do');

async function addTodo(page, text) {
  await openTodos(page);
  await fillField(page, 'New to-do', text);
  await tapButton(page, 'Add to-do');
}

defineScreen('todos-empty', '', openTodos);
defineScreen('todos-sample', 'data=sample', openTodos);
defineScreen('todos-crowded', 'data=crowded', openTodos);
defineScreen('todos-invalid', 'data=sample', (page) =>
  addTodo(page, 'Sort the shelf. '.repeat(14)),
);
defineScreen('todos-failed', 'data=sample&failWrites=1', (page) => addTodo(page, 'Buy milk'));

defineScreen('todo-editor', 'data=sample', async (page) => {
  await openTodos(page);
  await tapButton(page, 'Edit Book the piano tuner');
});
