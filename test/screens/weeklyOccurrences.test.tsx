import { screen } from '@testing-library/react-native';

import {
  createEventFixture,
  createTemplateFixture,
  createWeeklyRuleFixture,
} from '@/dev/data/recordFixtures';
import { listBlockLabels, listVisibleDates, pressSlot } from '@/test/support/calendar';
import { openMenuSection, pressButton, pressCheckbox, typeText } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

/** Returns, for example, "Yoga, Mon 8 Mar" for each block of the visible week. */
function listWeekBlocks() {
  return listVisibleDates()
    .flatMap(listBlockLabels)
    .map((label) => label.split(' · ')[0]);
}

describe('an occurrence', () => {
  let repository;

  beforeEach(async () => {
    ({ repository } = await renderApp({
      records: { weeklyRules: [createWeeklyRuleFixture({ weekdays: [1, 4, 6] })] },
    }));
    await pressButton(/^Yoga, Thu/);
  });

  async function renameOccurrence() {
    await pressButton('Edit');
    await typeText('Title', 'Pilates');
    await pressButton('Save event');
  }

  it('changes alone with "This one"', async () => {
    await renameOccurrence();
    await pressButton(/^This one/);

    expect(listWeekBlocks()).toEqual([
      'Yoga, Mon 8 Mar',
      'Pilates, Thu 11 Mar',
      'Yoga, Sat 13 Mar',
    ]);
  });

  it('changes with the later ones with "This and following"', async () => {
    await renameOccurrence();
    await pressButton(/^This and following/);

    expect(listWeekBlocks()).toEqual([
      'Yoga, Mon 8 Mar',
      'Pilates, Thu 11 Mar',
      'Pilates, Sat 13 Mar',
    ]);
  });

  it('stays in the editor when the question is dismissed', async () => {
    await renameOccurrence();
    await pressButton('Close');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pilates');
  });

  it('is not stored when it is saved unchanged', async () => {
    await pressButton('Edit');
    await pressButton('Save event');

    expect(repository.writeCount).toBe(0);
  });

  it('is deleted with the later ones with "This and following"', async () => {
    await pressButton('Delete');
    await pressButton(/^This and following/);

    expect(listWeekBlocks()).toEqual(['Yoga, Mon 8 Mar']);
  });

  it('leads to the editor of its rule', async () => {
    await pressButton('More');
    await pressButton('Edit weekly event');

    expect(screen.getByRole('checkbox', { name: 'Saturday' })).toBeChecked();
  });
});

describe('"Repeat weekly" on an event', () => {
  it('shows the event once, followed by its repeats', async () => {
    await renderApp({ records: { events: [createEventFixture()] } });

    await pressButton(/^Gym/);
    await pressButton('More');
    await pressButton('Repeat weekly');
    await pressCheckbox('Friday');
    await pressButton('Save weekly event');

    expect(listWeekBlocks()).toEqual(['Gym, Tue 9 Mar', 'Gym, Fri 12 Mar']);
  });
});

describe("the template editor's weekly option", () => {
  const template = createTemplateFixture({ id: 'gym', defaultStart: '15:00' });
  const rule = createWeeklyRuleFixture({ title: 'Gym', templateId: 'gym', weekdays: [1, 4] });

  async function openTemplate(weeklyRules) {
    const services = await renderApp({ records: { templates: [template], weeklyRules } });
    await openMenuSection('Templates');
    await pressButton(/^Gym/);
    return services;
  }

  it('creates a rule at the default start, and stores no recurrence in the template', async () => {
    const { repository } = await openTemplate([]);

    await pressCheckbox('Thursday');
    await pressButton('Save template');

    expect(repository.records.weeklyRules).toMatchObject([
      { templateId: 'gym', title: 'Gym', weekdays: [4], time: '15:00' },
    ]);
    expect(repository.records.templates).toEqual([template]);
  });

  it("changes the days of the template's rule from now on", async () => {
    await openTemplate([rule]);

    await pressCheckbox('Monday');
    await pressCheckbox('Friday');
    await pressButton('Save template');
    await pressButton('Back');

    expect(listWeekBlocks()).toEqual(['Gym, Mon 8 Mar', 'Gym, Thu 11 Mar', 'Gym, Fri 12 Mar']);
  });

  it('ends the rule when every day is cleared', async () => {
    const { repository } = await openTemplate([rule]);

    await pressCheckbox('Monday');
    await pressCheckbox('Thursday');
    await pressButton('Save template');

    expect(repository.records.weeklyRules).toEqual([{ ...rule, endDate: '2027-03-10' }]);
  });

  it('leaves the rule alone when only the template changes', async () => {
    const { repository } = await openTemplate([rule]);

    await typeText('Name', 'Swimming');
    await pressButton('Save template');

    await pressButton(/^Only the template/);

    expect(repository.records.weeklyRules).toEqual([rule]);
  });

  it('applies a new name and new days from now on with "Weekly events too"', async () => {
    await openTemplate([rule]);
    await typeText('Name', 'Swim');
    await pressCheckbox('Friday');
    await pressButton('Save template');

    await pressButton(/^Weekly events too/);
    await pressButton('Back');

    expect(listWeekBlocks()).toEqual(['Gym, Mon 8 Mar', 'Swim, Thu 11 Mar', 'Swim, Fri 12 Mar']);
  });

  it('lists a rule that the weekdays alone do not describe', async () => {
    await openTemplate([{ ...rule, intervalWeeks: 2 }]);

    expect(screen.getByText('Every 2 weeks on Monday and Thursday · 9:00')).toBeOnTheScreen();
  });

  it('does not double the first event of a template that is created from a slot', async () => {
    await renderApp();

    await pressSlot('2027-03-11', '18:00');
    await pressButton('New template');
    await typeText('Name', 'Choir');
    await pressCheckbox('Thursday');
    await pressCheckbox('Saturday');
    await pressButton('Save and add event');

    expect(listWeekBlocks()).toEqual(['Choir, Thu 11 Mar', 'Choir, Sat 13 Mar']);
  });
});
