import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import {
  createBirthdayFixture,
  createClientFixture,
  createEventFixture,
  createLocationFixture,
  createTrackerFixture,
  createWeeklyRuleFixture,
} from '@/dev/data/recordFixtures';
import { renderAgenda, scrollAgenda, withinNextEventCard } from '@/test/support/agenda';
import { openTab, pickDateTime, pressButton } from '@/test/support/interactions';
import { advanceTime, setAppState } from '@/test/support/renderApp';

const maths = createEventFixture({
  title: 'Maths',
  start: '2027-03-10T10:00',
  durationMin: 90,
  clientIds: ['maya'],
  locationId: 'home',
});
const lunch = createEventFixture({ title: 'Lunch', start: '2027-03-10T12:30', locationId: 'cafe' });
const records = {
  clients: [createClientFixture({ id: 'maya', name: 'Maya Lind', phone: '+1 555 0142' })],
  locations: [
    createLocationFixture({
      id: 'home',
      name: 'Home',
      address: '14 Linden Street',
      lat: 52.5,
      lng: 13.4,
    }),
    createLocationFixture({ id: 'cafe', name: 'Café Nord', lat: 48.1, lng: 11.5 }),
  ],
  events: [maths, lunch],
};

describe('the next-event card', () => {
  it('reads out the countdown, the client, the time and the address', async () => {
    await renderAgenda(records);

    expect(
      screen.getByLabelText(
        'Next · in 19 min, Maya Lind · Maths, 10:00 – 11:30 · 14 Linden Street',
      ),
    ).toBeOnTheScreen();
  });

  it('moves to the following event while the app stays open', async () => {
    await renderAgenda(records, '2027-03-10T10:15:58');

    await advanceTime(2000);

    expect(withinNextEventCard().getByText('Lunch')).toBeOnTheScreen();
  });

  it('navigates in one tap', async () => {
    const { navigationLinks } = await renderAgenda(records);

    await pressButton('Navigate to Home');

    expect(navigationLinks.openUrl).toHaveBeenCalledWith(
      expect.stringContaining('52.500000,13.400000'),
    );
  });

  it.each([
    ['Call Maya Lind', 'openDialer'],
    ['Message Maya Lind', 'openMessages'],
  ])('offers "%s"', async (label, method) => {
    const { phoneLinks } = await renderAgenda(records);

    await pressButton(label);

    expect(phoneLinks[method]).toHaveBeenCalledWith('+15550142');
  });

  it('is followed by "Nothing else today" when it shows the last event of today', async () => {
    await renderAgenda({ ...records, events: [maths] });

    expect(screen.getByText('Nothing else today')).toBeOnTheScreen();
  });

  it('has no actions without a location or a phone', async () => {
    await renderAgenda({ events: [createEventFixture({ start: '2027-03-10T10:00' })] });

    expect(withinNextEventCard().queryByLabelText(/^(Navigate|Call|Message)/)).toBeNull();
  });
});

describe('a row', () => {
  it('opens its event', async () => {
    await renderAgenda(records);

    await pressButton('Lunch, Wed 10 Mar · 12:30 – 13:30, Café Nord');

    expect(screen.getByRole('heading', { name: 'Lunch' })).toBeOnTheScreen();
  });

  it('navigates in one tap', async () => {
    const { navigationLinks } = await renderAgenda(records);

    await pressButton('Navigate to Café Nord');

    expect(navigationLinks.openUrl).toHaveBeenCalledWith(
      expect.stringContaining('48.100000,11.500000'),
    );
  });

  it('strikes through a cancelled visit', async () => {
    await renderAgenda({ ...records, events: [{ ...maths, status: 'cancelled' }] });

    const row = within(screen.getByLabelText(/, Cancelled,/));

    expect(row.getByText('Maya Lind · Maths')).toHaveStyle({ textDecorationLine: 'line-through' });
  });

  it('shows a birthday', async () => {
    await renderAgenda({ birthdays: [createBirthdayFixture({ name: 'Sam', year: 1993 })] });

    expect(screen.getByLabelText('Sam turns 34, Thu 11 Mar, Birthday')).toBeOnTheScreen();
  });

  it('completes a due tracker', async () => {
    const { repository } = await renderAgenda({
      trackers: [createTrackerFixture({ lastDoneDate: '2027-02-18' })],
    });

    await pressButton('Lenses due, Wed 10 Mar, Tracker');
    await pressButton(/Done today/);

    expect(repository.records.trackers[0].lastDoneDate).toBe('2027-03-10');
  });
});

