// TODO: implement.
import type { ReactElement } from 'react';

interface ReminderFieldProps {
  value: number | null;
  isAllDay: boolean;
  onChange: (reminderLeadMin: number | null) => void;
}

/** A row of a `CardGroup`, titled "Reminder". */
export function ReminderField(_props: ReminderFieldProps): ReactElement | null {
  return null;
}
