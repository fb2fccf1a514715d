// TODO: implement.
import type { ReactElement } from 'react';

/** A screen. */
export function LocationsScreen(): ReactElement | null {
  return null;
}
