import type { ReactElement } from 'react';
import { Text, type TextStyle, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useCalendarContext } from '@/components/calendar/CalendarContext';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { EVENT_COLORS } from '@/constants/palette';
import { FONT_FAMILIES, TEXT_STYLES } from '@/constants/typography';
import { type DayDensity, getDayDensity } from '@/domain/calendar/dayDensity';
import { useCalendarActions } from '@/hooks/useCalendar';
import { usePlannerData } from '@/hooks/usePlanner';
import type { LocalMonth } from '@/types/date.types';
import { applyOpacity } from '@/utils/color';
import { formatDate } from '@/utils/dateFormat';
import { getMonthRange, getWeekday, getWeekdayIndex, listDates } from '@/utils/localDate';

const HORIZONTAL_PADDING = 6;
const TITLE_HEIGHT = 22;
const MAX_WEEK_COUNT = 6;
const MAX_DAY_HEIGHT = 18;

interface YearMonthProps {
  month: LocalMonth;
  width: number;
  height: number;
}

/** One month of the year view, with one `Text` per day. */
export function YearMonth({ month, width, height }: YearMonthProps): ReactElement {
  const { today, weekStart, colors, todayShades, getShades } = useCalendarContext();
  const { showDate } = useCalendarActions();
  const { fromDate, toDate } = getMonthRange(month);
  const dates = listDates(fromDate, toDate);
  const densities = usePlannerData(
    useShallow((plannerData) => dates.map((date) => getDayDensity(plannerData, date, today))),
  );
  const isCurrentMonth = today.startsWith(month);

  const dayWidth = (width - 2 * HORIZONTAL_PADDING) / 7;
  const dayHeight = Math.min((height - TITLE_HEIGHT) / MAX_WEEK_COUNT, MAX_DAY_HEIGHT);
  const firstCellIndex = getWeekdayIndex(getWeekday(fromDate), weekStart);
  const birthdayShades = getShades(EVENT_COLORS.pink);
  const baseStyle: TextStyle = {
    ...TEXT_STYLES.micro,
    position: 'absolute',
    width: dayWidth - 1,
    lineHeight: dayHeight - 1.5,
    textAlign: 'center',
    letterSpacing: -0.3,
    color: colors.foreground,
  };
  const createFilledStyle = (backgroundColor: string): TextStyle => ({
    ...baseStyle,
    backgroundColor,
    borderRadius: 4,
    overflow: 'hidden',
  });
  const todayStyle = { ...createFilledStyle(todayShades.text), color: colors.onAction };
  const dayStyles: Record<DayDensity, TextStyle> = {
    free: baseStyle,
    light: createFilledStyle(applyOpacity(colors.action, 0.1)),
    medium: createFilledStyle(applyOpacity(colors.action, 0.2)),
    heavy: createFilledStyle(applyOpacity(colors.action, 0.34)),
    birthday: {
      ...createFilledStyle(birthdayShades.soft),
      color: birthdayShades.text,
      fontFamily: FONT_FAMILIES.extraBold,
    },
  };

  return (
    <Touchable
      label={formatDate(fromDate, 'monthYear')}
      onPress={() => showDate(isCurrentMonth ? today : fromDate, 'month')}
      style={{ width, height, paddingHorizontal: HORIZONTAL_PADDING }}
    >
      <AppText
        variant="chip"
        allowFontScaling={false}
        color={isCurrentMonth ? todayShades.text : colors.foreground}
        style={{ lineHeight: TITLE_HEIGHT }}
      >
        {formatDate(fromDate, 'month')}
      </AppText>
      <View>
        {densities.map((density, dayIndex) => {
          const cellIndex = firstCellIndex + dayIndex;
          const position = {
            left: (cellIndex % 7) * dayWidth,
            top: Math.floor(cellIndex / 7) * dayHeight,
          };
          return (
            <Text
              key={dayIndex}
              allowFontScaling={false}
              style={[dates[dayIndex] === today ? todayStyle : dayStyles[density], position]}
            >
              {dayIndex + 1}
            </Text>
          );
        })}
      </View>
    </Touchable>
  );
}
