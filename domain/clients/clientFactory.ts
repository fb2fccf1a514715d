import type { Client } from '@/types/client.types';

export function createClient(id: string, name = ''): Client {
  return {
    id,
    name,
    phone: null,
    note: null,
    photoUri: null,
    deviceContactId: null,
    locationId: null,
    rates: [],
    payments: [],
  };
}
