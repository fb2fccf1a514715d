import { type ComponentType, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Button } from '@/components/ui/Button';
import { useSheet } from '@/hooks/useSheet';
import { useTheme } from '@/hooks/useTheme';
import type { DateTimePickerOptions, EmbeddedPickerProps } from '@/types/device.types';

import { Sheet } from './Sheet';

interface DateTimeSheetProps {
  title: string;
  Picker: ComponentType<EmbeddedPickerProps>;
  options: DateTimePickerOptions;
  onPick: (value: string) => void;
}

export function DateTimeSheet({
  title,
  Picker,
  options,
  onPick,
}: DateTimeSheetProps): ReactElement {
  const { closeSheet } = useSheet();
  const { colors } = useTheme();
  const [value, setValue] = useState(options.value);
  // Without it, turning the picker's wheel drags the sheet.
  const pickerGesture = Gesture.Native().disallowInterruption(true);

  return (
    <Sheet title={title}>
      <GestureDetector gesture={pickerGesture}>
        <View collapsable={false}>
          <Picker {...options} value={value} accentColor={colors.action} onChange={setValue} />
        </View>
      </GestureDetector>
      <Button label="Done" onPress={() => closeSheet(() => onPick(value))} />
    </Sheet>
  );
}
