// TODO: implement.
import type { ReactElement } from 'react';

/** A screen. */
export function SettingsScreen(): ReactElement | null {
  return null;
}
