import {
  createClientFixture,
  createEventFixture,
  createLocationFixture,
  createWeeklyRuleFixture,
} from '@/dev/data/recordFixtures';
import { formatEventSubtitle } from '@/domain/agenda/eventSubtitle';
import { createTestPlanner } from '@/test/support/createTestPlanner';

const planner = createTestPlanner({
  clients: [
    createClientFixture({ id: 'maya', name: 'Maya' }),
    createClientFixture({ id: 'omar', name: 'Omar' }),
  ],
  locations: [
    createLocationFixture({ id: 'gym', name: 'City Gym' }),
    createLocationFixture({ id: 'home', address: '3 Mill Lane' }),
  ],
  weeklyRules: [createWeeklyRuleFixture({ id: 'rule', weekdays: [3] })],
});

it.each([
  ['the address', { locationId: 'home', weeklyRuleId: 'rule' }, '3 Mill Lane'],
  ['the name of a location without an address', { locationId: 'gym' }, 'City Gym'],
  ['several clients', { clientIds: ['maya', 'omar'], locationId: 'gym' }, 'City Gym · Maya, Omar'],
  ['nothing for a sole client, whom the title names', { clientIds: ['maya'] }, ''],
  ['the recurrence', { weeklyRuleId: 'rule', comment: 'Bring a mat' }, 'Every Wednesday'],
  ['the comment on one line', { comment: 'Bring\n\na mat' }, 'Bring a mat'],
  ['the start of a long comment', { comment: 'a'.repeat(2000) }, `${'a'.repeat(99)}…`],
])('returns %s', (_name, fields, expectedText) => {
  expect(formatEventSubtitle(createEventFixture(fields), planner)).toBe(expectedText);
});
