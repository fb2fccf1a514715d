import { screen } from '@testing-library/react-native';

import { createTemplateFixture, createWeeklyRuleFixture } from '@/dev/data/recordFixtures';
import {
  longPressButton,
  openMenuSection,
  pickDateTime,
  pressButton,
  pressCheckbox,
  pressRadio,
  toggleSwitch,
  typeText,
} from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const PAUSED_FIELDS = { paused: true, pausedFromDate: '2027-03-02' };

async function openWeeklyRules(...ruleFieldsList) {
  const services = await renderApp({
    records: {
      weeklyRules: ruleFieldsList.map(createWeeklyRuleFixture),
      templates: [createTemplateFixture({ id: 'gym', durationMin: 90, defaultStart: '17:00' })],
    },
  });
  await openMenuSection('Weekly events');
  return services;
}

describe('the list of weekly events', () => {
  it('shows a prompt without rules', async () => {
    await openWeeklyRules();

    expect(screen.getByText('Add your first weekly event')).toBeOnTheScreen();
  });

  it('counts the rules by status', async () => {
    await openWeeklyRules({}, {}, PAUSED_FIELDS, { endDate: '2027-03-08' });

    expect(screen.getByText('2 active · 1 paused · 1 ended')).toBeOnTheScreen();
  });

  it('pauses a rule', async () => {
    await openWeeklyRules({});

    await pressButton('Pause Yoga');

    expect(screen.getByLabelText('Yoga, Every Monday, 9:00 – 10:00, paused')).toBeOnTheScreen();
  });

  it('skips the missed dates on resume', async () => {
    const { repository } = await openWeeklyRules(PAUSED_FIELDS);

    await pressButton('Resume Yoga');

    expect(repository.records.weeklyRules).toMatchObject([
      { paused: false, skippedDates: ['2027-03-08'] },
    ]);
  });

  it.each([
    ['Keep past events, 2 events stay in your calendar', ['2027-03-01T09:00', '2027-03-08T09:00']],
    ['Delete past events too', []],
  ])('deletes a rule with "%s"', async (optionLabel, expectedStarts) => {
    const { repository } = await openWeeklyRules({});

    await longPressButton(/^Yoga/);
    await pressButton('Delete');
    await pressButton(optionLabel);

    expect(repository.records).toMatchObject({
      weeklyRules: [],
      events: expectedStarts.map((start) => ({ start })),
    });
  });

  it('keeps a rule when its deletion is cancelled', async () => {
    const { repository } = await openWeeklyRules({ startDate: '2027-03-15' });

    await longPressButton(/^Yoga/);
    await pressButton('Delete');
    await pressButton('Cancel');

    expect(repository.writeCount).toBe(0);
  });
});

describe('the editor of a new weekly event', () => {
  let services;

  beforeEach(async () => {
    services = await openWeeklyRules();
    await pressButton('New weekly event');
  });

  it('saves a template with its schedule', async () => {
    await pressButton('Template, None');
    await pressRadio('Gym');
    await pressCheckbox('Friday');
    await pickDateTime(services, /^Start time/, '18:30');
    await pressButton('Repeat, Every week');
    await pressRadio('Every 8 weeks');
    await pickDateTime(services, /^Start date/, '2027-04-02');
    await pickDateTime(services, /^End date/, '2027-12-31');
    await pressButton('Save weekly event');

    expect(services.repository.records.weeklyRules).toMatchObject([
      {
        title: 'Gym',
        templateId: 'gym',
        durationMin: 90,
        weekdays: [5],
        time: '18:30',
        intervalWeeks: 8,
        startDate: '2027-04-02',
        endDate: '2027-12-31',
      },
    ]);
  });

  it("takes the template's default start", async () => {
    await pressButton('Template, None');
    await pressRadio('Gym');

    expect(screen.getByLabelText('Start time, 17:00')).toBeOnTheScreen();
  });

  it('previews the first date', async () => {
    await pressCheckbox('Monday');

    expect(screen.getByText('Every Monday, starting Mon 15 Mar.')).toBeOnTheScreen();
  });

  it('asks for a weekday', async () => {
    await pressButton('Save weekly event');

    expect(screen.getByText('Choose at least one day')).toBeOnTheScreen();
  });

  it('clears the error of the end date when the start date resolves it', async () => {
    await pickDateTime(services, /^End date/, '2027-03-05');
    await pressButton('Save weekly event');
    const errorText = screen.getByText('Choose an end date on or after the start date');

    await pickDateTime(services, /^Start date/, '2027-03-01');

    expect(errorText).not.toBeOnTheScreen();
  });

  it('keeps the values after a failed write', async () => {
    services.repository.failWrites = true;

    await typeText('Title', 'Choir');
    await pressCheckbox('Monday');
    await pressButton('Save weekly event');

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Choir');
  });
});

describe('the editor of a stored weekly event', () => {
  it('applies a change from the next occurrence', async () => {
    const { repository } = await openWeeklyRules({});

    await pressButton(/^Yoga/);
    await toggleSwitch('All day');
    await pressButton('Save weekly event');

    expect(repository.records.weeklyRules).toMatchObject([
      { allDay: false, endDate: '2027-03-10' },
      { allDay: true, startDate: '2027-03-11' },
    ]);
  });

  it('keeps its time when a template is chosen', async () => {
    await openWeeklyRules({});
    await pressButton(/^Yoga/);

    await pressButton('Template, None');
    await pressRadio('Gym');

    expect(screen.getByLabelText('Start time, 9:00')).toBeOnTheScreen();
  });

  it('keeps a restored date when the rule is then saved', async () => {
    const { repository } = await openWeeklyRules({
      startDate: '2027-03-15',
      skippedDates: ['2027-03-22', '2027-03-29'],
    });
    await pressButton(/^Yoga/);
    await pressButton('Skipped dates, 2');
    await pressButton('Restore Mon 22 Mar 2027');
    await pressButton('Close');

    await typeText('Title', 'Pilates');
    await pressButton('Save weekly event');

    expect(repository.records.weeklyRules).toMatchObject([
      { title: 'Pilates', skippedDates: ['2027-03-29'] },
    ]);
  });

  it('withdraws the undo of the previous change', async () => {
    await openWeeklyRules({});
    await pressButton('Pause Yoga');

    await pressButton(/^Yoga, /);

    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('does not pause a rule again that was resumed while it was open', async () => {
    await openWeeklyRules(PAUSED_FIELDS);

    await pressButton(/^Yoga/);
    await pressButton('Resume');
    await typeText('Title', 'Pilates');
    await pressButton('Save weekly event');

    expect(screen.getByRole('button', { name: /^Pilates.*active$/ })).toBeOnTheScreen();
  });
});
