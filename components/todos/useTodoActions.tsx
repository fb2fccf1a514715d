import { Keyboard } from 'react-native';

import { DISCARD_CONFIRMATION } from '@/components/layout/useEditorExit';
import { useDialogs } from '@/components/sheets/useDialogs';
import { moveTodo } from '@/domain/todos/todoChanges';
import { normalizeTodoText } from '@/domain/todos/todoText';
import { useServices } from '@/hooks/useAppContext';
import { usePlannerActions } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import type { Todo } from '@/types/todo.types';

import { TodoEditorSheet } from './TodoEditorSheet';

interface TodoActions {
  toggleDone: () => void;
  moveToEdge: (edge: 'top' | 'bottom') => void;
  deleteTodo: () => void;
  editText: () => Promise<void>;
}

export function useTodoActions(todo: Todo): TodoActions {
  const { playHaptic } = useServices();
  const { commitChanges, getPlannerData } = usePlannerActions();
  const { confirmAction } = useDialogs();
  const { openSheet } = useSheet();

  function toggleDone(): void {
    commitChanges({ todos: { put: [{ ...todo, done: !todo.done }] } });
    playHaptic('selection');
  }

  function moveToEdge(edge: 'top' | 'bottom'): void {
    commitChanges(moveTodo(getPlannerData().todos, todo, edge), `To-do moved to the ${edge}`);
    playHaptic('selection');
  }

  function deleteTodo(): void {
    commitChanges({ todos: { remove: [todo.id] } }, 'To-do deleted');
  }

  async function saveText(text: string): Promise<boolean> {
    return (
      text === todo.text || commitChanges({ todos: { put: [{ ...todo, text }] } }, 'To-do saved')
    );
  }

  /** False once the to-do is deleted. */
  function isUnsaved(draftText: string): boolean {
    const storedTodo = getPlannerData().todos.get(todo.id);
    return !!storedTodo && normalizeTodoText(storedTodo.text) !== normalizeTodoText(draftText);
  }

  /** Resolves to the text of the field when the sheet closes. */
  function openEditor(initialText: string): Promise<string> {
    return new Promise((resolve) => {
      let draftText = initialText;
      openSheet(
        <TodoEditorSheet
          initialText={initialText}
          onChangeText={(text) => (draftText = text)}
          onSave={saveText}
          onDelete={deleteTodo}
        />,
        () => {
          Keyboard.dismiss();
          resolve(draftText);
        },
      );
    });
  }

  /** A sheet cannot prevent its dismissal, so the editor reopens until the text is saved or discarded. */
  async function editText(): Promise<void> {
    let draftText = await openEditor(todo.text);
    while (isUnsaved(draftText) && !(await confirmAction(DISCARD_CONFIRMATION))) {
      draftText = await openEditor(draftText);
    }
  }

  return { toggleDone, moveToEdge, deleteTodo, editText };
}
