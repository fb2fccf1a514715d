import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Row, type RowProps } from './Row';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={`w-12 items-start rounded-full p-0.75 ${value ? 'bg-action' : 'bg-border-strong'}`}
        >
          <Animated.View style={thumbStyle}>
            <View className="size-5.5 rounded-full bg-white" />
          </Animated.View>
        </View>
      }
    />
  );
}
