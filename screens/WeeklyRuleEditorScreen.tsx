// TODO: implement.
import type { ReactElement } from 'react';

/** A screen. */
export function WeeklyRuleEditorScreen(): ReactElement | null {
  return null;
}
