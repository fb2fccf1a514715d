import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useSetting } from '@/hooks/usePlanner';
import { useTheme } from '@/hooks/useTheme';
import type { WeeklyRule } from '@/types/event.types';
import { formatWeekday } from '@/utils/dateFormat';
import { listWeekdays } from '@/utils/localDate';

type WeekdayDotsProps = Pick<WeeklyRule, 'weekdays' | 'color'>;

/** Decorative: the card's accessibility label names the weekdays. */
export function WeekdayDots({ weekdays, color }: WeekdayDotsProps): ReactElement {
  const weekStart = useSetting('weekStart');
  const { soft, solid, text } = useTheme().getShades(color);
  return (
    <View aria-hidden className="min-w-36 flex-1 flex-row gap-0.5">
      {listWeekdays(weekStart).map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <View
            key={weekday}
            className="aspect-square max-w-7 flex-1 items-center justify-center rounded-full"
            style={isSelected && { backgroundColor: soft, borderColor: solid, borderWidth: 1 }}
          >
            <AppText
              variant={isSelected ? 'tag' : 'caption'}
              tone="foregroundMuted"
              color={isSelected ? text : undefined}
              maxFontSizeMultiplier={1.2}
            >
              {formatWeekday(weekday, 'shortWeekday').charAt(0)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
