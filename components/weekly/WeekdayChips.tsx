import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useSetting } from '@/hooks/usePlanner';
import { formatWeekday } from '@/utils/dateFormat';
import { listWeekdays } from '@/utils/localDate';

interface WeekdayChipsProps {
  /** ISO weekdays, ascending. */
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayChips({ value, onChange }: WeekdayChipsProps): ReactElement {
  const weekStart = useSetting('weekStart');
  return (
    <View className="flex-row flex-wrap gap-x-1">
      {listWeekdays(weekStart).map((weekday) => (
        <Chip
          key={weekday}
          isStretched
          role="checkbox"
          label={formatWeekday(weekday, 'shortWeekday')}
          accessibilityLabel={formatWeekday(weekday, 'weekday')}
          isSelected={value.includes(weekday)}
          onPress={() => onChange(xor(value, [weekday]).sort())}
        />
      ))}
    </View>
  );
}
