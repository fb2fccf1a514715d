import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useCalendarContext } from '@/components/calendar/CalendarContext';
import { DayButton } from '@/components/calendar/DayButton';
import { DayNumber } from '@/components/calendar/DayNumber';
import { formatShortTitle } from '@/components/calendar/eventLabels';
import { BlockOutline, getBlockHighlight } from '@/components/timeGrid/BlockOutline';
import { STRUCK_THROUGH, TEXT_STYLES } from '@/constants/typography';
import { useCalendarMode, useDayEvents, useDayMarkers } from '@/hooks/useCalendar';
import type { LocalDate } from '@/types/date.types';
import { formatCount } from '@/utils/text';

import { MonthMarkers } from './MonthMarkers';

const DATE_ROW_HEIGHT = 29;
const CHIP_HEIGHT = 17;
const LINE_HEIGHT = CHIP_HEIGHT + 2;
const MAX_LINE_COUNT = 4;

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    alignItems: 'center',
    paddingTop: 3,
    overflow: 'hidden',
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  line: {
    ...TEXT_STYLES.block,
    position: 'absolute',
    lineHeight: CHIP_HEIGHT,

    paddingLeft: 2,
    overflow: 'hidden',
    borderRadius: 4,
    borderLeftWidth: 2.5,
    borderColor: 'transparent',
  },
});

interface MonthCellProps {
  date: LocalDate;
  isInMonth: boolean;
  left: number;
  top: number;
  width: number;
  height: number;
}

export function MonthCell({
  date,
  isInMonth,
  left,
  top,
  width,
  height,
}: MonthCellProps): ReactElement {
  const { today, clients, colors, getShades, getDayTint } = useCalendarContext();
  const events = useDayEvents(date);
  const markers = useDayMarkers(date, today);
  const highlights = useCalendarMode(
    useShallow((mode) => events.map((event) => getBlockHighlight(event, events, mode))),
  );

  const summary =
    formatCount(events.length, 'event') +
    (highlights.includes('overlap') ? ', a copy overlaps' : '');
  const lineCount = Math.min(
    Math.max(Math.floor((height - DATE_ROW_HEIGHT + 2) / LINE_HEIGHT), 1),
    MAX_LINE_COUNT,
  );
  const chipCount = events.length > lineCount ? lineCount - 1 : events.length;
  const chips = events.map((event, index) => ({ event, highlight: highlights[index] }));
  // A new copy must not disappear into "+N".
  if (chipCount < events.length)
    chips.sort((first, second) => Number(!first.highlight) - Number(!second.highlight));

  const getLineFrame = (
    lineIndex: number,
  ): Record<'top' | 'left' | 'width' | 'height', number> => ({
    top: DATE_ROW_HEIGHT + lineIndex * LINE_HEIGHT,
    left: 1,
    width: width - 2,
    height: CHIP_HEIGHT,
  });

  return (
    <>
      <DayButton
        date={date}
        summary={summary}
        style={[
          styles.cell,
          {
            left,
            top,
            width,
            height,
            borderColor: colors.border,
            backgroundColor: getDayTint(date),
          },
        ]}
      >
        <DayNumber date={date} size="small" isMuted={!isInMonth} />
        {chips.slice(0, chipCount).map(({ event }, index) => {
          const { solid, soft, text } = getShades(event.color);
          return (
            <Text
              key={index}
              numberOfLines={1}
              ellipsizeMode="clip"
              allowFontScaling={false}
              style={[
                styles.line,
                event.status === 'cancelled' && STRUCK_THROUGH,
                getLineFrame(index),
                { color: text, backgroundColor: soft, borderColor: solid },
              ]}
            >
              {formatShortTitle(event, clients)}
            </Text>
          );
        })}
        {chips
          .slice(0, Math.max(chipCount, 1))
          .map(
            ({ event, highlight }, index) =>
              highlight && (
                <BlockOutline
                  key={index}
                  highlight={highlight}
                  eventColor={getShades(event.color).solid}
                  frame={getLineFrame(index)}
                />
              ),
          )}
        {chipCount < events.length && (
          <Text
            allowFontScaling={false}
            style={[styles.line, getLineFrame(chipCount), { color: colors.foregroundSecondary }]}
          >{`+${events.length - chipCount}`}</Text>
        )}
      </DayButton>
      {markers.length > 0 && (
        <MonthMarkers
          date={date}
          markers={markers}
          frame={{
            left: left + Math.min(width / 2 + 11, width - 14),
            top,
            height: DATE_ROW_HEIGHT,
          }}
        />
      )}
    </>
  );
}
