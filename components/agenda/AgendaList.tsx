import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { FLOATING_BAR_INSET, SCREEN_PADDING } from '@/constants/layout';
import type { AgendaItem } from '@/domain/agenda/agendaItems';

import { AgendaEventRow } from './AgendaEventRow';
import { AgendaMarkerRow } from './AgendaMarkerRow';
import { DayHeading } from './DayHeading';

interface AgendaListProps {
  items: readonly AgendaItem[];
  /** The list scrolls to its top when this value changes. */
  resetKey: string;
  header?: ReactElement;
  /** Shown after the last page. */
  footer: ReactElement;
  hasNextPage: boolean;
  onLoadNextPage: () => void;
}

function renderItem({ item }: ListRenderItemInfo<AgendaItem>): ReactElement {
  if (item.type === 'heading') return <DayHeading date={item.date} className="pt-2.5 pb-2" />;
  return (
    <View className="pb-2">
      {item.type === 'event' ? (
        <AgendaEventRow event={item.event} date={item.date} />
      ) : (
        <AgendaMarkerRow marker={item.marker} date={item.date} />
      )}
    </View>
  );
}

/** A virtualized list of day headings and their rows. */
export function AgendaList({
  items,
  resetKey,
  header,
  footer,
  hasNextPage,
  onLoadNextPage,
}: AgendaListProps): ReactElement {
  const listRef = useRef<FlashListRef<AgendaItem>>(null);
  // A hidden list can measure zero points high, and then reports its end after every page.
  const isFocused = useIsFocused();

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [resetKey]);

  return (
    <FlashList
      ref={listRef}
      testID="agenda-list"
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={hasNextPage ? null : footer}
      onEndReached={hasNextPage && isFocused ? onLoadNextPage : null}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: FLOATING_BAR_INSET,
      }}
    />
  );
}
