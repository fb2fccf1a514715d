// TODO: implement.
import type { ReactElement } from 'react';

/** A screen. */
export function IcsImportScreen(): ReactElement | null {
  return null;
}
