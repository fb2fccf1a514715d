import { clsx } from 'clsx';
import { createContext, type ReactElement, useContext, useEffect, useRef, useState } from 'react';
import { type PressableProps, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useDialogs } from '@/components/sheets/useDialogs';

import type { ActionItem } from './ActionTile';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A button and the gap before it. */
const ACTION_WIDTH = 80;

// `Swipeable` is slow to render, so what differs between records bypasses it through contexts.
const ContentContext = createContext<ReactElement | null>(null);
const ActionsContext = createContext<ActionItem[]>([]);

function CardContent(): ReactElement {
  return <Card className="px-3.5">{useContext(ContentContext)}</Card>;
}

interface ActionButtonsProps {
  onClose: () => void;
}

function ActionButtons({ onClose }: ActionButtonsProps): ReactElement[] {
  return useContext(ActionsContext).map(({ label, icon, isDestructive, onPress }) => (
    <Touchable
      key={label}
      label={label}
      tabIndex={-1}
      onPress={() => {
        onClose();
        onPress();
      }}
      className={clsx(
        'flex-1 items-center justify-center gap-0.5 rounded-card',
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
  ));
}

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
  // The buttons mount on the first swipe.
  const [hasSwiped, setHasSwiped] = useState(false);
  const actionsWidth = actions.length * ACTION_WIDTH;

  // FlashList recycles the card for other records.
  useEffect(() => {
    if (!hasSwiped) return;
    const swipeable = swipeableRef.current;
    return () => {
      swipeable?.reset();
      // `reset` leaves the tap gesture of an open card enabled, which would cancel every press.
      swipeable?.close();
    };
  }, [recordId, hasSwiped]);

  const triggerProps: ActionTriggerProps = {
    onLongPress: () => showActions({ title, actions }),
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };

  return (
    <ContentContext value={children(triggerProps)}>
      <ActionsContext value={actions}>
        <Swipeable
          ref={swipeableRef}
          overshootRight={false}
          onSwipeableOpenStartDrag={() => setHasSwiped(true)}
          renderRightActions={(_progress, _translation, { close }) => (
            <View aria-hidden className="flex-row gap-2 pl-2" style={{ width: actionsWidth }}>
              {hasSwiped && <ActionButtons onClose={close} />}
            </View>
          )}
        >
          <CardContent />
        </Swipeable>
      </ActionsContext>
    </ContentContext>
  );
}
