// TODO: implement.
import type { ReactElement } from 'react';

/** A screen. */
export function LocationEditorScreen(): ReactElement | null {
  return null;
}
