// TODO: implement.
import type { ReactElement } from 'react';

/** A screen. */
export function ClientDetailScreen(): ReactElement | null {
  return null;
}
