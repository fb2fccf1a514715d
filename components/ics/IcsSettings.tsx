// TODO: implement.
import type { ReactElement } from 'react';

/** The "Calendar files" section of Settings: import and export. */
export function IcsSettings(): ReactElement | null {
  return null;
}
