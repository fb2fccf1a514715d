import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';

import { BackBar } from './BackBar';
import { RecordList, type RecordListProps } from './RecordList';
import { Screen } from './Screen';
import { ScreenTitle } from './ScreenTitle';

/** From this length on, the add button at the end of the list is off screen. */
const LONG_LIST_LENGTH = 6;

interface ListScreenProps<Item> extends Pick<RecordListProps<Item>, 'items' | 'renderItem'> {
  title: string;
  /** Such as "4 trackers · 1 overdue". */
  countLine: string;
  /** Shown under the title, such as a search field. */
  header?: ReactNode;
  emptyState: Omit<EmptyStateProps, 'action'>;
  addAction: { label: string; onPress: () => void };
}

export function ListScreen<Item extends { id: string }>({
  title,
  countLine,
  header,
  items,
  renderItem,
  emptyState,
  addAction,
}: ListScreenProps<Item>): ReactElement {
  return (
    <Screen>
      <BackBar
        action={
          items.length >= LONG_LIST_LENGTH && (
            <IconButton
              label={`Add to ${title}`}
              icon="add"
              variant="plain"
              onPress={addAction.onPress}
            />
          )
        }
      />
      <RecordList
        items={items}
        renderItem={renderItem}
        header={
          <View className="gap-3 pb-4">
            <ScreenTitle title={title} subtitle={countLine} />
            {header}
          </View>
        }
        footer={
          items.length === 0 ? (
            <EmptyState {...emptyState} action={{ ...addAction, icon: 'add' }} />
          ) : (
            <Button {...addAction} icon="add" variant="dashed" />
          )
        }
      />
    </Screen>
  );
}
