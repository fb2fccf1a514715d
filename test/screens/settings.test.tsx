import { screen } from '@testing-library/react-native';

import {
  createEventFixture,
  createTodoFixture,
  createTrackerFixture,
} from '@/dev/data/recordFixtures';
import { listBlockLabels, listVisibleDates } from '@/test/support/calendar';
import { openTab, pressButton, pressCheckbox, pressRadio } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { performAccessibilityAction, renderSettings } from '@/test/support/settings';

async function chooseOption(label) {
  const services = await renderSettings({
    events: [createEventFixture({ title: 'Gym', start: '2027-03-10T18:00' })],
  });
  await pressRadio(label);
  await pressButton('Back');
  return services;
}

describe('days in week view', () => {
  it.each([
    [7, 'increment', '8 days'],
    [7, 'decrement', '6 days'],
    [1, 'decrement', '1 day'],
  ])('at %d, a screen reader’s %s gives "%s"', async (weekDays, actionName, expectedText) => {
    await renderSettings({ settings: { weekDays } });

    await performAccessibilityAction('Days in week view', actionName);

    expect(screen.getByLabelText('Days in week view')).toHaveAccessibilityValue({
      text: expectedText,
    });
  });
});

describe('a week that starts on Sunday', () => {
  it('applies to the week view', async () => {
    await chooseOption('Sun');

    expect(listVisibleDates()[0]).toBe('2027-03-07');
  });

  it('applies to the month view', async () => {
    await chooseOption('Sun');

    await pressRadio('Month');

    expect(screen.getAllByTestId(/^day-\d/)[0].props.testID).toBe('day-2027-02-28');
  });

  it('applies to the date picker', async () => {
    const { dateTimePicker } = await chooseOption('Sun');

    await pressButton(/^Go to date/);

    expect(dateTimePicker.openDialog).toHaveBeenCalledWith(
      expect.objectContaining({ weekStart: 7 }),
    );
  });
});

describe('the 12-hour clock', () => {
  it('applies to the calendar', async () => {
    await chooseOption('12 h');

    expect(listBlockLabels('2027-03-10')).toEqual(['Gym, Wed 10 Mar · 6:00 PM – 7:00 PM']);
  });

  it('applies to the Agenda', async () => {
    await chooseOption('12 h');

    await openTab('Agenda');

    expect(screen.getByText('6:00 PM – 7:00 PM')).toBeOnTheScreen();
  });

  it('applies to the time picker', async () => {
    const { dateTimePicker } = await chooseOption('12 h');

    await pressButton(/^Gym, /);
    await pressButton('Edit');
    await pressButton(/6:00 PM/);

    expect(dateTimePicker.openDialog).toHaveBeenCalledWith(
      expect.objectContaining({ mode: 'time', clock: '12' }),
    );
  });
});

describe('the theme', () => {
  it.each([
    ['system', 'Dark', '#F2F1FA'],
    ['dark', 'Light', '#0F0E2A'],
    ['dark', 'System', '#0F0E2A'],
  ])('changes from %s to %s at once', async (theme, label, expectedColor) => {
    await renderSettings({ settings: { theme } });

    await pressRadio(label);

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: expectedColor });
  });
});

describe('a setting that cannot be stored', () => {
  it('returns to its previous value, with a message', async () => {
    const { repository } = await renderSettings();
    repository.failWrites = true;

    await pressRadio('Sun');

    expect(screen.getByRole('radio', { name: 'Mon' })).toBeChecked();
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });
});

describe('six menu pins', () => {
  beforeEach(async () => {
    await renderSettings({
      settings: {
        pinnedMenu: ['todos', 'agenda', 'clients', 'trackers', 'templates', 'locations'],
      },
    });
    await pressButton('Choose pins');
  });

  it('refuse a seventh, with a message', async () => {
    await pressCheckbox('Birthdays');

    expect(screen.getByRole('checkbox', { name: 'Birthdays' })).not.toBeChecked();
    expect(screen.getByText('You can pin up to 6. Unpin one first.')).toBeOnTheScreen();
  });

  it('accept another after one is unpinned', async () => {
    await pressCheckbox('Agenda');
    await pressCheckbox('Birthdays');

    expect(screen.getByRole('checkbox', { name: 'Birthdays' })).toBeChecked();
  });
});

describe('the main menu', () => {
  async function getMenuLabel(records, name) {
    await renderApp({ records });
    await pressButton('Menu');
    return screen.getByRole('link', { name }).props.accessibilityLabel;
  }

  const dueTracker = createTrackerFixture({ lastDoneDate: '2027-02-18' });

  it('counts the overdue trackers', async () => {
    const trackers = [dueTracker, createTrackerFixture({ lastDoneDate: '2027-02-17' })];

    expect(await getMenuLabel({ trackers }, /^Trackers/)).toBe('Trackers, 1 overdue');
  });

  it('has no count for a tracker that is due today', async () => {
    expect(await getMenuLabel({ trackers: [dueTracker] }, /^Trackers/)).toBe('Trackers');
  });

  it('counts the open to-dos', async () => {
    const todos = [false, false, true].map((done) => createTodoFixture({ done }));

    expect(await getMenuLabel({ todos }, /^To-do/)).toBe('To-do, 2 open');
  });
});
