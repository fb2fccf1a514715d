import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BAR_INSET, SCREEN_PADDING, TAB_BAR_HEIGHT } from '@/constants/layout';

export interface RecordListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
}

/** A virtualized list of cards whose last item scrolls clear of the toast. */
export function RecordList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  footer,
}: RecordListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View className="pb-2">{renderItem(item)}</View>}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: insets.bottom + TAB_BAR_HEIGHT + FLOATING_BAR_INSET,
      }}
    />
  );
}
