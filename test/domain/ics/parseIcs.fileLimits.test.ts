import ICAL from 'ical.js';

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

it.each([
  'FREQ=MINUTELY',
  'FREQ=DAILY',
  'FREQ=DAILY;BYHOUR=9,10,11;UNTIL=20270331',
  'FREQ=HOURLY;BYMONTH=2',
])('rejects a file that %s takes over a limit without expanding it', (rule) => {
  const createIterator = jest.spyOn(ICAL.Recur.prototype, 'iterator').mockClear();

  expect(parseTwoSeries(rule).importErrors).toMatchObject([{ outcome: 'rejected' }]);
  expect(createIterator).not.toHaveBeenCalled();
});

it('rejects a file whose size only its expansion shows', () => {
  expect(parseTwoSeries('FREQ=MONTHLY;BYMONTHDAY=1,2,3').importErrors).toMatchObject([
    { code: 'tooManyEvents' },
  ]);
});
