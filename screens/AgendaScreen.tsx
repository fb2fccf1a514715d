// TODO: implement.
import type { ReactElement } from 'react';

/** A screen. */
export function AgendaScreen(): ReactElement | null {
  return null;
}
