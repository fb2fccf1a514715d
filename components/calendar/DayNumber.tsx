import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { TEXT_STYLES } from '@/constants/typography';
import { useCalendarState } from '@/hooks/useCalendar';
import type { LocalDate } from '@/types/date.types';
import { getDayOfMonth } from '@/utils/localDate';

import { useCalendarContext } from './CalendarContext';

const SIZES = {
  large: { diameter: 30, textStyle: TEXT_STYLES.rowTitle },
  small: { diameter: 24, textStyle: TEXT_STYLES.chip },
};

interface DayNumberProps {
  date: LocalDate;
  size: keyof typeof SIZES;
  isMuted?: boolean;
}

/** The day of the month, in a circle when it is today or the focused date. */
export function DayNumber({ date, size, isMuted }: DayNumberProps): ReactElement {
  const { today, colors, todayShades, selectionShades } = useCalendarContext();
  const isFocused = useCalendarState((state) => state.focusedDate === date);
  const { diameter, textStyle } = SIZES[size];

  function getColorStyle(): { color: string; backgroundColor?: string } {
    if (date === today) return { color: colors.onAction, backgroundColor: todayShades.text };
    if (isFocused) return { color: selectionShades.text, backgroundColor: selectionShades.soft };
    return { color: isMuted ? colors.foregroundMuted : colors.foreground };
  }

  return (
    <Text
      allowFontScaling={false}
      style={[
        isMuted ? TEXT_STYLES.metadata : textStyle,
        {
          width: diameter,
          lineHeight: diameter,
          borderRadius: diameter / 2,
          overflow: 'hidden',
          textAlign: 'center',
        },
        getColorStyle(),
      ]}
    >
      {getDayOfMonth(date)}
    </Text>
  );
}
