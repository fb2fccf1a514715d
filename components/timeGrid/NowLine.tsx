import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNow } from '@/hooks/useClock';
import { getTimePart, toMinuteOfDay } from '@/utils/localTime';

import { POINTS_PER_MINUTE } from './gridGeometry';

export function NowLine(): ReactElement {
  const top = toMinuteOfDay(getTimePart(useNow())) * POINTS_PER_MINUTE - 1;
  return (
    <View
      testID="now-line"
      pointerEvents="none"
      className="absolute inset-x-0 h-0.5 bg-danger"
      style={{ top }}
    >
      <View className="-mt-0.75 -ml-1 size-2 rounded-full bg-danger" />
    </View>
  );
}
