import { act, screen } from '@testing-library/react-native';

import { RECONCILE_DELAY_MS } from '@/components/reminders/createReminderReconciler';
import {
  createClientFixture,
  createEventFixture,
  createLocationFixture,
  createTrackerFixture,
  createWeeklyRuleFixture,
} from '@/dev/data/recordFixtures';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { pressSlot } from '@/test/support/calendar';
import { openMenuSection, pressButton } from '@/test/support/interactions';
import { advanceTime, renderApp, restartApp, setAppState } from '@/test/support/renderApp';

const records = {
  clients: [createClientFixture({ id: 'maya' }), createClientFixture({ id: 'omar' })],
  locations: [createLocationFixture({ id: 'city-gym' })],
  trackers: [createTrackerFixture()],
  events: [
    createEventFixture({
      id: 'gym',
      start: '2027-03-11T18:00',
      reminderLeadMin: 15,
      locationId: 'city-gym',
      clientIds: ['maya', 'omar'],
    }),
  ],
  weeklyRules: [
    createWeeklyRuleFixture({
      id: 'yoga',
      weekdays: [5],
      endDate: '2027-03-19',
      reminderLeadMin: 30,
    }),
  ],
};
const GYM = '2027-03-11T17:45 Gym';
const FIRST_YOGA = '2027-03-12T08:30 Yoga';
const SECOND_YOGA = '2027-03-19T08:30 Yoga';

async function launchApp(initialRecords: object = records) {
  const services = await renderApp({ services: createFakeServices(initialRecords) });
  await advanceTime(RECONCILE_DELAY_MS);
  return services;
}

async function waitForPendingLabels(notifications) {
  await advanceTime(RECONCILE_DELAY_MS);
  return notifications.listPendingLabels();
}

async function deleteEvent(name) {
  await pressButton(name);
  await pressButton('Delete');
}

describe('the pending reminders', () => {
  let services;
  let notifications;

  beforeEach(async () => {
    services = await launchApp();
    notifications = services.notifications;
  });

  it('are scheduled at launch', () => {
    expect(notifications.listPendingLabels()).toEqual([GYM, FIRST_YOGA, SECOND_YOGA]);
  });

  it('are not scheduled again at the next launch', async () => {
    await restartApp(services);
    await advanceTime(RECONCILE_DELAY_MS);

    expect(notifications.scheduleReminders).toHaveBeenCalledTimes(1);
  });

  it('follow a moved event', async () => {
    await pressButton(/^Gym, /);
    await pressButton('More');
    await pressButton('Move to…');
    await pressSlot('2027-03-13', '10:00');

    expect(await waitForPendingLabels(notifications)).toEqual([
      FIRST_YOGA,
      '2027-03-13T09:45 Gym',
      SECOND_YOGA,
    ]);
  });

  it('exclude a deleted event', async () => {
    await deleteEvent(/^Gym, /);

    expect(await waitForPendingLabels(notifications)).toEqual([FIRST_YOGA, SECOND_YOGA]);
  });

  it('include it again after Undo', async () => {
    await deleteEvent(/^Gym, /);
    await advanceTime(RECONCILE_DELAY_MS);
    await pressButton('Undo');

    expect(await waitForPendingLabels(notifications)).toEqual([GYM, FIRST_YOGA, SECOND_YOGA]);
  });

  it('keep an event whose deletion was not stored', async () => {
    services.repository.failWrites = true;
    await deleteEvent(/^Gym, /);

    expect(await waitForPendingLabels(notifications)).toEqual([GYM, FIRST_YOGA, SECOND_YOGA]);
  });

  it('exclude a skipped occurrence', async () => {
    await deleteEvent(/^Yoga, /);
    await pressButton(/^This one/);

    expect(await waitForPendingLabels(notifications)).toEqual([GYM, SECOND_YOGA]);
  });

  it('exclude a paused rule', async () => {
    await openMenuSection('Weekly events');
    await pressButton('Pause Yoga');

    expect(await waitForPendingLabels(notifications)).toEqual([GYM]);
  });

  it('exclude a cancelled visit', async () => {
    await pressButton(/^Gym, /);
    await pressButton('More');
    await pressButton('Mark as cancelled');

    expect(await waitForPendingLabels(notifications)).toEqual([FIRST_YOGA, SECOND_YOGA]);
  });

  it('are untouched during the tap that changes them', async () => {
    await deleteEvent(/^Gym, /);

    expect(notifications.listPendingLabels()).toContain(GYM);
  });

  it('are reconciled once for a burst of commits', async () => {
    notifications.listPendingReminders.mockClear();
    await deleteEvent(/^Gym, /);
    await pressButton('Undo');
    await advanceTime(5 * RECONCILE_DELAY_MS);

    expect(notifications.listPendingReminders).toHaveBeenCalledTimes(1);
  });

  it('are reconciled at once when the app enters the background', async () => {
    await deleteEvent(/^Gym, /);
    await setAppState('background');

    expect(notifications.listPendingLabels()).toEqual([FIRST_YOGA, SECOND_YOGA]);
  });

  it('produce a message when the system refuses a change', async () => {
    notifications.cancelReminders.mockRejectedValueOnce(new Error('Failed to cancel'));
    await deleteEvent(/^Gym, /);
    await advanceTime(RECONCILE_DELAY_MS);

    expect(screen.getByText("Couldn't update your reminders")).toBeOnTheScreen();
  });

  it('are corrected on foreground after a refused change', async () => {
    notifications.cancelReminders.mockRejectedValueOnce(new Error('Failed to cancel'));
    await deleteEvent(/^Gym, /);
    await setAppState('background');
    await setAppState('active');

    expect(await waitForPendingLabels(notifications)).toEqual([FIRST_YOGA, SECOND_YOGA]);
  });
});

