import { type ReactElement, type Ref, useState } from 'react';
import type { TextInput } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { addTodos } from '@/domain/todos/todoChanges';
import { countLines, parseTodoInput } from '@/domain/todos/todoText';
import { useServices } from '@/hooks/useAppContext';
import { usePlannerActions } from '@/hooks/usePlanner';
import { formatCount } from '@/utils/text';

interface NewTodoFieldProps {
  ref: Ref<TextInput>;
  onAdd: () => void;
}

/** Adds a to-do on Return and keeps the focus. A pasted list becomes one to-do per line. */
export function NewTodoField({ ref, onAdd }: NewTodoFieldProps): ReactElement {
  const { createId, playHaptic } = useServices();
  const { commitChanges, getPlannerData } = usePlannerActions();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function submitInput(input: string): Promise<void> {
    const result = parseTodoInput(input);
    if ('errorMessage' in result) {
      setErrorMessage(result.errorMessage);
      playHaptic('warning');
      return;
    }
    const { drafts } = result;
    setText('');
    if (drafts.length === 0) return;
    playHaptic('success');
    onAdd();
    const isStored = await commitChanges(
      addTodos(getPlannerData().todos, drafts, createId),
      drafts.length === 1 ? 'To-do added' : `${formatCount(drafts.length, 'to-do')} added`,
    );
    // The user can have started the next to-do during the write.
    if (!isStored) setText((nextText) => `${input.trim()}\n${nextText}`.trim());
  }

  function handleChangeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(null);
    const hasPastedLines = countLines(nextText) > countLines(text);
    if (hasPastedLines) submitInput(nextText);
  }

  return (
    <TextField
      ref={ref}
      label="New to-do"
      isLabelHidden
      placeholder="Add a to-do"
      icon="add"
      // A single-line input drops the line breaks of pasted text.
      multiline
      isCompact
      submitBehavior="submit"
      returnKeyType="done"
      value={text}
      errorMessage={errorMessage}
      onChangeText={handleChangeText}
      onSubmitEditing={() => submitInput(text)}
      trailing={
        text.trim() !== '' && (
          <IconButton
            label="Add to-do"
            icon="arrow-upward"
            variant="primary"
            className="mr-0.5"
            onPress={() => submitInput(text)}
          />
        )
      }
    />
  );
}
