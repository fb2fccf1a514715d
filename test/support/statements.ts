import { createClientFixture, createEventFixture } from '@/dev/data/recordFixtures';
import { getStatement } from '@/domain/statements/statement';
import type { ClientRate } from '@/types/client.types';

import { createTestPlanner } from './createTestPlanner';

/** $40 an hour from 1 January 2027, with `fields` replacing the defaults. */
export function createRate(fields: Partial<ClientRate> = {}): ClientRate {
  return {
    fromDate: '2027-01-01',
    amountMinorUnits: 4000,
    currency: 'USD',
    unit: 'hour',
    ...fields,
  };
}

/** Maya Lind, with the id "maya" and the default rate. */
export function createRatedClient(fields = {}) {
  return createClientFixture({ id: 'maya', rates: [createRate()], ...fields });
}

/** One hour of Maths with the client "maya". */
export function createVisit(start, fields = {}) {
  return createEventFixture({ title: 'Maths', start, clientIds: ['maya'], ...fields });
}

/** Returns the statement as of 10 March 2027, 09:41. */
export function getTestStatement(client, records, month = '2027-02') {
  return getStatement(createTestPlanner(records), client, month, '2027-03-10T09:41');
}
