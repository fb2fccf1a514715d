import { screen } from '@testing-library/react-native';

import { createEventFixture } from '@/dev/data/recordFixtures';
import {
  listBlockLabels,
  listVisibleDates,
  pressSlot,
  toggleCopyMode,
} from '@/test/support/calendar';
import { openMenuSection, pressButton, pressRadio, typeText } from '@/test/support/interactions';
import { renderApp, restartApp } from '@/test/support/renderApp';

describe('check 1: a fresh install', () => {
  it('shows the empty hint', async () => {
    await renderApp();

    expect(screen.getByText('Tap a slot to add an event')).toBeOnTheScreen();
  });

  it('shows 7 days without events', async () => {
    await renderApp();

    expect(listVisibleDates().map(listBlockLabels)).toEqual([[], [], [], [], [], [], []]);
  });

  it('stores nothing', async () => {
    const { repository } = await renderApp();

    expect(repository.writeCount).toBe(0);
  });
});

describe('check 2: an event from a new template', () => {
  async function planGym() {
    const services = await renderApp();
    await openMenuSection('Templates');
    await pressButton('New template');
    await typeText('Name', 'Gym');
    await pressRadio('Green');
    await pressRadio('1 h 30 min');
    await pressButton('Save template');
    await pressButton('Back');
    await pressSlot('2027-03-09', '18:00');
    await pressButton('Gym');
    return services;
  }

  it('appears in green from 18:00 to 19:30', async () => {
    await planGym();

    expect(screen.getByLabelText('Gym, Tue 9 Mar · 18:00 – 19:30')).toHaveStyle({
      borderLeftColor: '#1D9E75',
    });
  });

  it('is still there after a restart', async () => {
    const services = await planGym();

    await restartApp(services);

    expect(listBlockLabels('2027-03-09')).toEqual(['Gym, Tue 9 Mar · 18:00 – 19:30']);
  });
});

describe('check 3: copy mode', () => {
  beforeEach(async () => {
    await renderApp({
      records: {
        events: [createEventFixture({ title: 'Gym', start: '2027-03-09T18:00', durationMin: 90 })],
      },
    });
    await toggleCopyMode();
    await pressButton(/^Gym/);
    await pressSlot('2027-03-11', '18:00');
    await pressSlot('2027-03-13', '10:00');
  });

  it('adds a copy at each tapped slot', () => {
    expect(['2027-03-11', '2027-03-13'].flatMap(listBlockLabels)).toEqual([
      'Gym, Thu 11 Mar · 18:00 – 19:30',
      'Gym, Sat 13 Mar · 10:00 – 11:30',
    ]);
  });

  it('counts the copies', () => {
    expect(screen.getByText('2 copies of Gym')).toBeOnTheScreen();
  });

  it('removes only the last copy on Undo', async () => {
    await pressButton('Undo');

    expect(['2027-03-11', '2027-03-13'].flatMap(listBlockLabels)).toEqual([
      'Gym, Thu 11 Mar · 18:00 – 19:30',
    ]);
  });
});
