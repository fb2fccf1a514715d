import { screen } from '@testing-library/react-native';

import { createClientFixture, createEventFixture } from '@/dev/data/recordFixtures';
import {
  openMenuSection,
  pressButton,
  pressCheckbox,
  pressRadio,
  typeText,
} from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const records = {
  clients: [
    createClientFixture({ id: 'maya', name: 'Maya Lind' }),
    createClientFixture({ id: 'chloe', name: 'Chloé Marsh' }),
  ],
  events: [createEventFixture({ title: 'Maths', clientIds: ['maya'] })],
};

describe('the client picker', () => {
  async function openPicker() {
    const services = await renderApp({ records });
    await pressButton(/^Maya Lind · Maths/);
    await pressButton('Edit');
    await pressButton('Clients, Maya Lind');
    return services;
  }

  it('lists the selected clients first', async () => {
    await openPicker();

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Maya Lind');
  });

  it('selects several clients', async () => {
    const { repository } = await openPicker();

    await pressCheckbox('Chloé Marsh');
    await pressButton('Done');
    await pressButton('Save event');

    expect(repository.records.events[0].clientIds).toEqual(['maya', 'chloe']);
  });

  it('deselects a client', async () => {
    await openPicker();

    await pressCheckbox(/^Maya Lind/);
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Clients, None' })).toBeOnTheScreen();
  });

  it('creates and selects a client from the typed name', async () => {
    await openPicker();

    await typeText('Search or add a client', ' Leo Vale ');
    await pressButton('Add “Leo Vale”');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Clients, Maya Lind, Leo Vale' })).toBeOnTheScreen();
  });

  it('does not select a client that could not be stored', async () => {
    const { repository } = await openPicker();
    repository.failWrites = true;

    await typeText('Search or add a client', 'Leo Vale');
    await pressButton('Add “Leo Vale”');

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  it('names the limit for a name that is too long', async () => {
    await openPicker();

    await typeText('Search or add a client', 'x'.repeat(61));

    expect(screen.getByText('Use at most 60 characters')).toBeOnTheScreen();
  });

  it('clears a single choice', async () => {
    await renderApp({ records });
    await openMenuSection('Birthdays');
    await pressButton('New birthday');
    await pressButton('Client, None');
    await pressRadio('Chloé Marsh');

    await pressButton('Client, Chloé Marsh');
    await pressButton('No client');

    expect(screen.getByRole('button', { name: 'Client, None' })).toBeOnTheScreen();
  });
});
