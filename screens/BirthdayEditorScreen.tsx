// TODO: implement.
import type { ReactElement } from 'react';

/** A screen. */
export function BirthdayEditorScreen(): ReactElement | null {
  return null;
}