it('stays within the platform limit while it replaces a full list', async () => {
  const { notifications } = await launchApp({
    weeklyRules: [createWeeklyRuleFixture({ weekdays: [1, 3, 5], reminderLeadMin: 0 })],
  });

  jest.setSystemTime(new Date('2027-04-10T12:00'));
  await setAppState('active');

  expect((await waitForPendingLabels(notifications))[0]).toBe('2027-04-12T09:00 Yoga');
  expect(notifications.peakPendingCount).toBe(60);
});

describe('a tapped notification', () => {
  async function emitResponse(target, action = 'open') {
    const services = await launchApp();
    await act(async () => services.notifications.emitResponse({ target, action }));
    return services;
  }

  it('opens its event', async () => {
    await emitResponse({ type: 'event', eventId: 'gym' });

    expect(screen.getByRole('heading', { name: 'Gym' })).toBeOnTheScreen();
  });

  it('opens its occurrence from a cold start', async () => {
    const services = createFakeServices(records);
    services.notifications.emitResponse({
      target: { type: 'event', eventId: 'yoga@2027-03-19' },
      action: 'open',
    });

    await renderApp({ services });

    expect(screen.getByText(/^Fri 19 Mar · 9:00 – 10:00/)).toBeOnTheScreen();
  });

  it('says so when its event no longer exists', async () => {
    await emitResponse({ type: 'event', eventId: 'deleted' }, 'navigate');

    expect(screen.getByText('Event not found')).toBeOnTheScreen();
  });

  it('opens directions for its Navigate action', async () => {
    const { navigationLinks } = await emitResponse({ type: 'event', eventId: 'gym' }, 'navigate');

    expect(navigationLinks.openUrl).toHaveBeenCalledWith(
      expect.stringContaining('52.520000,13.405000'),
    );
  });

  it('opens the trackers of its date', async () => {
    await emitResponse({ type: 'markers', date: '2027-03-21' });

    expect(screen.getByText(/^Lenses/)).toBeOnTheScreen();
  });
});
