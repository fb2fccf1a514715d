import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { IntegerField } from '@/components/forms/IntegerField';
import { AppText } from '@/components/ui/AppText';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { formatDayInterval } from '@/domain/trackers/trackerText';
import type { Tracker } from '@/types/tracker.types';

const PRESET_DAY_COUNTS = [1, 3, 7, 14, 30, 90];

/** Edits `intervalDays` of the surrounding form, by typing or by preset. */
export function IntervalField(): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<Tracker, 'intervalDays'>({ name: 'intervalDays' });

  return (
    <View className="gap-1.5">
      <IntegerField
        ref={ref}
        label="Repeat every"
        aria-label="Interval in days"
        value={value}
        onChange={onChange}
        errorMessage={fieldState.error?.message}
        trailing={
          <AppText aria-hidden tone="foregroundMuted" className="pr-3.5">
            {value === 1 ? 'day' : 'days'}
          </AppText>
        }
      />
      <ChipGroup>
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            isStretched
            label={`${dayCount}`}
            accessibilityLabel={formatDayInterval(dayCount)}
            isSelected={dayCount === value}
            onPress={() => onChange(dayCount)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
