import { screen } from '@testing-library/react-native';

import {
  createBirthdayFixture,
  createEventFixture,
  createTrackerFixture,
} from '@/dev/data/recordFixtures';
import {
  openMenuSection,
  pressButton,
  pressRadio,
  toggleSwitch,
  typeText,
} from '@/test/support/interactions';
import { renderApp, setAppState } from '@/test/support/renderApp';

const DENIED_MESSAGE = "Notifications are off for Dittoday, so reminders won't appear.";

let services;

beforeEach(async () => {
  services = await renderApp({
    records: {
      events: [createEventFixture({ start: '2027-03-11T18:00' })],
      trackers: [createTrackerFixture()],
      birthdays: [createBirthdayFixture()],
    },
  });
});

async function flushPendingLabels() {
  await setAppState('background');
  return services.notifications.listPendingLabels();
}

it('asks for no permission while no reminder is set', async () => {
  await setAppState('background');

  expect(services.notifications.permission.requestAccess).not.toHaveBeenCalled();
});

describe('the reminder field', () => {
  beforeEach(async () => {
    await pressButton(/^Gym, /);
    await pressButton('Edit');
    await pressButton('Reminder, None');
  });

  async function enterCustomLead(countText, unitName) {
    await pressRadio('Custom…');
    await typeText('How long before', countText);
    await pressRadio(unitName);
    await pressButton('Set reminder');
  }

  it('asks for permission when a reminder is chosen', async () => {
    await pressRadio('15 min before');

    expect(services.notifications.permission.requestAccess).toHaveBeenCalledTimes(1);
  });

  it('schedules a custom lead', async () => {
    await enterCustomLead('3', 'Hours');
    await pressButton('Save event');

    expect(await flushPendingLabels()).toEqual(['2027-03-11T15:00 Gym']);
  });

  it.each([
    ['5', 'Choose at most 4 weeks'],
    ['1.5', 'Enter a whole number'],
  ])('rejects a lead of %s weeks', async (countText, expectedMessage) => {
    await enterCustomLead(countText, 'Weeks');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  describe('with the permission denied', () => {
    beforeEach(async () => {
      services.notifications.permission.answer = 'denied';
      await pressRadio('15 min before');
    });

    it('says so', () => {
      expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    });

    it('offers the system settings', async () => {
      await pressButton('Open settings');

      expect(services.device.openSystemSettings).toHaveBeenCalledTimes(1);
    });

    it('schedules nothing', async () => {
      await pressButton('Save event');

      expect(await flushPendingLabels()).toEqual([]);
    });

    it('schedules the saved reminder once access is granted', async () => {
      await pressButton('Save event');
      await setAppState('background');
      services.notifications.permission.status = 'granted';

      expect(await flushPendingLabels()).toEqual(['2027-03-11T17:45 Gym']);
    });
  });
});

describe('the reminder settings', () => {
  beforeEach(() => openMenuSection('Settings'));

  it.each([
    [/^Tracker reminders/, '2027-03-21T09:00 Lenses due today'],
    [/^Birthday reminders/, "2027-03-11T09:00 Sam's birthday"],
  ])('schedule reminders for the switch %s', async (switchName, expectedLabel) => {
    await toggleSwitch(switchName);

    expect((await flushPendingLabels())[0]).toBe(expectedLabel);
  });

  it('say when the permission is denied', async () => {
    services.notifications.permission.answer = 'denied';
    await toggleSwitch(/^Tracker reminders/);

    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
  });
});
