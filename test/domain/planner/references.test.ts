import {
  createBirthdayFixture,
  createClientFixture,
  createEventFixture,
  createTemplateFixture,
} from '@/dev/data/recordFixtures';
import { deleteReferencedRecord, detachMissingReferences } from '@/domain/planner/references';
import { createTestPlanner } from '@/test/support/createTestPlanner';

const event = createEventFixture({ templateId: 'gym', clientIds: ['maya', 'omar'] });
const birthday = createBirthdayFixture({ clientId: 'maya' });
const planner = createTestPlanner({
  templates: [createTemplateFixture({ id: 'gym' })],
  clients: [createClientFixture({ id: 'maya' }), createClientFixture({ id: 'omar' })],
  events: [event, createEventFixture()],
  birthdays: [birthday],
});

it('keeps the values of the events of a deleted template', () => {
  expect(deleteReferencedRecord(planner, 'templates', 'gym').events.put).toEqual([
    { ...event, templateId: null },
  ]);
});

it('detaches a deleted client from every collection in one change set', () => {
  expect(deleteReferencedRecord(planner, 'clients', 'maya')).toMatchObject({
    clients: { remove: ['maya'] },
    events: { put: [{ clientIds: ['omar'] }] },
    birthdays: { put: [{ clientId: null }] },
  });
});

it('keeps a reference to a record of the same change set', () => {
  const changeSet = {
    clients: { put: [createClientFixture({ id: 'iris' })] },
    events: { put: [createEventFixture({ clientIds: ['iris', 'maya'] })] },
  };

  expect(detachMissingReferences(planner, changeSet)).toEqual(changeSet);
});
