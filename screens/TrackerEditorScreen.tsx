// TODO: implement.
import type { ReactElement } from 'react';

/** A screen. */
export function TrackerEditorScreen(): ReactElement | null {
  return null;
}
