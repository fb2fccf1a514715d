// TODO: implement.
import type { Client } from '@/types/client.types';
import type { LocalDate } from '@/types/date.types';

/** Returns, for example, "$40 an hour", or null without a rate on `date`. */
export function formatCurrentRate(_client: Client, _date: LocalDate): string | null {
  return null;
}
