// TODO: implement.
import type { ReactElement } from 'react';

/** Mounted after a successful load: reconciles notifications and handles taps on them. */
export function ReminderSync(): ReactElement | null {
  return null;
}
