import { useServices } from '@/hooks/useAppContext';
import { usePlannerActions } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import type { LocalDate, LocalTime } from '@/types/date.types';
import type { DateTimePickerOptions } from '@/types/device.types';

import { DateTimeSheet } from './DateTimeSheet';

/** Both functions resolve to `null` when the user cancels. */
interface DateTimePickers {
  pickDate: (title: string, initialDate: LocalDate) => Promise<LocalDate | null>;
  pickTime: (title: string, initialTime: LocalTime) => Promise<LocalTime | null>;
}

export function useDateTimePicker(): DateTimePickers {
  const { dateTimePicker } = useServices();
  const { getPlannerData } = usePlannerActions();
  const { openSheet } = useSheet();

  function pickValue(
    mode: DateTimePickerOptions['mode'],
    title: string,
    value: string,
  ): Promise<string | null> {
    const { clock, weekStart } = getPlannerData().settings;
    const options = { mode, value, clock, weekStart };
    if (dateTimePicker.presentation === 'dialog') return dateTimePicker.openDialog(options);
    return new Promise((resolve) => {
      openSheet(
        <DateTimeSheet
          title={title}
          Picker={dateTimePicker.Picker}
          options={options}
          onPick={resolve}
        />,
        () => resolve(null),
      );
    });
  }

  return {
    pickDate: (title, initialDate) => pickValue('date', title, initialDate),
    pickTime: (title, initialTime) => pickValue('time', title, initialTime),
  };
}
