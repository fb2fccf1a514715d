// TODO: implement.
import type { Client } from '@/types/client.types';

/** Returns a function that starts copy mode for a client. */
export function useClientBooking(): (client: Client) => void {
  return () => undefined;
}
