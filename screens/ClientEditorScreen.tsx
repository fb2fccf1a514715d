// TODO: implement.
import type { ReactElement } from 'react';

/** A screen. */
export function ClientEditorScreen(): ReactElement | null {
  return null;
}
