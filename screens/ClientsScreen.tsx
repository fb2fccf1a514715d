// TODO: implement.
import type { ReactElement } from 'react';

/** A screen. */
export function ClientsScreen(): ReactElement | null {
  return null;
}
