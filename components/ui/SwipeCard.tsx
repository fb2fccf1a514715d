import { clsx } from 'clsx';
import { type ReactElement, useEffect, useRef } from 'react';
import { type PressableProps, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useDialogs } from '@/components/sheets/useDialogs';

import type { ActionItem } from './ActionTile';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type ActionTriggerProps = Pick<
  PressableProps,
  'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

interface SwipeCardProps {
  recordId: string;
  /** The title of the long-press sheet. */
  title: string;
  actions: ActionItem[];
  /** Spreads `triggerProps` on the card's main control. */
  children: (triggerProps: ActionTriggerProps) => ReactElement;
}

/** A list card that offers the same actions by swipe, by long press and to screen readers. */
export function SwipeCard({ recordId, title, actions, children }: SwipeCardProps): ReactElement {
  const { showActions } = useDialogs();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // FlashList recycles the card for other records.
  useEffect(() => {
    const swipeable = swipeableRef.current;
    return () => swipeable?.reset();
  }, [recordId]);

  const triggerProps: ActionTriggerProps = {
    onLongPress: () => showActions({ title, actions }),
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };

  function renderActions(): ReactElement {
    return (
      <View aria-hidden className="flex-row gap-2 pl-2">
        {actions.map(({ label, icon, isDestructive, onPress }) => (
          <Touchable
            key={label}
            label={label}
            tabIndex={-1}
            onPress={() => {
              swipeableRef.current?.close();
              onPress();
            }}
            className={clsx(
              'w-18 items-center justify-center gap-0.5 rounded-card',
              isDestructive ? 'bg-danger-tint' : 'bg-action-tint',
            )}
          >
            <Icon name={icon} tone={isDestructive ? 'danger' : 'action'} />
            <AppText
              variant="tag"
              tone={isDestructive ? 'danger' : 'action'}
              maxFontSizeMultiplier={1.2}
              className="text-center"
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable ref={swipeableRef} renderRightActions={renderActions} overshootRight={false}>
      <Card className="px-3.5">{children(triggerProps)}</Card>
    </Swipeable>
  );
}
