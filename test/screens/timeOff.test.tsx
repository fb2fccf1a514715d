import { screen } from '@testing-library/react-native';

import { createEventFixture, createWeeklyRuleFixture } from '@/dev/data/recordFixtures';
import { toggleCopyMode } from '@/test/support/calendar';
import {
  openMenuSection,
  pickDateTime,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const records = {
  weeklyRules: [
    createWeeklyRuleFixture(),
    createWeeklyRuleFixture({ title: 'Piano', weekdays: [5] }),
  ],
  events: [createEventFixture({ title: 'Dentist', start: '2027-03-17T10:00' })],
};

describe('time off from Weekly events', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ records });
    await openMenuSection('Weekly events');
    await pressButton(/^Time off/);
  });

  it('lists the one-off events of next week', () => {
    expect(screen.getByText('Wed 17 Mar · 10:00 – 11:00')).toBeOnTheScreen();
  });

  it('counts the occurrences of a changed range', async () => {
    await pickDateTime(services, /^To,/, '2027-03-22');

    expect(screen.getByText('8 days · skips 3 events')).toBeOnTheScreen();
  });

  it.each([
    ['From', '2027-04-05', 'To, Sun 11 Apr 2027'],
    ['To', '2027-03-07', 'From, Mon 1 Mar 2027'],
  ])('keeps its length when %s moves past the other end', async (title, date, expectedLabel) => {
    await pickDateTime(services, new RegExp(`^${title},`), date);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('skips only the checked rules', async () => {
    await pressCheckbox(/^Piano/);
    await pressButton('Take time off');

    expect(services.repository.records.weeklyRules).toMatchObject([
      { skippedDates: ['2027-03-15'] },
      { skippedDates: [] },
    ]);
  });

  it('is reverted by one Undo', async () => {
    await pressButton('Take time off');
    await pressButton('Undo');

    expect(services.repository.records).toMatchObject(records);
  });

  it('warns before it skips an occurrence that has started', async () => {
    await pickDateTime(services, /^From,/, '2027-03-08');

    expect(screen.getByText('This also skips 1 event that already started.')).toBeOnTheScreen();
  });

  it('refuses a range of more than 366 days', async () => {
    await pickDateTime(services, /^To,/, '2029-03-22');

    expect(screen.getByText('Choose at most 366 days')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take time off' })).toBeDisabled();
  });
});

describe('time off from the copy bar', () => {
  it('starts with the week of the focused date in month view', async () => {
    await renderApp({ records });
    await pressRadio('Month');

    await toggleCopyMode();
    await pressButton('Time off');

    expect(screen.getByText('7 days · skips 2 events')).toBeOnTheScreen();
  });

  it('leaves copy mode', async () => {
    await renderApp({ records });

    await toggleCopyMode();
    await pressButton('Time off');
    await pressButton('Take time off');

    expect(screen.getByRole('switch', { name: 'Copy mode' })).not.toBeChecked();
  });
});

describe('deleting time off', () => {
  async function deleteMondayOff(skippedDates) {
    const { repository } = await renderApp({
      records: {
        weeklyRules: [createWeeklyRuleFixture({ skippedDates })],
        events: [
          createEventFixture({
            title: 'Time off',
            allDay: true,
            start: '2027-03-08T00:00',
            durationMin: 1440,
          }),
        ],
      },
    });
    await pressButton(/^Time off/);
    await pressButton('Delete');
    return repository;
  }

  it.each([
    ['Delete and restore events', ['2027-03-15']],
    ['Only delete the time off', ['2027-03-08', '2027-03-15']],
  ])('with "%s" leaves %j skipped', async (optionLabel, expectedDates) => {
    const repository = await deleteMondayOff(['2027-03-08', '2027-03-15']);

    await pressButton(optionLabel);

    expect(repository.records).toMatchObject({
      events: [],
      weeklyRules: [{ skippedDates: expectedDates }],
    });
  });

  it('writes nothing when the question is dismissed', async () => {
    const repository = await deleteMondayOff(['2027-03-08']);

    await pressButton('Close');

    expect(repository.writeCount).toBe(0);
  });

  it('does not ask when no occurrence is skipped', async () => {
    const repository = await deleteMondayOff([]);

    expect(repository.records.events).toEqual([]);
  });
});
