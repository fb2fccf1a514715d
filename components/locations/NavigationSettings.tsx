// TODO: implement.
import type { ReactElement } from 'react';

/** The "Navigation" section of Settings; nothing on Android. */
export function NavigationSettings(): ReactElement | null {
  return null;
}
