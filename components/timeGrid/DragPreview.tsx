import clamp from 'lodash/clamp';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useCalendarContext } from '@/components/calendar/CalendarContext';
import { formatShortTitle } from '@/components/calendar/eventLabels';
import { AppText } from '@/components/ui/AppText';
import { FLOATING_SHADOW } from '@/constants/palette';
import { getBlockSpan } from '@/domain/calendar/dayLayout';
import { applyDragOffset, type EventDrag } from '@/domain/calendar/eventDrag';
import { getDayEvents, hasOverlap } from '@/domain/events/eventQueries';
import { formatEventTimeRange, listEventDates } from '@/domain/events/eventTime';
import { useServices } from '@/hooks/useAppContext';
import { useVisiblePeriod } from '@/hooks/useCalendar';
import { useEventRescheduling } from '@/hooks/useEventRescheduling';
import { usePlannerData } from '@/hooks/usePlanner';
import { useToast } from '@/hooks/useToast';
import { addDays, countRangeDays, getDayDifference } from '@/utils/localDate';

import { BlockOutline } from './BlockOutline';
import { BLOCK_RADIUS, getVerticalFrame } from './gridGeometry';
import { useDragOffset } from './useDragOffset';
import type { DragPointer } from './useEventDrag';
import type { GridScroll } from './useGridScroll';

const TIME_LABEL = { width: 164, offset: 34 };

interface DragPreviewProps {
  drag: EventDrag;
  pointer: SharedValue<DragPointer>;
  gridScroll: GridScroll;
  pageWidth: number;
  onEnd: () => void;
}

/** Draws the dragged event at its snapped position, and stores it when the finger lifts. */
export function DragPreview({
  drag,
  pointer,
  gridScroll,
  pageWidth,
  onEnd,
}: DragPreviewProps): ReactElement {
  const { clients, clock, getShades } = useCalendarContext();
  const { playHaptic } = useServices();
  const { showToast } = useToast();
  const rescheduleEvent = useEventRescheduling();
  const { fromDate, toDate } = useVisiblePeriod();
  const dayWidth = pageWidth / countRangeDays({ fromDate, toDate });
  const {
    status,
    stepCount,
    dayCount: pointerDayCount,
  } = useDragOffset(pointer, gridScroll, dayWidth);

  const dayCount = clamp(
    pointerDayCount,
    getDayDifference(drag.date, fromDate),
    getDayDifference(drag.date, toDate),
  );
  const event = applyDragOffset(drag, { dayCount, stepCount });
  const date = drag.type === 'move' ? addDays(drag.date, dayCount) : drag.date;
  const isOverlapping = usePlannerData((plannerData) =>
    hasOverlap(
      event,
      listEventDates(event).flatMap((eventDate) => getDayEvents(plannerData, eventDate)),
    ),
  );
  const hasChanged =
    event.start !== drag.event.start || event.durationMin !== drag.event.durationMin;

  const finishDrag = useEffectEvent(() => {
    if (!hasChanged)
      showToast({
        message: 'Hold and drag to move. Hold the bottom edge to resize.',
        tone: 'info',
      });
    else if (status === 'released') rescheduleEvent(drag.event, event);
    onEnd();
  });

  useEffect(() => {
    if (status === 'released' || status === 'cancelled') finishDrag();
  }, [status]);

  useEffect(() => {
    if (hasChanged) playHaptic('selection');
  }, [event.start, event.durationMin, hasChanged, playHaptic]);

  const { solid, soft, text } = getShades(event.color);
  const frame = {
    ...getVerticalFrame(getBlockSpan(event, date)),
    left: getDayDifference(fromDate, date) * dayWidth,
    width: dayWidth,
  };
  const labelLeft = clamp(
    frame.left + (dayWidth - TIME_LABEL.width) / 2,
    0,
    pageWidth - TIME_LABEL.width,
  );

  return (
    <View testID="drag-preview" pointerEvents="none" className="absolute inset-0">
      <View
        className="absolute justify-between p-1"
        style={[
          frame,
          { borderRadius: BLOCK_RADIUS, backgroundColor: soft, boxShadow: FLOATING_SHADOW },
        ]}
      >
        <AppText
          variant="tag"
          color={text}
          numberOfLines={1}
          ellipsizeMode="clip"
          allowFontScaling={false}
        >
          {formatShortTitle(event, clients)}
        </AppText>
        {drag.type === 'resize' && (
          <View className="h-1 w-5 self-center rounded-full" style={{ backgroundColor: solid }} />
        )}
      </View>
      <BlockOutline
        highlight={isOverlapping ? 'overlap' : 'source'}
        eventColor={solid}
        frame={frame}
      />
      <View
        className="absolute items-center"
        style={{
          top: Math.max(frame.top - TIME_LABEL.offset, 0),
          left: labelLeft,
          width: TIME_LABEL.width,
        }}
      >
        <View className="rounded-full bg-foreground px-2.5 py-1">
          <AppText variant="chip" tone="background" allowFontScaling={false}>
            {formatEventTimeRange(event, clock)}
          </AppText>
        </View>
      </View>
    </View>
  );
}
