import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  const segmentPercent = 100 / options.length;
  const offsetPercent = options.findIndex((option) => option.value === value) * segmentPercent;
  const indicatorStyle = useAnimatedStyle(() => ({
    left: withTiming(`${offsetPercent}%` as const, { duration: 180 }),
  }));

  return (
    <View role="radiogroup" aria-label={label} className={clsx('px-0.75', className)}>
      {/* The track is shorter than the 44-point touch targets. */}
      <View className="absolute inset-x-0 inset-y-0.75 rounded-control bg-border dark:bg-surface-raised" />
      <View className="flex-row">
        <Animated.View
          style={[
            { position: 'absolute', top: 6, bottom: 6, width: `${segmentPercent}%` },
            indicatorStyle,
          ]}
        >
          <View className="flex-1 rounded-tile bg-surface dark:bg-border-strong/50" />
        </Animated.View>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              label={option.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              className="min-h-11 flex-1 items-center justify-center"
            >
              <AppText
                variant="chip"
                tone={isSelected ? 'foreground' : 'foregroundSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
