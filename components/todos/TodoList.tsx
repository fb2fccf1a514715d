import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { type AnimatedRef } from 'react-native-reanimated';

import { SortableList } from '@/components/ui/SortableList';
import { FLOATING_BAR_INSET, SCREEN_PADDING } from '@/constants/layout';
import { reorderTodos } from '@/domain/todos/todoChanges';
import { usePlannerActions } from '@/hooks/usePlanner';
import type { Todo } from '@/types/todo.types';

import { TodoRow } from './TodoRow';

const ROW_GAP = 8;
/** The height of a one-line row, with its gap. */
const MIN_ROW_PITCH = 54 + ROW_GAP;
const BATCH_ROW_COUNT = 5;

interface TodoListProps {
  todos: Todo[];
  emptyState: ReactNode;
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
}

/** `SortableList` cannot recycle rows: one screen of them mounts first, the rest ahead of the scroll. */
export function TodoList({ todos, emptyState, scrollViewRef }: TodoListProps): ReactElement {
  const { commitChanges, getPlannerData } = usePlannerActions();
  const { height: windowHeight } = useWindowDimensions();
  const [batchCount, setBatchCount] = useState(0);
  const mountedRowCount = Math.ceil(windowHeight / MIN_ROW_PITCH) + batchCount * BATCH_ROW_COUNT;

  useScrollToTop(scrollViewRef);

  function handleScroll(scrollOffset: number): void {
    const scrolledBatchCount = Math.ceil(scrollOffset / (MIN_ROW_PITCH * BATCH_ROW_COUNT));
    // The count never decreases: that would unmount a row while it is dragged upwards.
    if (scrolledBatchCount >= batchCount) setBatchCount(scrolledBatchCount + 1);
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      testID="todo-scroll"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y)}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: FLOATING_BAR_INSET,
      }}
    >
      {todos.length === 0 ? (
        emptyState
      ) : (
        <SortableList
          items={todos.slice(0, mountedRowCount)}
          renderItem={(todo) => <TodoRow todo={todo} />}
          onReorder={(leadingTodos) =>
            commitChanges(reorderTodos(getPlannerData().todos, leadingTodos), 'To-do moved')
          }
          rowGap={ROW_GAP}
          scrollableRef={scrollViewRef}
        />
      )}
    </Animated.ScrollView>
  );
}
