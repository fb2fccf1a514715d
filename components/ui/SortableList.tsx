import { createContext, type ReactElement, useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Sortable, { type SortableGridProps, useItemContext } from 'react-native-sortables';

import { useServices } from '@/hooks/useAppContext';

import { Icon } from './Icon';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

const MoveItemContext = createContext<((itemId: string, offset: -1 | 1) => void) | null>(null);

interface SortableListProps<Item> extends Pick<
  SortableGridProps<Item>,
  'rowGap' | 'scrollableRef'
> {
  items: Item[];
  /** Returns an opaque row that contains a `DragHandle`. */
  renderItem: (item: Item) => ReactElement;
  /** Receives all of `items`, and only when their order has changed. */
  onReorder: (reorderedItems: Item[]) => void;
}

/** A column of rows that are reordered by their handles. It mounts every item. */
export function SortableList<Item extends { id: string }>({
  items,
  renderItem,
  onReorder,
  ...gridProps
}: SortableListProps<Item>): ReactElement {
  const { playHaptic } = useServices();
  // Read through a ref, so that a change to one item does not re-render every `DragHandle`.
  const latestPropsRef = useRef({ items, onReorder });

  useEffect(() => {
    latestPropsRef.current = { items, onReorder };
  }, [items, onReorder]);

  function moveItem(itemId: string, offset: -1 | 1): void {
    const reorderedItems = [...latestPropsRef.current.items];
    const itemCount = reorderedItems.length;
    const fromIndex = reorderedItems.findIndex((item) => item.id === itemId);
    const toIndex = fromIndex + offset;
    if (toIndex < 0 || toIndex >= itemCount) {
      AccessibilityInfo.announceForAccessibility(offset < 0 ? 'Already first' : 'Already last');
      return;
    }
    const movedItems = reorderedItems.splice(fromIndex, 1);
    reorderedItems.splice(toIndex, 0, ...movedItems);
    latestPropsRef.current.onReorder(reorderedItems);
    playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(`Position ${toIndex + 1} of ${itemCount}`);
  }

  return (
    <MoveItemContext value={moveItem}>
      <Sortable.Grid
        {...gridProps}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderItem(item)}
        customHandle
        overDrag="vertical"
        dragActivationDelay={0}
        activationAnimationDuration={150}
        dropAnimationDuration={200}
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        onDragStart={() => playHaptic('impact')}
        onOrderChange={() => playHaptic('selection')}
        onDragEnd={({ data, fromIndex, toIndex }) => {
          if (fromIndex !== toIndex) onReorder(data);
        }}
      />
    </MoveItemContext>
  );
}

interface DragHandleProps {
  /** The name of the row, for screen readers. */
  itemLabel: string;
}

export function DragHandle({ itemLabel }: DragHandleProps): ReactElement {
  const moveItem = useContext(MoveItemContext);
  const { itemKey } = useItemContext();
  return (
    // The margin aligns the icon, instead of its touch target, with the padding of a card.
    <Sortable.Handle style={{ marginRight: -12 }}>
      <View
        accessible
        role="button"
        aria-label={`Reorder ${itemLabel}`}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveItem?.(itemKey, nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        className="size-11 items-center justify-center"
      >
        <Icon name="drag-handle" tone="foregroundMuted" />
      </View>
    </Sortable.Handle>
  );
}
