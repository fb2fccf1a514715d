import { formatShortTitle } from '@/components/calendar/eventLabels';
import { createClientFixture, createEventFixture } from '@/dev/data/recordFixtures';
import { createTestPlanner } from '@/test/support/createTestPlanner';

const NAMES_BY_ID = { omar: 'Omar Reed', lind: 'Maya Lind', cruz: 'Maya Cruz', hale: 'Mrs Hale' };
const { clients } = createTestPlanner({
  clients: Object.entries(NAMES_BY_ID).map(([id, name]) => createClientFixture({ id, name })),
});

it.each([
  ['the first name of the only client', ['omar'], 'Omar'],
  ['the full name when another client has that first name', ['lind'], 'Maya Lind'],
  ['the full name when it starts with a form of address', ['hale'], 'Mrs Hale'],
  ['the title for several clients', ['omar', 'lind'], 'Maths'],
  ['the title without a client', [], 'Maths'],
])('shows %s', (_description, clientIds, expectedText) => {
  expect(formatShortTitle(createEventFixture({ title: 'Maths', clientIds }), clients)).toBe(
    expectedText,
  );
});
