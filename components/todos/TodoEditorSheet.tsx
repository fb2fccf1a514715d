import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { findTodoTextError, normalizeTodoText } from '@/domain/todos/todoText';
import { useSheet } from '@/hooks/useSheet';

interface TodoEditorSheetProps {
  initialText: string;
  onChangeText: (text: string) => void;
  /** Receives valid text. The sheet closes on true; on false it stays open with its text. */
  onSave: (text: string) => Promise<boolean>;
  onDelete: () => void;
}

export function TodoEditorSheet({
  initialText,
  onChangeText,
  onSave,
  onDelete,
}: TodoEditorSheetProps): ReactElement {
  const { closeSheet } = useSheet();
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleChangeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(undefined);
    onChangeText(nextText);
  }

  async function handleSave(): Promise<void> {
    const normalizedText = normalizeTodoText(text);
    const textError = findTodoTextError(normalizedText);
    setErrorMessage(textError);
    if (!textError && (await onSave(normalizedText))) closeSheet();
  }

  return (
    <Sheet title="Edit to-do">
      <TextField
        label="To-do text"
        isLabelHidden
        autoFocus
        multiline
        isCompact
        submitBehavior="submit"
        returnKeyType="done"
        value={text}
        errorMessage={errorMessage}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSave}
      />
      <View className="flex-row gap-2">
        <Button
          label="Delete"
          variant="danger"
          className="flex-1"
          onPress={() => closeSheet(onDelete)}
        />
        <Button label="Save" className="flex-1" onPress={handleSave} />
      </View>
    </Sheet>
  );
}
