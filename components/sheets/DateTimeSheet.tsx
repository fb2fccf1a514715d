import { type ComponentType, type ReactElement, useState } from 'react';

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

  return (
    <Sheet title={title}>
      <Picker {...options} value={value} accentColor={colors.action} onChange={setValue} />
      <Button label="Done" onPress={() => closeSheet(() => onPick(value))} />
    </Sheet>
  );
}
