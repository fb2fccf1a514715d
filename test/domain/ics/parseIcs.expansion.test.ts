import {
  createCalendarText,
  createEventLines,
  createPacificZoneLines,
} from '@/test/support/icsFixtures';
import { listErrorCodes, listStarts, parseEvent, parseText } from '@/test/support/parseIcsText';

function getExtent({ events }) {
  return { eventCount: events.length, firstStart: events[0].start, lastStart: events.at(-1).start };
}

describe('a series that is not weekly', () => {
  it.each([
    ['20270305', 'DAILY;BYDAY=MO,TU,WE,TH,FR', ['2027-03-05', '2027-03-08', '2027-03-09']],
    ['20270131', 'DAILY;BYMONTHDAY=-1', ['2027-01-31', '2027-02-28', '2027-03-31']],
    ['20270131', 'MONTHLY', ['2027-01-31', '2027-03-31', '2027-05-31']],
    ['20270326', 'MONTHLY;INTERVAL=2;BYDAY=-1FR', ['2027-03-26', '2027-05-28', '2027-07-30']],
    ['20270309', 'MONTHLY;BYDAY=TU;BYSETPOS=2', ['2027-03-09', '2027-04-13', '2027-05-11']],
    [
      '20270130',
      'MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1',
      ['2027-01-30', '2027-02-28', '2027-03-30'],
    ],
    ['20200229', 'YEARLY', ['2020-02-29', '2024-02-29', '2028-02-29']],
    ['20261231', 'YEARLY;BYMONTH=6,12;BYMONTHDAY=-1', ['2026-12-31', '2027-06-30', '2027-12-31']],
    [
      '20261126',
      'YEARLY;BYMONTH=11;BYDAY=TH;BYSETPOS=4',
      ['2026-11-26', '2027-11-25', '2028-11-23'],
    ],
  ])('is expanded from %s by %s', (startDate, rule, expectedDates) => {
    const result = parseEvent(`DTSTART:${startDate}T090000`, `RRULE:FREQ=${rule};COUNT=3`);

    expect(result.events.map(({ start }) => start)).toEqual(
      expectedDates.map((date) => `${date}T09:00`),
    );
    expect(result.importErrors).toEqual([]);
  });

  it('takes an override that precedes it in the file', () => {
    const text = createCalendarText(
      createEventLines(
        'UID:camp',
        'RECURRENCE-ID;TZID=Europe/Kiev:20270702T140000',
        'DTSTART;TZID=Europe/Kiev:20270702T140000',
        'SUMMARY:Trip',
      ),
      createEventLines(
        'UID:camp',
        'DTSTART;TZID=Europe/Kiev:20270701T140000',
        'RRULE:FREQ=DAILY;UNTIL=20270703T110000Z',
        'SUMMARY:Camp',
      ),
    );

    expect(parseText(text).events.map(({ title }) => title)).toEqual(['Camp', 'Trip', 'Camp']);
  });

  it('excludes only the exact time when it has several starts a day', () => {
    const result = parseEvent(
      'DTSTART:20270310T060000',
      'RRULE:FREQ=HOURLY;INTERVAL=8;COUNT=3',
      'EXDATE:20270310T140000',
    );

    expect(listStarts(result)).toEqual(['2027-03-10T06:00', '2027-03-10T22:00']);
  });

  it('takes the duration of an RDATE period', () => {
    const result = parseEvent(
      'DTSTART:20270310T090000',
      'DURATION:PT1H',
      'RDATE;VALUE=PERIOD:20270312T100000/PT2H',
    );

    expect(result.events).toMatchObject([
      { durationMin: 60 },
      { start: '2027-03-12T10:00', durationMin: 120 },
    ]);
  });
});

describe('expansion limits', () => {
  it('ends an endless series two years after today', () => {
    expect(getExtent(parseEvent('DTSTART:20270310T090000', 'RRULE:FREQ=MONTHLY'))).toEqual({
      eventCount: 25,
      firstStart: '2027-03-10T09:00',
      lastStart: '2029-03-10T09:00',
    });
  });

  it('reports a series that it cut short', () => {
    expect(parseEvent('DTSTART:20270310T090000', 'RRULE:FREQ=MONTHLY').importErrors).toMatchObject([
      {
        outcome: 'adjusted',
        message: 'Its repeats are added up to 2 years ahead, as at most 1,000 events.',
      },
    ]);
  });

  it('drops the oldest occurrences of a ten-year-old daily series', () => {
    expect(getExtent(parseEvent('DTSTART:20170310T090000', 'RRULE:FREQ=DAILY'))).toEqual({
      eventCount: 1000,
      firstStart: '2026-06-15T09:00',
      lastStart: '2029-03-10T09:00',
    });
  });

  it('keeps the soonest occurrences when more than 1,000 are upcoming', () => {
    expect(
      getExtent(parseEvent('DTSTART:20270301T000000', 'RRULE:FREQ=HOURLY;INTERVAL=12')),
    ).toEqual({ eventCount: 1000, firstStart: '2027-03-10T00:00', lastStart: '2028-07-21T12:00' });
  });

  it('starts a birthday from the year 1604 in 1900', () => {
    expect(parseEvent('DTSTART;VALUE=DATE:16041224', 'RRULE:FREQ=YEARLY').events[0].start).toBe(
      '1900-12-24T00:00',
    );
  });

  it.each([
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=MINUTELY;INTERVAL=720;BYHOUR=3',
    'FREQ=MONTHLY;BYDAY=MO;BYSETPOS=6',
    'FREQ=MONTHLY;BYDAY=1MO;BYMONTHDAY=20',
    'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=YEARLY;BYMONTH=2;BYDAY=6MO',
  ])('returns only the start of %s, which never yields a date', (rule) => {
    expect(listStarts(parseEvent('DTSTART:20270310T090000', `RRULE:${rule}`))).toEqual([
      '2027-03-10T09:00',
    ]);
  });

  it.each([
    'FREQ=SECONDLY',
    'FREQ=DAILY;INTERVAL=999999999',
    'FREQ=YEARLY;BYWEEKNO=20',
    'FREQ=SOMETIMES',
    'BYDAY=MO',
  ])('keeps the start of %s and reports the rule', (rule) => {
    expect(parseEvent('DTSTART:20270310T090000', `RRULE:${rule}`)).toMatchObject({
      events: [{ start: '2027-03-10T09:00' }],
      importErrors: [{ code: 'unsupportedRecurrence' }],
    });
  });

  it('returns only the start of a rule for the fifth Monday of 28-day Februaries', () => {
    expect(
      listStarts(parseEvent('DTSTART:20270201T090000', 'RRULE:FREQ=MONTHLY;INTERVAL=48;BYDAY=5MO')),
    ).toEqual(['2027-02-01T09:00']);
  });

  it('stops a series that repeats every minute', () => {
    const result = parseEvent(
      'DTSTART:19700101T000000',
      'RRULE:FREQ=MINUTELY;UNTIL=20270101T000000Z',
    );

    expect(result.events).toHaveLength(1000);
    expect(listErrorCodes(result)).toEqual(['truncatedSeries']);
  });

  it('does not use a VTIMEZONE whose offset changes every second', () => {
    const zoneLines = createPacificZoneLines('Custom').map((line) =>
      line.replace(/^RRULE.*/, 'RRULE:FREQ=SECONDLY'),
    );
    const text = createCalendarText(
      zoneLines,
      createEventLines('DTSTART;TZID=Custom:20270310T090000'),
    );

    expect(listErrorCodes(parseText(text))).toEqual(['unknownTimeZone']);
  });
});
