// TODO: implement.
import type { ReactElement } from 'react';

/** A screen. */
export function TodosScreen(): ReactElement | null {
  return null;
}
