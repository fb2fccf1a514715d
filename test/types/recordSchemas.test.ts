import { createEventFixture, createTemplateFixture } from '@/dev/data/recordFixtures';
import { calendarEventSchema, templateSchema } from '@/types/event.types';

it.each([
  [{ title: '   ' }, 'Enter a title'],
  [{ title: 'x'.repeat(81) }, 'Use at most 80 characters'],
  [{ comment: 'x'.repeat(2001) }, 'Use at most 2000 characters'],
  [{ durationMin: 4 }, 'Choose between 5 minutes and 366 days'],
  [{ durationMin: NaN }, 'Choose between 5 minutes and 366 days'],
  [{ start: '2027-02-30T09:00' }, 'Choose a date and time'],
  [{ start: '2027-02-10T09:00Z' }, 'Choose a date and time'],
  [{ start: '2200-01-01T09:00' }, 'Choose a date between 1900 and 2199'],
  [{ allDay: true }, 'An all-day event lasts whole days'],
  [{ voiceNoteUri: 'media/../secret.m4a' }, 'Not a valid file name'],
])('rejects invalid event %# with a message', (fields, expectedMessage) => {
  expect(calendarEventSchema.safeParse(createEventFixture(fields)).error.issues[0].message).toBe(
    expectedMessage,
  );
});

it('parses a blank comment as null', () => {
  expect(calendarEventSchema.parse(createEventFixture({ comment: ' \n' })).comment).toBeNull();
});

it('limits a template to 24 hours', () => {
  expect(templateSchema.safeParse(createTemplateFixture({ durationMin: 1441 })).success).toBe(
    false,
  );
});
