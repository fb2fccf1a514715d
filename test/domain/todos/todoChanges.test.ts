import uniqueId from 'lodash/uniqueId';

import { createTodoFixture } from '@/dev/data/recordFixtures';
import { applyChangeSet } from '@/domain/planner/changeSet';
import {
  addTodos,
  clearCompletedTodos,
  moveTodo,
  reorderTodos,
  sortTodos,
} from '@/domain/todos/todoChanges';
import { createTestPlanner } from '@/test/support/createTestPlanner';

const MILK = createTodoFixture({ id: 'a', text: 'Milk', order: 0 });
const EGGS = createTodoFixture({ id: 'b', text: 'Eggs', order: 1, done: true });
const TEA = createTodoFixture({ id: 'c', text: 'Tea', order: 2 });
const PLANNER_DATA = createTestPlanner({ todos: [TEA, MILK, EGGS] });
const { todos } = PLANNER_DATA;

function listTextsAfter(changeSet, plannerData = PLANNER_DATA) {
  return sortTodos(applyChangeSet(plannerData, changeSet).todos).map(({ text }) => text);
}

describe('addTodos', () => {
  const drafts = [
    { text: 'Rice', done: false },
    { text: 'Salt', done: false },
  ];

  it('inserts the drafts at the top, in their order', () => {
    expect(listTextsAfter(addTodos(todos, drafts, uniqueId))).toEqual([
      'Rice',
      'Salt',
      'Milk',
      'Eggs',
      'Tea',
    ]);
  });

  it('writes only the new to-dos', () => {
    expect(addTodos(todos, drafts, uniqueId).todos.put).toHaveLength(2);
  });
});

describe('moveTodo', () => {
  it('moves a to-do to the top', () => {
    expect(listTextsAfter(moveTodo(todos, TEA, 'top'))).toEqual(['Tea', 'Milk', 'Eggs']);
  });

  it('moves a to-do to the bottom', () => {
    expect(listTextsAfter(moveTodo(todos, MILK, 'bottom'))).toEqual(['Eggs', 'Tea', 'Milk']);
  });
});

describe('reorderTodos', () => {
  it('keeps the other to-dos after the leading ones', () => {
    expect(listTextsAfter(reorderTodos(todos, [EGGS, MILK]))).toEqual(['Eggs', 'Milk', 'Tea']);
  });

  it('writes only the to-dos that moved', () => {
    expect(reorderTodos(todos, [MILK, TEA, EGGS]).todos.put.map(({ text }) => text)).toEqual([
      'Tea',
      'Eggs',
    ]);
  });

  it('reorders imported to-dos that share an order', () => {
    const [milk, eggs, tea] = [MILK, EGGS, TEA].map((todo) => ({ ...todo, order: 0 }));
    const plannerData = createTestPlanner({ todos: [milk, eggs, tea] });

    expect(listTextsAfter(reorderTodos(plannerData.todos, [tea]), plannerData)).toEqual([
      'Tea',
      'Milk',
      'Eggs',
    ]);
  });
});

describe('clearCompletedTodos', () => {
  it('removes only the completed to-dos', () => {
    expect(listTextsAfter(clearCompletedTodos(todos))).toEqual(['Milk', 'Tea']);
  });
});
