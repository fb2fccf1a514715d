import {
  createClientFixture,
  createEventFixture,
  createTemplateFixture,
} from '@/dev/data/recordFixtures';
import { createEventCopy, createEventFromTemplate } from '@/domain/events/eventFactory';

const START = '2027-03-16T10:00';

describe('createEventFromTemplate', () => {
  const defaults = {
    durationMin: 90,
    clientIds: ['omar'],
    locationId: 'gym',
    comment: 'Towel',
    reminderLeadMin: 15,
  };
  const template = createTemplateFixture({ ...defaults, name: 'Gym' });

  it('copies the defaults', () => {
    expect(createEventFromTemplate(template, 'new', START)).toMatchObject({
      ...defaults,
      title: 'Gym',
      templateId: template.id,
      kind: 'template',
    });
  });

  it('prefers a chosen client and their location', () => {
    const client = createClientFixture({ id: 'maya', locationId: 'home' });

    expect(createEventFromTemplate(template, 'new', START, client)).toMatchObject({
      clientIds: ['maya'],
      locationId: 'home',
    });
  });

  it('keeps its location for a client without one', () => {
    expect(createEventFromTemplate(template, 'new', START, createClientFixture()).locationId).toBe(
      'gym',
    );
  });
});

describe('createEventCopy', () => {
  it('takes every field and shares the voice note', () => {
    const source = createEventFixture({
      comment: 'Towel',
      clientIds: ['maya'],
      voiceNoteUri: 'media/note.m4a',
      voiceNoteSec: 12,
    });

    expect(createEventCopy(source, 'new', START)).toEqual({
      ...source,
      id: 'new',
      start: START,
      kind: 'copy',
    });
  });

  it('clears the series, the import and the status', () => {
    const source = createEventFixture({
      weeklyRuleId: 'rule',
      occurrenceDate: '2027-03-09',
      importUid: 'uid',
      status: 'cancelled',
    });

    expect(createEventCopy(source, 'new', START)).toMatchObject({
      weeklyRuleId: null,
      occurrenceDate: null,
      importUid: null,
      status: 'scheduled',
    });
  });

  it('starts the copy of an all-day event at midnight', () => {
    const source = createEventFixture({
      allDay: true,
      start: '2027-03-09T00:00',
      durationMin: 1440,
    });

    expect(createEventCopy(source, 'new', START).start).toBe('2027-03-16T00:00');
  });
});
