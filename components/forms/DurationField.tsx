import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import type { SharedFields } from '@/types/event.types';
import { formatDuration } from '@/utils/dateFormat';
import { MINUTES_PER_DAY } from '@/utils/localTime';

import { IntegerField } from './IntegerField';

const TIMED_OPTIONS = {
  presets: [
    { label: '30 m', minutes: 30 },
    { label: '45 m', minutes: 45 },
    { label: '1 h', minutes: 60 },
    { label: '1 h 30', minutes: 90 },
    { label: '2 h', minutes: 120 },
  ],
  units: [
    { label: 'Hours', minutes: 60 },
    { label: 'Minutes', minutes: 1 },
  ],
  splitDuration: (durationMin: number) => [Math.floor(durationMin / 60), durationMin % 60],
};

const ALL_DAY_OPTIONS = {
  presets: [1, 2, 3, 7].map((dayCount) => ({
    label: formatDuration(dayCount * MINUTES_PER_DAY),
    minutes: dayCount * MINUTES_PER_DAY,
  })),
  units: [{ label: 'Days', minutes: MINUTES_PER_DAY }],
  splitDuration: (durationMin: number) => [Math.ceil(durationMin / MINUTES_PER_DAY)],
};

interface DurationFieldProps {
  isAllDay: boolean;
}

/** Edits `durationMin` of the surrounding form, by preset or by typing each unit. */
export function DurationField({ isAllDay }: DurationFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<SharedFields, 'durationMin'>({ name: 'durationMin' });
  const { presets, units, splitDuration } = isAllDay ? ALL_DAY_OPTIONS : TIMED_OPTIONS;
  const [typedCounts, setTypedCounts] = useState<(number | null)[] | null>(null);
  const sumMinutes = (unitCounts: (number | null)[]): number =>
    units.reduce((sum, unit, index) => sum + (unitCounts[index] ?? 0) * unit.minutes, 0);
  const isTyped = typedCounts !== null && Object.is(sumMinutes(typedCounts), value);
  const isCustom = isTyped || presets.every((preset) => preset.minutes !== value);
  const counts: (number | null)[] = isTyped ? typedCounts : splitDuration(value);

  function selectPreset(durationMin: number): void {
    setTypedCounts(null);
    onChange(durationMin);
  }

  function setUnitCount(unitIndex: number, count: number | null): void {
    const nextCounts = counts.map((currentCount, index) =>
      index === unitIndex ? count : currentCount,
    );
    setTypedCounts(nextCounts);
    onChange(sumMinutes(nextCounts));
  }

  return (
    <Section title="Duration" errorMessage={fieldState.error?.message}>
      <ChipGroup>
        {presets.map(({ label, minutes }) => (
          <Chip
            key={minutes}
            isStretched
            label={label}
            accessibilityLabel={formatDuration(minutes)}
            isSelected={!isCustom && minutes === value}
            onPress={() => selectPreset(minutes)}
          />
        ))}
        <Chip
          isStretched
          label="Other"
          accessibilityLabel="Other duration"
          isSelected={isCustom}
          onPress={() => setTypedCounts(counts)}
        />
      </ChipGroup>
      {isCustom && (
        <View className="flex-row gap-2">
          {units.map(({ label }, index) => (
            <IntegerField
              key={label}
              ref={index === 0 ? ref : undefined}
              label={label}
              value={counts[index] ?? null}
              onChange={(count) => setUnitCount(index, count)}
              className="flex-1"
            />
          ))}
        </View>
      )}
    </Section>
  );
}
