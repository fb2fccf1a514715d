import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { useSheetPadding } from './useSheetPadding';

/** Keeps the sheet from collapsing while a search narrows the list. */
const MIN_CONTENT_HEIGHT = 360;

interface ListSheetProps<Item> extends SheetHeaderProps {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Stays under the title while the list scrolls, such as a search field. */
  header?: ReactNode;
  footer?: ReactElement | null;
}

/** A `Sheet` whose content is a virtualized list. */
export function ListSheet<Item extends { id: string }>({
  items,
  renderItem,
  header,
  footer,
  ...headerProps
}: ListSheetProps<Item>): ReactElement {
  const padding = useSheetPadding();
  return (
    <BottomSheetFlatList
      data={items}
      renderItem={({ item }: { item: Item }) => renderItem(item)}
      keyboardShouldPersistTaps="handled"
      stickyHeaderIndices={[0]}
      windowSize={5}
      removeClippedSubviews={false}
      contentContainerStyle={{ ...padding, minHeight: MIN_CONTENT_HEIGHT, gap: 8 }}
      ListHeaderComponent={
        <View className="gap-3 bg-background pb-1">
          <SheetHeader {...headerProps} />
          {header}
        </View>
      }
      ListFooterComponent={footer}
    />
  );
}
