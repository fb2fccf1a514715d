// TODO: implement.
import type { ReactElement } from 'react';

/** A screen. */
export function WeeklyRulesScreen(): ReactElement | null {
  return null;
}
