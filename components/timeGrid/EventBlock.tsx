import type { ReactElement } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, Text, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useCalendarContext } from '@/components/calendar/CalendarContext';
import { formatEventAccessibilityLabel } from '@/components/calendar/eventLabels';
import { NavigateButton } from '@/components/locations/NavigateButton';
import { BrandGradient } from '@/components/ui/BrandGradient';
import { ON_GRADIENT_COLOR } from '@/constants/palette';
import { STRUCK_THROUGH, TEXT_STYLES } from '@/constants/typography';
import type { BlockLayout } from '@/domain/calendar/dayLayout';
import type { EventDrag } from '@/domain/calendar/eventDrag';
import { listEventDates } from '@/domain/events/eventTime';
import type { LocalDate } from '@/types/date.types';

import { type BlockHighlight, BlockOutline } from './BlockOutline';
import { BLOCK_TEXT_STYLES, getBlockText, getTextFrameWidth } from './blockText';
import { BLOCK_RADIUS, getVerticalFrame, WIDE_COLUMN_WIDTH } from './gridGeometry';

const LONG_PRESS_DELAY_MS = 300;
const MAX_RESIZE_EDGE_HEIGHT = 18;
const NAVIGATE_BUTTON_SIZE = 44;
const COLOR_BAR_WIDTH = 3;
const MIN_TEXT_WIDTH = 8;
const PADDINGS = {
  wide: { paddingLeft: 8, paddingTop: 5 },
  narrow: { paddingLeft: 2, paddingTop: 3 },
};

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SCALE_IN = ZoomIn.duration(160);

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: BLOCK_RADIUS,
    borderLeftWidth: COLOR_BAR_WIDTH,
  },
  text: { pointerEvents: 'none' },
});

interface EventBlockProps extends BlockLayout {
  date: LocalDate;
  dayWidth: number;
  highlight: BlockHighlight | null;
  /** True for an event that was added while its day was on screen. */
  isNew: boolean;
  onDragStart: (drag: EventDrag) => void;
}

export function EventBlock({
  event,
  startMinute,
  endMinute,
  columnIndex,
  columnCount,
  columnSpan,
  date,
  dayWidth,
  highlight,
  isNew,
  onDragStart,
}: EventBlockProps): ReactElement {
  const context = useCalendarContext();
  const { solid, soft, text } = context.getShades(event.color);
  const isSource = highlight === 'source';
  const isCancelled = event.status === 'cancelled';
  const textColor = isSource ? ON_GRADIENT_COLOR : text;

  const columnWidth = (dayWidth - 1) / columnCount;
  const gap = columnWidth >= WIDE_COLUMN_WIDTH / 2 ? 4 : 1;
  const left = columnIndex * columnWidth;
  const width = Math.max(columnSpan * columnWidth - gap, 1);
  const { top, height } = getVerticalFrame({ startMinute, endMinute });
  const size = width + gap >= WIDE_COLUMN_WIDTH ? 'wide' : 'narrow';
  const textStyle = BLOCK_TEXT_STYLES[size];
  const { paddingLeft } = PADDINGS[size];
  const paddingTop = Math.max(
    Math.min(PADDINGS[size].paddingTop, (height - textStyle.lineHeight) / 2),
    0,
  );
  const navigableLocationId = size === 'wide' ? event.locationId : null;
  const textWidth = width - COLOR_BAR_WIDTH - paddingLeft;
  const titleWidth = textWidth - (navigableLocationId ? NAVIGATE_BUTTON_SIZE : 0);
  const textArea = { width: textWidth, titleWidth, height: height - paddingTop, size } as const;
  const { title, detail } = getBlockText(event, textArea, context);
  const label = formatEventAccessibilityLabel(event, context.clients, context.clock);
  const BlockPressable = isNew ? AnimatedPressable : Pressable;

  function handleLongPress({ nativeEvent }: GestureResponderEvent): void {
    const isOnBottomEdge =
      nativeEvent.locationY > height - Math.min(height / 3, MAX_RESIZE_EDGE_HEIGHT);
    const endsOnDate = listEventDates(event).at(-1) === date;
    onDragStart({ type: isOnBottomEdge && endsOnDate ? 'resize' : 'move', event, date });
  }

  return (
    <>
      <BlockPressable
        {...(isNew && { entering: SCALE_IN })}
        role="button"
        aria-label={highlight === 'overlap' ? `${label}, overlaps another event` : label}
        onPress={() => context.onEventPress(event, date)}
        onLongPress={handleLongPress}
        delayLongPress={LONG_PRESS_DELAY_MS}
        className="active:opacity-60"
        style={[
          styles.block,
          {
            top,
            height,
            left,
            width,
            borderLeftColor: solid,
            backgroundColor: isCancelled ? context.colors.background : soft,
          },
        ]}
      >
        {isSource && <BrandGradient borderRadius={0} />}
        {textWidth >= MIN_TEXT_WIDTH && (
          <Text
            allowFontScaling={false}
            style={[
              textStyle,
              styles.text,
              isCancelled && STRUCK_THROUGH,
              {
                color: textColor,
                paddingLeft,
                paddingTop,
                width: paddingLeft + getTextFrameWidth(textArea),
              },
            ]}
          >
            {size === 'wide' ? (
              <>
                {title}
                <Text style={TEXT_STYLES.metadata}>{detail}</Text>
              </>
            ) : (
              title + detail
            )}
          </Text>
        )}
      </BlockPressable>
      {highlight && (
        <BlockOutline
          highlight={highlight}
          eventColor={solid}
          frame={{ top, height, left, width }}
        />
      )}
      {navigableLocationId && (
        <View
          className="absolute justify-center overflow-hidden rounded-md"
          style={{
            top,
            left: left + width - NAVIGATE_BUTTON_SIZE,
            height: Math.min(height, NAVIGATE_BUTTON_SIZE),
            backgroundColor: highlight || isCancelled ? undefined : soft,
          }}
        >
          <NavigateButton locationId={navigableLocationId} color={textColor} />
        </View>
      )}
    </>
  );
}
