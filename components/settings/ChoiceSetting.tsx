import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Settings } from '@/types/settings.types';

import { useSettingState } from './useSettingState';

const SEGMENT_WIDTH = 64;

type ChoiceKey = 'weekStart' | 'clock' | 'theme';

interface ChoiceSettingProps<Key extends ChoiceKey> {
  settingKey: Key;
  title: string;
  options: readonly { value: Settings[Key]; label: string }[];
}

/** A row whose segmented control moves under the title when both do not fit. */
export function ChoiceSetting<Key extends ChoiceKey>({
  settingKey,
  title,
  options,
}: ChoiceSettingProps<Key>): ReactElement {
  const [value, setValue] = useSettingState(settingKey);
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-0.75">
      <AppText variant="label" className="max-w-full py-2">
        {title}
      </AppText>
      <View
        className="max-w-full"
        style={{ width: options.length * SEGMENT_WIDTH * Math.max(fontScale, 1) }}
      >
        <SegmentedControl label={title} options={options} value={value} onChange={setValue} />
      </View>
    </View>
  );
}
