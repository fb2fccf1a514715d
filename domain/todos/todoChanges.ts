import type { ChangeSet, RecordMap } from '@/types/planner.types';
import type { Todo } from '@/types/todo.types';
import { compareStrings } from '@/utils/text';

import type { TodoDraft } from './todoText';

/** Imported to-dos can share an `order`; the id keeps their sequence stable. */
export function sortTodos(todos: RecordMap<Todo>): Todo[] {
  return [...todos.values()].sort(
    (first, second) => first.order - second.order || compareStrings(first.id, second.id),
  );
}

function getFirstOrder(todos: RecordMap<Todo>): number {
  return todos.minBy((todo) => todo.order)?.order ?? 0;
}

function getLastOrder(todos: RecordMap<Todo>): number {
  return todos.maxBy((todo) => todo.order)?.order ?? 0;
}

/** Inserts `drafts` at the top, in their order, without rewriting the other to-dos. */
export function addTodos(
  todos: RecordMap<Todo>,
  drafts: readonly TodoDraft[],
  createId: () => string,
): ChangeSet {
  const firstOrder = getFirstOrder(todos) - drafts.length;
  const put = drafts.map((draft, index) => ({
    id: createId(),
    ...draft,
    order: firstOrder + index,
  }));
  return { todos: { put } };
}

export function moveTodo(todos: RecordMap<Todo>, todo: Todo, edge: 'top' | 'bottom'): ChangeSet {
  const order = edge === 'top' ? getFirstOrder(todos) - 1 : getLastOrder(todos) + 1;
  return { todos: { put: [{ ...todo, order }] } };
}

/** Puts `leadingTodos` first and the others after them. Writes only the to-dos whose `order` changes. */
export function reorderTodos(todos: RecordMap<Todo>, leadingTodos: readonly Todo[]): ChangeSet {
  const trailingTodos = sortTodos(todos.deleteAll(leadingTodos.map(({ id }) => id)));
  const firstOrder = getFirstOrder(todos);
  const put = [...leadingTodos, ...trailingTodos].flatMap((todo, index) => {
    const order = firstOrder + index;
    return todo.order === order ? [] : { ...todo, order };
  });
  return { todos: { put } };
}

export function clearCompletedTodos(todos: RecordMap<Todo>): ChangeSet {
  return { todos: { remove: [...todos.filter((todo) => todo.done).keys()] } };
}
