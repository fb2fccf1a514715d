import { screen } from '@testing-library/react-native';

import {
  createClientFixture,
  createEventFixture,
  createLocationFixture,
  createWeeklyRuleFixture,
} from '@/dev/data/recordFixtures';
import { longPressButton, openTab, pressButton, typeText } from '@/test/support/interactions';
import { advanceTime, renderApp } from '@/test/support/renderApp';

const records = {
  clients: [
    createClientFixture({
      id: 'maya',
      name: 'Maya Lind',
      phone: '+1 555 0142',
      locationId: 'home',
    }),
    createClientFixture({
      id: 'chloe',
      name: 'Chloé Marsh',
      note: 'Ring the top bell. '.repeat(20),
    }),
  ],
  locations: [createLocationFixture({ id: 'home', name: 'Home' })],
  events: [createEventFixture({ title: 'Maths', start: '2027-03-10T10:00', clientIds: ['maya'] })],
  weeklyRules: [createWeeklyRuleFixture({ title: 'Piano', clientIds: ['maya'] })],
};

function listLabels(role, name?) {
  return screen.queryAllByRole(role, { name }).map((element) => element.props.accessibilityLabel);
}

async function openClients() {
  const services = await renderApp({ records });
  await openTab('Clients');
  return services;
}

describe('the client list', () => {
  it('prompts for the first client', async () => {
    await renderApp();
    await openTab('Clients');

    expect(screen.getByText('Add your first client')).toBeOnTheScreen();
  });

  it('shows each client with the next visit, in name order', async () => {
    await openClients();

    expect(listLabels('button', /Marsh|Lind/)).toEqual([
      'Chloé Marsh, Nothing planned',
      'Maya Lind, Next: today, 10:00',
    ]);
  });

  it('moves on to the following visit when one ends', async () => {
    await renderApp({ records, now: '2027-03-10T10:59:59' });
    await openTab('Clients');

    await advanceTime(1000);

    expect(screen.getByText('Next: Mon 15 Mar, 9:00')).toBeOnTheScreen();
  });

  it('filters by the search text', async () => {
    await openClients();

    await typeText('Search clients', 'chloe');

    expect(listLabels('button', /Marsh|Lind/)).toEqual(['Chloé Marsh, Nothing planned']);
  });

  it('says when no client matches', async () => {
    await openClients();

    await typeText('Search clients', 'xyz');

    expect(screen.getByText('No clients found')).toBeOnTheScreen();
  });

  it('restores a deleted client and the references on Undo', async () => {
    const { repository } = await openClients();
    await longPressButton(/^Maya Lind/);
    await pressButton('Delete');
    await pressButton('Delete client');

    await pressButton('Undo');

    expect(repository.records).toMatchObject({
      ...records,
      clients: expect.arrayContaining(records.clients),
    });
  });

  it('deletes nothing when the confirmation is cancelled', async () => {
    const { repository } = await openClients();
    await longPressButton(/^Maya Lind/);
    await pressButton('Delete');

    await pressButton('Cancel');

    expect(repository.writeCount).toBe(0);
  });
});

describe('the client detail', () => {
  async function openDetail(name = /^Maya Lind/) {
    const services = await openClients();
    await pressButton(name);
    return services;
  }

  it('lists three upcoming events, weekly occurrences included', async () => {
    await openDetail();

    expect(listLabels('button', /^(Maths|Piano), /)).toEqual([
      'Maths, Wed 10 Mar · 10:00 – 11:00',
      'Piano, Mon 15 Mar · 9:00 – 10:00',
      'Piano, Mon 22 Mar · 9:00 – 10:00',
    ]);
  });

  it('adds ten events on "Show more"', async () => {
    await openDetail();

    await pressButton('Show more');

    expect(listLabels('button', /^(Maths|Piano), /)).toHaveLength(13);
  });

  it('opens the detail of an upcoming event', async () => {
    await openDetail();

    await pressButton(/^Piano, Mon 15 Mar/);

    expect(screen.getByRole('heading', { name: 'Piano' })).toBeOnTheScreen();
  });

  it.each([
    ['Call', 'openDialer'],
    ['Message', 'openMessages'],
  ])('passes the unformatted number on %s', async (label, method) => {
    const { phoneLinks } = await openDetail();

    await pressButton(label);

    expect(phoneLinks[method]).toHaveBeenCalledWith('+15550142');
  });

  it('reports a missing messaging app', async () => {
    const { phoneLinks } = await openDetail();
    phoneLinks.openMessages.mockRejectedValue(new Error('No Activity found'));

    await pressButton('Message');

    expect(screen.getByText('No messaging app found')).toBeOnTheScreen();
  });

  it('navigates to the default location', async () => {
    const { navigationLinks } = await openDetail();

    await pressButton('Navigate');

    expect(navigationLinks.openUrl).toHaveBeenCalledWith(
      expect.stringContaining('52.520000,13.405000'),
    );
  });

  it('shows all of a long note on request', async () => {
    await openDetail(/^Chloé Marsh/);

    await pressButton('Read the whole note');

    expect(screen.getByText(/^Ring the top bell/).props.numberOfLines).toBeUndefined();
  });

  it('starts a booking from the empty list of upcoming events', async () => {
    await openDetail(/^Chloé Marsh/);
    await pressButton('Nothing planned, Book a visit');

    expect(screen.getByRole('heading', { name: 'Book Chloé Marsh' })).toBeOnTheScreen();
  });

  it('disables the actions that lack a phone or a location', async () => {
    await openDetail(/^Chloé Marsh/);

    for (const name of ['Call', 'Message', 'Navigate'])
      expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe("an event's client row", () => {
  it('calls the client', async () => {
    const { phoneLinks } = await renderApp({ records });
    await pressButton(/^Maya Lind · Maths/);

    await pressButton('Call Maya Lind');

    expect(phoneLinks.openDialer).toHaveBeenCalledWith('+15550142');
  });

  it('opens the client detail', async () => {
    await renderApp({ records });
    await pressButton(/^Maya Lind · Maths/);

    await pressButton('Maya Lind, +1 555 0142');

    expect(screen.getByRole('heading', { name: 'Maya Lind' })).toBeOnTheScreen();
  });
});
