import { act, fireEvent, screen, within } from '@testing-library/react-native';
import times from 'lodash/times';

import { createEventFixture } from '@/dev/data/recordFixtures';
import { listBlockLabels, listVisibleDates, pressDay, swipePage } from '@/test/support/calendar';
import { pickDateTime, pressButton, pressRadio } from '@/test/support/interactions';
import { advanceTime, renderApp, setAppState } from '@/test/support/renderApp';

const ALL_DAY = { allDay: true, start: '2027-03-09T00:00', durationMin: 1440 };

describe('navigation', () => {
  it('shows the next week after a swipe', async () => {
    await renderApp();

    await swipePage(1);

    expect(listVisibleDates()[0]).toBe('2027-03-15');
  });

  it('returns to today', async () => {
    await renderApp();
    await swipePage(-1);

    await pressButton('Today');

    expect(listVisibleDates()[0]).toBe('2027-03-08');
  });

  it('goes to a picked date', async () => {
    const services = await renderApp();

    await pickDateTime(services, /^Go to date/, '2031-07-04');

    expect(listVisibleDates()[0]).toBe('2031-06-30');
  });

  it('keeps the focused date through every view', async () => {
    await renderApp();
    await swipePage(1);

    await pressRadio('Year');
    await pressRadio('Month');
    await pressRadio('Day');

    expect(listVisibleDates()).toEqual(['2027-03-17']);
  });

  it('opens a month from the year view', async () => {
    await renderApp();
    await pressRadio('Year');

    await pressButton('July 2027');

    expect(screen.getByRole('button', { name: 'Saturday 31 July, 0 events' })).toBeOnTheScreen();
  });

  it('opens a day from the month view', async () => {
    await renderApp();
    await pressRadio('Month');

    await pressDay('2027-03-23');

    expect(listVisibleDates()).toEqual(['2027-03-23']);
  });
});

describe('drawing', () => {
  it('draws an event past midnight on both days', async () => {
    await renderApp({
      records: { events: [createEventFixture({ start: '2027-03-09T22:00', durationMin: 180 })] },
    });

    expect(listVisibleDates().filter((date) => listBlockLabels(date).length > 0)).toEqual([
      '2027-03-09',
      '2027-03-10',
    ]);
  });

  it('draws an all-day event in the strip under its date', async () => {
    await renderApp({ records: { events: [createEventFixture(ALL_DAY)] } });

    expect(within(screen.getByTestId('header-2027-03-09')).getByText('Gym')).toBeOnTheScreen();
  });

  it('lists the all-day events that do not fit the strip', async () => {
    await renderApp({ records: { events: times(4, () => createEventFixture(ALL_DAY)) } });

    await pressButton('2 more all day');

    expect(screen.getAllByRole('button', { name: 'Gym' })).toHaveLength(4);
  });

  it('counts the events that do not fit a month cell', async () => {
    await renderApp({ records: { events: times(7, () => createEventFixture()) } });

    await pressRadio('Month');

    expect(within(screen.getByTestId('day-2027-03-09')).getByText('+4')).toBeOnTheScreen();
  });

  it('counts an event across New Year once in the year view', async () => {
    await renderApp({
      records: {
        events: [
          createEventFixture({ start: '2026-12-31T23:30' }),
          createEventFixture({ start: '2027-12-31T23:30' }),
        ],
      },
    });

    await pressRadio('Year');

    expect(screen.getByText('1 event')).toBeOnTheScreen();
  });

  it('moves the now line to the next day at midnight', async () => {
    await renderApp({ now: '2027-03-10T23:59:59' });

    await advanceTime(1000);

    expect(
      within(screen.getByTestId('column-2027-03-11')).getByTestId('now-line'),
    ).toBeOnTheScreen();
  });
});

it('offers "Add event" on a day to screen readers', async () => {
  await renderApp();

  await act(async () =>
    fireEvent(screen.getByTestId('day-2027-03-12'), 'accessibilityAction', {
      nativeEvent: { actionName: 'addEvent' },
    }),
  );

  expect(screen.getByText('Friday 12 March')).toBeOnTheScreen();
});

describe('after a time zone change', () => {
  it('reloads the app on foreground', async () => {
    const { device } = await renderApp();
    device.getTimeZone.mockReturnValue('Pacific/Chatham');

    await setAppState('active');

    expect(device.reloadApp).toHaveBeenCalledTimes(1);
  });

  it('does not reload while an editor is open', async () => {
    const { device } = await renderApp();
    await pressButton('Add event');
    await pressButton('One-time event');
    device.getTimeZone.mockReturnValue('Pacific/Chatham');

    await setAppState('active');

    expect(device.reloadApp).not.toHaveBeenCalled();
  });
});
