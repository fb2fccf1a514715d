import { act, fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { EVENT_COLORS } from '@/constants/palette';
import { createEventFixture, createTemplateFixture } from '@/dev/data/recordFixtures';
import { pressSlot } from '@/test/support/calendar';
import {
  longPressButton,
  openMenuSection,
  pickDateTime,
  pressButton,
  pressRadio,
  toggleSwitch,
  typeText,
} from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const gym = createTemplateFixture({ name: 'Gym', defaultStart: '15:00' });

describe('the template picker', () => {
  it('prefers the tapped slot to the default start', async () => {
    const { repository } = await renderApp({ records: { templates: [gym] } });

    await pressSlot('2027-03-09', '07:30');
    await pressButton('Gym');

    expect(repository.records.events[0].start).toBe('2027-03-09T07:30');
  });

  it.each([
    ['15:00', '2027-03-10T15:00'],
    [null, '2027-03-10T10:00'],
  ])(
    'starts a template with default start %s at %s from the + button',
    async (defaultStart, expectedStart) => {
      const { repository } = await renderApp({
        records: { templates: [{ ...gym, defaultStart }] },
      });

      await pressButton('Add event');
      await pressButton('Gym');

      expect(repository.records.events[0].start).toBe(expectedStart);
    },
  );

  it('adds one event on a double tap', async () => {
    const { repository } = await renderApp({ records: { templates: [gym] } });
    await pressButton('Add event');
    const templateButton = screen.getByRole('button', { name: 'Gym' });

    await act(async () => {
      fireEvent.press(templateButton);
      fireEvent.press(templateButton);
    });

    expect(repository.records.events).toHaveLength(1);
  });

  it('stores only the starter that is used', async () => {
    const { repository } = await renderApp();

    await pressButton('Add event');
    await pressButton('Workout');

    expect(repository.records).toMatchObject({
      templates: [{ name: 'Workout' }],
      events: [{ title: 'Workout' }],
    });
  });

  it('removes the event on Undo', async () => {
    const { repository } = await renderApp({ records: { templates: [gym] } });
    await pressButton('Add event');
    await pressButton('Gym');

    await pressButton('Undo');

    expect(repository.records).toMatchObject({ templates: [gym], events: [] });
  });

  it('searches many templates', async () => {
    await renderApp({
      records: {
        templates: [
          ...times(8, () => createTemplateFixture()),
          createTemplateFixture({ name: 'Café' }),
        ],
      },
    });
    await pressButton('Add event');

    await typeText('Search templates', 'cafe');

    expect(screen.getByRole('button', { name: /, 1 h$/ })).toHaveAccessibleName('Café, 1 h');
  });

  it('plans a new template at the tapped slot', async () => {
    const { repository } = await renderApp();
    await pressSlot('2027-03-09', '07:30');
    await pressButton('New template');
    await typeText('Name', 'Swim');

    await pressButton('Save and add event');

    expect(repository.records.events).toMatchObject([{ title: 'Swim', start: '2027-03-09T07:30' }]);
  });
});

describe('the template list', () => {
  const event = createEventFixture({ templateId: gym.id });

  async function openTemplates() {
    const services = await renderApp({ records: { templates: [gym], events: [event] } });
    await openMenuSection('Templates');
    return services;
  }

  it('prompts for the first template', async () => {
    await renderApp();

    await openMenuSection('Templates');

    expect(screen.getByText('Create your first template')).toBeOnTheScreen();
  });

  it('preselects an unused color for a new template', async () => {
    await renderApp({ records: { templates: [{ ...gym, color: EVENT_COLORS.blue }] } });
    await openMenuSection('Templates');

    await pressButton('New template');

    expect(screen.getByRole('radio', { name: 'Green' })).toBeChecked();
  });

  it('saves the icon, the start time, the comment and the pin', async () => {
    const services = await openTemplates();
    await pressButton('Gym');
    await pressButton(/^Icon/);
    await pressRadio('Swimming');
    await pickDateTime(services, /^Start time/, '07:15');
    await typeText('Comment', 'Goggles');
    await toggleSwitch('Pin to the top');

    await pressButton('Save template');

    expect(services.repository.records.templates).toEqual([
      { ...gym, icon: 'pool', defaultStart: '07:15', comment: 'Goggles', pinned: true },
    ]);
  });

  it('leaves existing events unchanged by an edit', async () => {
    const { repository } = await openTemplates();
    await pressButton('Gym');
    await typeText('Name', 'Swim');

    await pressButton('Save template');

    expect(repository.records.events).toEqual([event]);
  });

  it('rejects a name over 40 characters', async () => {
    await openTemplates();
    await pressButton('Gym');
    await typeText('Name', 'x'.repeat(41));

    await pressButton('Save template');

    expect(screen.getByText('Use at most 40 characters')).toBeOnTheScreen();
  });

  it('keeps the events of a deleted template', async () => {
    const { repository } = await openTemplates();

    await longPressButton('Gym');
    await pressButton('Delete');
    await pressButton('Delete template');

    expect(repository.records).toMatchObject({
      templates: [],
      events: [{ title: 'Gym', templateId: null }],
    });
  });
});
