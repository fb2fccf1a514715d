// TODO: implement.
import type { ReactElement } from 'react';

/** The "Reminders" section of Settings. */
export function ReminderSettings(): ReactElement | null {
  return null;
}
