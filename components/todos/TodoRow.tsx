import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ActionItem } from '@/components/ui/ActionTile';
import { AppText } from '@/components/ui/AppText';
import { DragHandle } from '@/components/ui/SortableList';
import { SwipeCard } from '@/components/ui/SwipeCard';
import { Touchable } from '@/components/ui/Touchable';
import type { Todo } from '@/types/todo.types';

import { TodoCheckbox } from './TodoCheckbox';
import { useTodoActions } from './useTodoActions';

interface TodoRowProps {
  todo: Todo;
}

export function TodoRow({ todo }: TodoRowProps): ReactElement {
  const { id, text, done } = todo;
  const { toggleDone, moveToEdge, deleteTodo, editText } = useTodoActions(todo);
  const actions: ActionItem[] = [
    { label: 'To top', icon: 'vertical-align-top', onPress: () => moveToEdge('top') },
    { label: 'To bottom', icon: 'vertical-align-bottom', onPress: () => moveToEdge('bottom') },
    { label: 'Delete', icon: 'delete-outline', isDestructive: true, onPress: deleteTodo },
  ];

  return (
    <SwipeCard recordId={id} title={text} actions={actions}>
      {(triggerProps) => (
        <View className="flex-row items-center">
          <TodoCheckbox label={text} isChecked={done} onPress={toggleDone} />
          <Touchable
            {...triggerProps}
            label={`Edit ${text}`}
            onPress={editText}
            className="flex-1 justify-center self-stretch py-3"
          >
            <AppText
              variant="label"
              tone={done ? 'foregroundMuted' : 'foreground'}
              style={{ textDecorationLine: done ? 'line-through' : 'none' }}
            >
              {text}
            </AppText>
          </Touchable>
          <DragHandle itemLabel={text} />
        </View>
      )}
    </SwipeCard>
  );
}
