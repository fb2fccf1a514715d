import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useCalendarContext } from '@/components/calendar/CalendarContext';
import { layOutDay } from '@/domain/calendar/dayLayout';
import type { EventDrag } from '@/domain/calendar/eventDrag';
import { useCalendarMode, useDayEvents } from '@/hooks/useCalendar';
import type { LocalDate } from '@/types/date.types';

import { getBlockHighlight } from './BlockOutline';
import { EventBlock } from './EventBlock';
import { NowLine } from './NowLine';

// React Compiler does not memoize the elements of a mapped list one by one.
const MemoizedEventBlock = memo(EventBlock);

interface DayColumnProps {
  date: LocalDate;
  width: number;
  isTinted: boolean;
  onDragStart: (drag: EventDrag) => void;
}

export function DayColumn({ date, width, isTinted, onDragStart }: DayColumnProps): ReactElement {
  const { today, colors, getDayTint } = useCalendarContext();
  const dayEvents = useDayEvents(date);
  const [initialEventIds] = useState(() => dayEvents.map((event) => event.id));
  const blocks = layOutDay(dayEvents, date);
  const highlights = useCalendarMode(
    useShallow((mode) => blocks.map(({ event }) => getBlockHighlight(event, dayEvents, mode))),
  );

  return (
    <View
      testID={`column-${date}`}
      pointerEvents="box-none"
      style={{
        width,
        borderLeftWidth: StyleSheet.hairlineWidth,
        borderColor: colors.border,
        backgroundColor: isTinted ? getDayTint(date) : undefined,
      }}
    >
      {blocks.map((block, index) => (
        <MemoizedEventBlock
          key={block.event.id}
          {...block}
          date={date}
          dayWidth={width}
          highlight={highlights[index] ?? null}
          isNew={!initialEventIds.includes(block.event.id)}
          onDragStart={onDragStart}
        />
      ))}
      {date === today && <NowLine />}
    </View>
  );
}
