import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import type { LocalDate } from '@/types/date.types';
import { formatDate } from '@/utils/dateFormat';

import { useCalendarContext } from './CalendarContext';

const ACCESSIBILITY_ACTIONS = [{ name: 'addEvent', label: 'Add event' }];

interface DayButtonProps extends Pick<PressableProps, 'style' | 'children'> {
  date: LocalDate;
  /** Follows the date in the accessibility label. */
  summary?: string;
}

/** Opens a day. Slots are not views, so it also offers "Add event" to screen readers. */
export function DayButton({ date, summary, style, children }: DayButtonProps): ReactElement {
  const { today, onDayPress, onSlotPress } = useCalendarContext();
  return (
    <Pressable
      role="button"
      aria-label={[formatDate(date, 'weekdayDayMonth'), date === today && 'today', summary]
        .filter(Boolean)
        .join(', ')}
      testID={`day-${date}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onSlotPress({ date, time: null })}
      onPress={() => onDayPress(date)}
      className="active:opacity-60"
      style={style}
    >
      {children}
    </Pressable>
  );
}
