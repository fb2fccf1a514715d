import Slider from '@react-native-community/slider';
import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MAX_WEEK_DAY_COUNT } from '@/constants/limits';
import { useServices } from '@/hooks/useAppContext';
import { useTheme } from '@/hooks/useTheme';
import { formatCount } from '@/utils/text';

import { useSettingState } from './useSettingState';

const TITLE = 'Days in week view';
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function WeekDaysSetting(): ReactElement {
  const { colors } = useTheme();
  const { playHaptic } = useServices();
  const [dayCount, setDayCount] = useSettingState('weekDays');

  function handleChange(value: number): void {
    const nextDayCount = clamp(Math.round(value), 1, MAX_WEEK_DAY_COUNT);
    if (nextDayCount !== dayCount) playHaptic('selection');
    setDayCount(nextDayCount);
  }

  return (
    // The row is the accessibility element, because the native slider announces a percentage.
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={TITLE}
      aria-valuemin={1}
      aria-valuemax={MAX_WEEK_DAY_COUNT}
      aria-valuenow={dayCount}
      aria-valuetext={formatCount(dayCount, 'day')}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        handleChange(dayCount + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      className="pt-3.5"
    >
      <View className="flex-row items-center justify-between gap-3">
        <AppText variant="label" className="shrink">
          {TITLE}
        </AppText>
        <AppText variant="rowTitle" tone="action">
          {dayCount}
        </AppText>
      </View>
      <View aria-hidden>
        <Slider
          testID="week-days-slider"
          value={dayCount}
          minimumValue={1}
          maximumValue={MAX_WEEK_DAY_COUNT}
          step={1}
          tapToSeek
          onValueChange={handleChange}
          minimumTrackTintColor={colors.action}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.action}
          style={{ height: 44 }}
        />
      </View>
    </View>
  );
}