describe('the start time of a row', () => {
  async function findTimeInsideCard(fontScale) {
    const window = { ...Dimensions.get('window'), fontScale };
    const dimensionsSpy = jest.spyOn(Dimensions, 'get').mockReturnValue(window);
    await renderAgenda(records);
    dimensionsSpy.mockRestore();
    return within(screen.getByLabelText(/^Lunch, /)).queryByText('12:30');
  }

  it('is beside the card at the default font size', async () => {
    expect(await findTimeInsideCard(1)).toBeNull();
  });

  it('moves into the card at 200%', async () => {
    expect(await findTimeInsideCard(2)).toBeOnTheScreen();
  });
});

describe('moving through time', () => {
  const events = [
    createEventFixture({ title: 'Graduation', start: '2015-07-01T10:00' }),
    createEventFixture({ title: 'Renew passport', start: '2036-05-01T10:00' }),
  ];

  it('lists an event years ahead', async () => {
    await renderAgenda({ events });

    expect(screen.getByRole('heading', { name: 'Thu 1 May 2036' })).toBeOnTheScreen();
  });

  it('reaches an event years back in one tap', async () => {
    await renderAgenda({ events });

    await pressButton('Show earlier days');

    expect(screen.getByText('Graduation')).toBeOnTheScreen();
  });

  it('returns to today', async () => {
    await renderAgenda({ events });
    await pressButton('Show earlier days');

    await pressButton('Today');

    expect(screen.getByText('Nothing left today')).toBeOnTheScreen();
  });

  it('goes to a chosen date', async () => {
    const services = await renderAgenda({ weeklyRules: [createWeeklyRuleFixture()] });

    await pickDateTime(services, /^Go to date/, '2030-01-01');

    expect(screen.getByRole('heading', { name: 'Mon 7 January 2030' })).toBeOnTheScreen();
  });

  it('loads the 41st week at the end of the first page', async () => {
    await renderAgenda({ weeklyRules: [createWeeklyRuleFixture()] });

    await scrollAgenda(4600);

    expect(screen.getByRole('heading', { name: 'Mon 20 December' })).toBeOnTheScreen();
  });
});

describe('an empty agenda', () => {
  it('shows an event that is added from its prompt', async () => {
    await renderAgenda();

    await pressButton('Add an event');
    await pressButton(/^Study/);

    expect(withinNextEventCard().getByText('Study')).toBeOnTheScreen();
  });
});

describe.each([
  ['stays open', () => advanceTime(2000)],
  [
    'is resumed',
    async () => {
      await setAppState('background');
      jest.setSystemTime(new Date('2027-03-11T07:00'));
      await setAppState('active');
    },
  ],
])('when the app %s after midnight', (_name, advancePastMidnight) => {
  beforeEach(async () => {
    await renderAgenda(
      {
        events: [createEventFixture({ start: '2027-03-12T09:00' })],
        trackers: [createTrackerFixture({ lastDoneDate: '2027-02-18' })],
      },
      '2027-03-10T23:59:58',
    );
    await advancePastMidnight();
  });

  it('the Agenda moves to the new date', () => {
    expect(screen.getByText('Thursday 11 March')).toBeOnTheScreen();
    expect(screen.getByText('Tomorrow · Fri 12 March')).toBeOnTheScreen();
  });

  it('the menu counts the tracker as overdue', async () => {
    await pressButton('Menu');

    expect(screen.getByText('1 overdue')).toBeOnTheScreen();
  });

  it('the calendar marks the new date as today', async () => {
    await openTab('Calendar');

    expect(screen.getByTestId('day-2027-03-11')).toHaveAccessibleName(/, today/);
  });
});
