import { type ReactElement, useRef } from 'react';
import { type TextInput, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { NewTodoField } from '@/components/todos/NewTodoField';
import { TodoList } from '@/components/todos/TodoList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { MENU_SECTIONS } from '@/constants/menuSections';
import { clearCompletedTodos, sortTodos } from '@/domain/todos/todoChanges';
import { usePlannerActions, usePlannerData } from '@/hooks/usePlanner';
import { formatCount } from '@/utils/text';

export function TodosScreen(): ReactElement {
  const todos = usePlannerData((plannerData) => plannerData.todos);
  const { commitChanges } = usePlannerActions();
  const fieldRef = useRef<TextInput>(null);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const doneCount = todos.count((todo) => todo.done);
  const { label, icon, color } = MENU_SECTIONS.todos;

  return (
    <Screen>
      <TabHeader
        overline={todos.isEmpty() ? 'All clear' : `${doneCount} of ${todos.size} done`}
        title={label}
      />
      <View className="gap-1 px-4 py-1">
        <NewTodoField ref={fieldRef} onAdd={() => scrollViewRef.current?.scrollTo({ y: 0 })} />
        {!todos.isEmpty() && (
          <View className="flex-row items-center">
            <View className="flex-1">
              <ProgressBar label="To-dos done" fraction={doneCount / todos.size} color={color} />
            </View>
            <Button
              label="Clear completed"
              variant="plain"
              size="pill"
              disabled={doneCount === 0}
              className="-mr-3"
              onPress={() =>
                commitChanges(
                  clearCompletedTodos(todos),
                  `${formatCount(doneCount, 'to-do')} cleared`,
                )
              }
            />
          </View>
        )}
      </View>
      <TodoList
        scrollViewRef={scrollViewRef}
        todos={sortTodos(todos)}
        emptyState={
          <EmptyState
            icon={icon}
            color={color}
            title="Add your first to-do"
            message="Type it above, or paste a list to add every line."
            action={{
              label: 'Write a to-do',
              icon: 'edit',
              onPress: () => fieldRef.current?.focus(),
            }}
          />
        }
      />
    </Screen>
  );
}
