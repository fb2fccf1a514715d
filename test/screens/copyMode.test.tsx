import { screen } from '@testing-library/react-native';

import {
  createClientFixture,
  createEventFixture,
  createTemplateFixture,
  createWeeklyRuleFixture,
} from '@/dev/data/recordFixtures';
import {
  listBlockLabels,
  pressDay,
  pressSlot,
  swipePage,
  toggleCopyMode,
} from '@/test/support/calendar';
import { openTab, pressButton, pressRadio, typeText } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const gym = createEventFixture({ title: 'Gym', start: '2027-03-09T18:00' });

function listStoredStarts({ repository }) {
  return repository.records.events.map((event) => event.start);
}

describe('with an event as the source', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ records: { events: [gym] } });
    await pressButton(/^Gym/);
    await pressButton('Copy to…');
  });

  it('highlights the source', () => {
    expect(screen.getByTestId('source-outline')).toBeOnTheScreen();
  });

  it('outlines a copy that overlaps an event', async () => {
    await pressSlot('2027-03-09', '18:30');

    expect(screen.getByTestId('overlap-outline')).toBeOnTheScreen();
  });

  it('survives paging', async () => {
    await swipePage(1);

    await pressSlot('2027-03-16', '07:00');

    expect(listBlockLabels('2027-03-16')).toEqual(['Gym, Tue 16 Mar · 7:00 – 8:00']);
  });

  it("keeps the source's start time in month view", async () => {
    await pressRadio('Month');

    await pressDay('2027-03-16');

    expect(listStoredStarts(services)).toEqual(['2027-03-09T18:00', '2027-03-16T18:00']);
  });

  it('does not count a copy whose write failed', async () => {
    await pressSlot('2027-03-11', '18:00');
    services.repository.failWrites = true;

    await pressSlot('2027-03-12', '18:00');

    expect(screen.getByText('1 copy of Gym')).toBeOnTheScreen();
  });

  it('opens the template picker again after Done', async () => {
    await pressButton('Done');

    await pressSlot('2027-03-11', '18:00');

    expect(screen.getByRole('heading', { name: 'Add event' })).toBeOnTheScreen();
  });
});

describe('with a template as the source', () => {
  const templates = [
    createTemplateFixture({ name: 'Early', defaultStart: '06:00' }),
    createTemplateFixture({ name: 'Late', defaultStart: '14:00' }),
  ];

  it('switches template without leaving', async () => {
    const services = await renderApp({ records: { templates } });
    await pressRadio('Month');
    await toggleCopyMode();
    await pressButton('Use a template');
    await pressButton(/^Early, /);
    await pressDay('2027-03-15');

    await pressButton(/^Switch template/);
    await pressButton(/^Late, /);
    await pressDay('2027-03-16');

    expect(listStoredStarts(services)).toEqual(['2027-03-15T06:00', '2027-03-16T14:00']);
  });

  it('makes a new template the source, for the same client', async () => {
    await renderApp({ records: { clients: [createClientFixture({ name: 'Maya Lind' })] } });
    await openTab('Clients');
    await pressButton(/^Maya Lind/);
    await pressButton('Book');
    await pressButton('New template');
    await typeText('Name', 'Boxing');

    await pressButton('Save template');
    await pressSlot('2027-03-12', '10:00');

    expect(listBlockLabels('2027-03-12')).toEqual([
      'Maya Lind · Boxing, Fri 12 Mar · 10:00 – 11:00',
    ]);
  });

  it('books for the client whose detail started it', async () => {
    await renderApp({
      records: { templates, clients: [createClientFixture({ name: 'Maya Lind' })] },
    });
    await openTab('Clients');
    await pressButton(/^Maya Lind/);

    await pressButton('Book');
    await pressButton(/^Early, /);
    await pressSlot('2027-03-12', '10:00');

    expect(listBlockLabels('2027-03-12')).toEqual([
      'Maya Lind · Early, Fri 12 Mar · 10:00 – 11:00',
    ]);
  });
});

describe('copying a week', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({
      records: { events: [gym], weeklyRules: [createWeeklyRuleFixture()] },
    });
    await toggleCopyMode();
    await pressButton('Copy this week');
    await pressRadio('3 times');
  });

  it('shows the count and the omissions first', () => {
    expect(
      screen.getByText('Adds 3 events to 15 Mar – 4 Apr 2027. Leaves out 1 weekly event.'),
    ).toBeOnTheScreen();
  });

  it('is one commit', async () => {
    await pressButton('Copy 3 events');

    expect(services.repository.writeCount).toBe(1);
  });

  it('is reverted by one undo', async () => {
    await pressButton('Copy 3 events');

    await pressButton('Undo');

    expect(services.repository.records.events).toEqual([gym]);
  });
});

describe('"Move to…"', () => {
  async function startMoving(records, title) {
    const services = await renderApp({ records });
    await pressButton(title);
    await pressButton('More');
    await pressButton('Move to…');
    return services;
  }

  it('moves an event to a slot on another page', async () => {
    const services = await startMoving({ events: [gym] }, /^Gym/);

    await swipePage(1);
    await pressSlot('2027-03-18', '07:30');

    expect(listStoredStarts(services)).toEqual(['2027-03-18T07:30']);
  });

  it('schedules a cancelled event again', async () => {
    const { repository } = await startMoving({ events: [{ ...gym, status: 'cancelled' }] }, /^Gym/);

    await pressSlot('2027-03-12', '07:30');

    expect(repository.records.events).toMatchObject([{ status: 'scheduled' }]);
  });

  it('moves only one occurrence of a weekly event', async () => {
    const { repository } = await startMoving(
      { weeklyRules: [createWeeklyRuleFixture({ weekdays: [1], time: '09:00' })] },
      /^Yoga/,
    );

    await pressDay('2027-03-09');

    expect(repository.records).toMatchObject({
      events: [{ start: '2027-03-09T09:00', occurrenceDate: '2027-03-08' }],
      weeklyRules: [{ weekdays: [1], skippedDates: ['2027-03-08'] }],
    });
  });
});
