import { act, fireEvent, screen } from '@testing-library/react-native';

import { createEventFixture, createTemplateFixture } from '@/dev/data/recordFixtures';
import { listBlockLabels, pressSlot } from '@/test/support/calendar';
import {
  pickDateTime,
  pressButton,
  pressRadio,
  toggleSwitch,
  typeText,
} from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

describe('the one-time event editor', () => {
  let repository;

  beforeEach(async () => {
    ({ repository } = await renderApp({
      records: { templates: [createTemplateFixture({ name: 'Piano', durationMin: 45 })] },
    }));
    await pressSlot('2027-03-11', '14:00');
    await pressButton('One-time event');
    await typeText('Title', ' Dentist ');
  });

  it('saves a trimmed event at the tapped slot', async () => {
    await pressButton('Save event');

    expect(listBlockLabels('2027-03-11')).toEqual(['Dentist, Thu 11 Mar · 14:00 – 15:00']);
  });

  it('saves a typed duration', async () => {
    await pressRadio('Other duration');
    await typeText('Hours', '2');
    await typeText('Minutes', '05');

    await pressButton('Save event');

    expect(repository.records.events[0].durationMin).toBe(125);
  });

  it('saves an all-day event as whole days', async () => {
    await toggleSwitch('All day');
    await pressRadio('2 days');

    await pressButton('Save event');

    expect(repository.records.events).toMatchObject([
      { allDay: true, start: '2027-03-11T00:00', durationMin: 2880 },
    ]);
  });

  it('restores the time when all-day is switched off again', async () => {
    await toggleSwitch('All day');

    await toggleSwitch('All day');

    expect(screen.getByRole('button', { name: 'Start time, 14:00' })).toBeOnTheScreen();
  });

  it('fills in the values of a chosen template', async () => {
    await pressButton(/^Template/);
    await pressRadio('Piano');

    await pressButton('Save event');

    expect(listBlockLabels('2027-03-11')).toEqual(['Piano, Thu 11 Mar · 14:00 – 14:45']);
  });

  it.each([
    ['Title', ' ', 'Enter a title'],
    ['Hours', '1.5', 'Choose between 5 minutes and 366 days'],
  ])('rejects %s "%s" with a message', async (label, text, expectedMessage) => {
    await pressRadio('Other duration');
    await typeText(label, text);

    await pressButton('Save event');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(repository.writeCount).toBe(0);
  });

  it('commits once on a double tap on Save', async () => {
    const saveButton = screen.getByRole('button', { name: 'Save event' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(repository.writeCount).toBe(1);
  });

  it('keeps the typed values when the write fails', async () => {
    repository.failWrites = true;

    await pressButton('Save event');

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
  });

  it('stays open when the user keeps editing', async () => {
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
  });

  it('closes without saving when the user discards', async () => {
    await pressButton('Back');

    await pressButton('Discard');

    expect(listBlockLabels('2027-03-11')).toEqual([]);
  });
});

describe('the event detail', () => {
  async function openEvent(fields = {}) {
    const services = await renderApp({
      records: {
        events: [createEventFixture({ title: 'Gym', start: '2027-03-09T18:00', ...fields })],
      },
    });
    await pressButton(/^Gym/);
    return services;
  }

  it('shows the comment', async () => {
    await openEvent({ comment: 'Bring a towel' });

    expect(screen.getByText('Bring a towel')).toBeOnTheScreen();
  });

  it.each([
    ['Edit', ['2027-03-12T18:00']],
    ['Duplicate', ['2027-03-09T18:00', '2027-03-12T18:00']],
  ])('saves another date through %s', async (action, expectedStarts) => {
    const services = await openEvent();
    await pressButton(action);
    await pickDateTime(services, /^Date/, '2027-03-12');

    await pressButton('Save event');

    expect(services.repository.records.events.map((event) => event.start)).toEqual(expectedStarts);
  });

  it('shows the year of an event in another year', async () => {
    await renderApp({
      records: { events: [createEventFixture({ start: '2028-01-01T18:00' })] },
      now: '2027-12-30T09:00',
    });

    await pressButton(/^Gym/);

    expect(screen.getByText('Sat 1 Jan · 18:00 – 19:00 · 2028')).toBeOnTheScreen();
  });

  it('deletes the event', async () => {
    await openEvent();

    await pressButton('Delete');

    expect(listBlockLabels('2027-03-09')).toEqual([]);
  });

  it('restores a deleted event on Undo', async () => {
    await openEvent();
    await pressButton('Delete');

    await pressButton('Undo');

    expect(listBlockLabels('2027-03-09')).toEqual(['Gym, Tue 9 Mar · 18:00 – 19:00']);
  });

  it('saves the event as a template', async () => {
    const { repository } = await openEvent({ durationMin: 45 });
    await pressButton('More');

    await pressButton('Save as template');
    await pressButton('Save template');

    expect(repository.records.templates).toMatchObject([
      { name: 'Gym', durationMin: 45, defaultStart: '18:00' },
    ]);
  });

  it('does not offer a template for an all-day event', async () => {
    await openEvent({ allDay: true, start: '2027-03-09T00:00', durationMin: 1440 });

    await pressButton('More');

    expect(screen.queryByText('Save as template')).toBeNull();
  });
});
