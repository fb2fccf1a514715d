import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import {
  createClientFixture,
  createLocationFixture,
  createTemplateFixture,
} from '@/dev/data/recordFixtures';
import { listBlockLabels, pressSlot } from '@/test/support/calendar';
import { pressButton, pressRadio, typeText } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

let repository;

beforeEach(async () => {
  ({ repository } = await renderApp({
    records: {
      templates: [createTemplateFixture({ name: 'Maths' })],
      locations: [createLocationFixture({ id: 'home' })],
      clients: [
        createClientFixture({ id: 'ada', name: 'Ada Brook', locationId: 'home' }),
        ...times(23, (index) => createClientFixture({ name: `Client ${index}` })),
        createClientFixture({ name: 'Zoë Carter' }),
      ],
    },
  }));
  await pressSlot('2027-03-11', '14:00');
});

async function searchClients(query) {
  await pressButton('Find or add a client');
  await typeText('Search or add a client', query);
}

it('selects a client who is not among the recent ones, first in the row', async () => {
  await searchClients('zoe');
  await pressRadio('Zoë Carter');

  expect(screen.getAllByRole('radio', { name: /Brook|Carter/ })[0]).toBe(
    screen.getByRole('radio', { name: 'Zoë Carter', checked: true }),
  );
});

it('books a client who is created from the typed name', async () => {
  await searchClients('Leo Vale');
  await pressButton('Add “Leo Vale”');
  await pressButton(/^Maths/);

  expect(listBlockLabels('2027-03-11')).toEqual(['Leo Vale · Maths, Thu 11 Mar · 14:00 – 15:00']);
});

it('deselects the client on a second tap', async () => {
  await pressRadio('Ada Brook');
  await pressRadio('Ada Brook');
  await pressButton(/^Maths/);

  expect(repository.records.events).toMatchObject([{ clientIds: [] }]);
});

it.each([
  ['One-time event', 'Title', 'Save event'],
  ['New template', 'Name', 'Save and add event'],
])('keeps the client and their location through "%s"', async (action, fieldLabel, saveLabel) => {
  await pressRadio('Ada Brook');
  await pressButton(action);
  await typeText(fieldLabel, 'Mock exam');
  await pressButton(saveLabel);

  expect(repository.records.events).toMatchObject([{ clientIds: ['ada'], locationId: 'home' }]);
});
