import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDateTimePicker } from '@/components/sheets/useDateTimePicker';
import { IconButton } from '@/components/ui/IconButton';
import { Row, type RowProps } from '@/components/ui/Row';
import { DEFAULT_START_TIME } from '@/domain/events/eventFactory';
import { useToday } from '@/hooks/useClock';
import { useSetting } from '@/hooks/usePlanner';
import type { LocalDate, LocalTime } from '@/types/date.types';
import { formatDate, formatTime } from '@/utils/dateFormat';

interface PickerRowProps<Value> {
  title: string;
  value: Value | null;
  onChange: (value: Value) => void;
  /** Makes the value optional. */
  onClear?: () => void;
}

interface ClearableRowProps extends RowProps {
  onClear?: () => void;
}

function ClearableRow({ onClear, ...rowProps }: ClearableRowProps): ReactElement {
  if (!onClear) return <Row {...rowProps} />;
  return (
    <View className="-mr-3 flex-row items-center">
      <Row {...rowProps} trailing={null} className="flex-1" />
      <IconButton
        label={`Clear ${rowProps.title.toLowerCase()}`}
        icon="close"
        variant="muted"
        onPress={onClear}
      />
    </View>
  );
}

export function DateRow({
  title,
  value,
  onChange,
  onClear,
}: PickerRowProps<LocalDate>): ReactElement {
  const { pickDate } = useDateTimePicker();
  const today = useToday();

  async function handlePress(): Promise<void> {
    const date = await pickDate(title, value ?? today);
    if (date) onChange(date);
  }

  return (
    <ClearableRow
      icon="event"
      title={title}
      value={value ? formatDate(value, 'shortWeekdayDayMonthYear') : 'None'}
      onPress={handlePress}
      onClear={value ? onClear : undefined}
    />
  );
}

export function TimeRow({
  title,
  value,
  onChange,
  onClear,
}: PickerRowProps<LocalTime>): ReactElement {
  const { pickTime } = useDateTimePicker();
  const clock = useSetting('clock');

  async function handlePress(): Promise<void> {
    const time = await pickTime(title, value ?? DEFAULT_START_TIME);
    if (time) onChange(time);
  }

  return (
    <ClearableRow
      icon="schedule"
      title={title}
      value={value ? formatTime(value, clock) : 'None'}
      onPress={handlePress}
      onClear={value ? onClear : undefined}
    />
  );
}
