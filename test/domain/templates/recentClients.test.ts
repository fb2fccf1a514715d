import times from 'lodash/times';

import { createClientFixture, createEventFixture } from '@/dev/data/recordFixtures';
import { listRecentClientIds } from '@/domain/templates/recentClients';
import { createTestPlanner } from '@/test/support/createTestPlanner';

const TODAY = '2027-03-10';
const SLOT = { date: '2027-03-23', time: '16:00' };

/** `startsByClientId` holds one visit for each client that has any. */
function listClientIds(startsByClientId) {
  const planner = createTestPlanner({
    clients: ['bo', 'ada', 'maya', 'omar'].map((id) => createClientFixture({ id, name: id })),
    events: Object.entries(startsByClientId).map(([clientId, start]) =>
      createEventFixture({ start, clientIds: [clientId] }),
    ),
  });
  return listRecentClientIds(planner, SLOT, TODAY);
}

it('orders by the visit nearest to today, then by name', () => {
  expect(listClientIds({ maya: '2027-03-01T09:00', omar: '2027-03-11T09:00' })).toEqual([
    'omar',
    'maya',
    'ada',
    'bo',
  ]);
});

it('starts with the clients who came one week before the slot, nearest time first', () => {
  expect(
    listClientIds({ ada: '2027-03-10T09:00', bo: '2027-03-16T09:00', maya: '2027-03-16T16:00' }),
  ).toEqual(['maya', 'bo', 'ada', 'omar']);
});

it('returns at most 12 clients', () => {
  const planner = createTestPlanner({ clients: times(30, () => createClientFixture()) });

  expect(listRecentClientIds(planner, SLOT, TODAY)).toHaveLength(12);
});
