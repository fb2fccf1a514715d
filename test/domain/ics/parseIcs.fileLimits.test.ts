import { createCalendarText, createEventLines } from '@/test/support/icsFixtures';
import { parseText } from '@/test/support/parseIcsText';

// A file at the real limits takes seconds to expand.
jest.mock('@/domain/ics/icsLimits', () => ({
  ...jest.requireActual('@/domain/ics/icsLimits'),
  MAX_FILE_EVENT_COUNT: 100,
  MAX_FILE_ITERATION_COUNT: 1000,
}));

function parseTwoSeries(rule) {
  const events = ['first', 'second'].flatMap((uid) =>
    createEventLines(`UID:${uid}`, 'DTSTART:20270310T090000', `RRULE:${rule}`),
  );
  return parseText(createCalendarText(events));
}

it('accepts a file at the event limit', () => {
  expect(parseTwoSeries('FREQ=DAILY;COUNT=50').events).toHaveLength(100);
});

it('rejects a file over the event limit', () => {
  expect(parseTwoSeries('FREQ=DAILY;COUNT=51')).toMatchObject({
    events: [],
    importErrors: [{ code: 'tooManyEvents' }],
  });
});

it('rejects a file over the iteration limit', () => {
  expect(parseTwoSeries('FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30')).toMatchObject({
    events: [],
    importErrors: [{ code: 'tooManyIterations' }],
  });
});
