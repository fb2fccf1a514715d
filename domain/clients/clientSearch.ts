import type { Client } from '@/types/client.types';
import type { RecordMap } from '@/types/planner.types';
import { memoizeByIdentity } from '@/utils/memoize';
import { createSearchMatcher, normalizeSearchText, sortByName } from '@/utils/text';

import { removePhoneFormatting } from './phoneNumber';

export const getSortedClients = memoizeByIdentity((clients: RecordMap<Client>) =>
  sortByName(clients.values()),
);

const getSearchFields = memoizeByIdentity(({ name, phone, note }: Client) => ({
  text: normalizeSearchText([name, phone, note].join(' ')),
  phoneDigits: removePhoneFormatting(phone ?? ''),
}));

/** Returns, in name order, the clients whose name, phone or note match `query`. */
export function searchClients(clients: RecordMap<Client>, query: string): readonly Client[] {
  const sortedClients = getSortedClients(clients);
  if (query.trim() === '') return sortedClients;

  const isTextMatch = createSearchMatcher(query);
  const queryDigits = removePhoneFormatting(query);
  const isPhoneQuery = /^\+?\d+$/.test(queryDigits);
  return sortedClients.filter((client) => {
    const { text, phoneDigits } = getSearchFields(client);
    return isTextMatch(text) || (isPhoneQuery && phoneDigits.includes(queryDigits));
  });
}
