import {
  createCalendarText,
  createEventLines,
  createPacificZoneLines,
} from '@/test/support/icsFixtures';
import { listErrorCodes, listStarts, parseEvent, parseText } from '@/test/support/parseIcsText';

const MONDAY_START = 'DTSTART;TZID=Europe/London:20270301T090000';

function parseSeriesWithOverride(...overrideLines) {
  return parseText(
    createCalendarText(
      createEventLines('UID:yoga', 'RECURRENCE-ID:20270308T090000Z', overrideLines),
      createEventLines('UID:yoga', MONDAY_START, 'RRULE:FREQ=WEEKLY;COUNT=3'),
    ),
  );
}

describe('a weekly series', () => {
  it('becomes a weekly rule in the time of the device', () => {
    expect(
      parseEvent(MONDAY_START, 'DURATION:PT45M', 'RRULE:FREQ=WEEKLY;BYDAY=MO,WE'),
    ).toMatchObject({
      events: [],
      weeklyRules: [
        {
          weekdays: [1, 3],
          time: '10:00',
          durationMin: 45,
          startDate: '2027-03-01',
          endDate: null,
        },
      ],
      importErrors: [],
    });
  });

  it.each([
    ['SU', ['2027-03-07T09:00', '2027-03-09T09:00', '2027-03-21T09:00', '2027-03-23T09:00']],
    ['MO', ['2027-03-07T09:00', '2027-03-16T09:00', '2027-03-21T09:00', '2027-03-30T09:00']],
  ])('counts INTERVAL in weeks that start on %s', (weekStartCode, expectedStarts) => {
    const result = parseEvent(
      'DTSTART:20270307T090000',
      `RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,TU;COUNT=4;WKST=${weekStartCode}`,
    );

    expect(result.events).toEqual([]);
    expect(listStarts(result)).toEqual(expectedStarts);
  });

  it.each([
    ['COUNT=3', '2027-03-15'],
    ['COUNT=500', '2036-09-22'],
    ['UNTIL=20270315T090000Z', '2027-03-15'],
    ['UNTIL=20270315T085959Z', '2027-03-14'],
    ['UNTIL=20270315', '2027-03-15'],
    ['UNTIL=99991231T235959Z', null],
  ])('converts %s to the end date %s', (part, expectedEndDate) => {
    expect(parseEvent(MONDAY_START, `RRULE:FREQ=WEEKLY;${part}`).weeklyRules).toMatchObject([
      { endDate: expectedEndDate },
    ]);
  });

  it.each([
    ['EXDATE;TZID=Europe/London:20270308T090000,20270322T090000', ['2027-03-08', '2027-03-22']],
    ['EXDATE:20270329T080000Z', ['2027-03-29']],
    ['EXDATE:20270308', ['2027-03-08']],
    ['EXDATE:20270308T010000', ['2027-03-08']],
    ['EXDATE;TZID=Europe/London:20360922T090000', ['2036-09-22']],
  ])('skips the dates of %s', (line, expectedDates) => {
    expect(parseEvent(MONDAY_START, 'RRULE:FREQ=WEEKLY', line).weeklyRules).toMatchObject([
      { skippedDates: expectedDates },
    ]);
  });

  it('reports a malformed EXDATE', () => {
    expect(listErrorCodes(parseEvent(MONDAY_START, 'RRULE:FREQ=WEEKLY', 'EXDATE:Easter'))).toEqual([
      'invalidSeriesDate',
    ]);
  });

  it('shifts its weekdays and dates when the device is on another date', () => {
    const result = parseEvent(
      'DTSTART;TZID=Europe/Helsinki:20270301T003000',
      'RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TU;COUNT=4',
      'EXDATE;TZID=Europe/Helsinki:20270315T003000',
    );

    expect(result.events).toEqual([]);
    expect(listStarts(result)).toEqual([
      '2027-02-28T23:30',
      '2027-03-01T23:30',
      '2027-03-15T23:30',
    ]);
  });

  it('keeps a start that is not on one of its weekdays', () => {
    expect(listStarts(parseEvent(MONDAY_START, 'RRULE:FREQ=WEEKLY;BYDAY=TU;COUNT=2'))).toEqual([
      '2027-03-01T10:00',
      '2027-03-02T10:00',
    ]);
  });

  it('adds each RDATE that is not already an occurrence', () => {
    const result = parseEvent(
      MONDAY_START,
      'RRULE:FREQ=WEEKLY;COUNT=2',
      'RDATE:20270301T090000Z,20270304T150000Z',
    );

    expect(listStarts(result)).toEqual([
      '2027-03-01T10:00',
      '2027-03-04T16:00',
      '2027-03-08T10:00',
    ]);
  });

  it('is expanded when its interval is longer than a rule allows', () => {
    expect(parseEvent(MONDAY_START, 'RRULE:FREQ=WEEKLY;INTERVAL=9;COUNT=2').events).toMatchObject([
      { start: '2027-03-01T10:00' },
      { start: '2027-05-03T10:00' },
    ]);
  });

  it('is left out when it is cancelled', () => {
    expect(parseEvent(MONDAY_START, 'RRULE:FREQ=WEEKLY', 'STATUS:CANCELLED')).toMatchObject({
      events: [],
      weeklyRules: [],
      importErrors: [{ code: 'cancelledSeries' }],
    });
  });
});

describe('a weekly series in US Pacific time', () => {
  const text = createCalendarText(
    createPacificZoneLines('Customized Time Zone'),
    createEventLines(
      'DTSTART;TZID=Customized Time Zone:20270310T080000',
      'RRULE:FREQ=WEEKLY;COUNT=4',
      'EXDATE;TZID=Customized Time Zone:20270324T080000',
    ),
  );

  it('is a rule in Los Angeles', () => {
    expect(parseText(text, 'America/Los_Angeles')).toMatchObject({
      events: [],
      weeklyRules: [{ time: '08:00', skippedDates: ['2027-03-24'] }],
    });
  });

  it('is expanded in Berlin, where daylight time starts later', () => {
    expect(parseText(text, 'Europe/Berlin')).toMatchObject({
      events: [
        { start: '2027-03-10T17:00' },
        { start: '2027-03-17T16:00' },
        { start: '2027-03-31T17:00' },
      ],
      weeklyRules: [],
    });
  });
});

describe('an overridden occurrence', () => {
  it('appears only at its new time', () => {
    expect(listStarts(parseSeriesWithOverride('DTSTART:20270307T170000Z'))).toEqual([
      '2027-03-01T10:00',
      '2027-03-07T18:00',
      '2027-03-15T10:00',
    ]);
  });

  it('is linked to the rule', () => {
    const { events, weeklyRules } = parseSeriesWithOverride('DTSTART:20270307T170000Z');

    expect(events).toMatchObject([
      { weeklyRuleId: weeklyRules[0].id, occurrenceDate: '2027-03-08' },
    ]);
  });

  it('is skipped when it is cancelled', () => {
    expect(
      listStarts(parseSeriesWithOverride('DTSTART:20270308T090000Z', 'STATUS:CANCELLED')),
    ).toEqual(['2027-03-01T10:00', '2027-03-15T10:00']);
  });

  it('is an event of its own when the file lacks its series', () => {
    expect(
      listStarts(parseEvent('RECURRENCE-ID:20270308T090000Z', 'DTSTART:20270309T090000Z')),
    ).toEqual(['2027-03-09T10:00']);
  });
});

describe.each(['Europe/Berlin', 'America/Los_Angeles'])(
  'an all-day weekly series in %s',
  (timeZone) => {
    it.each([
      ['midnight in Berlin', '20270315T230000Z'],
      ['midnight in Los Angeles', '20270316T070000Z'],
      ['midnight in Auckland', '20270315T110000Z'],
      ['the last second in UTC', '20270316T235959Z'],
      ['the last second in Los Angeles', '20270317T065959Z'],
    ])('ends on 16 March when UNTIL is %s', (_description, until) => {
      const text = createCalendarText(
        createEventLines('DTSTART;VALUE=DATE:20270302', `RRULE:FREQ=WEEKLY;UNTIL=${until}`),
      );

      expect(parseText(text, timeZone).weeklyRules).toMatchObject([
        { allDay: true, endDate: '2027-03-16' },
      ]);
    });

    it('matches a RECURRENCE-ID that has a time', () => {
      const text = createCalendarText(
        createEventLines('UID:office', 'DTSTART;VALUE=DATE:20270302', 'RRULE:FREQ=WEEKLY;COUNT=2'),
        createEventLines(
          'UID:office',
          'RECURRENCE-ID;TZID=W. Europe Standard Time:20270309T000000',
          'DTSTART;VALUE=DATE:20270310',
        ),
      );

      expect(listStarts(parseText(text, timeZone))).toEqual([
        '2027-03-02T00:00',
        '2027-03-10T00:00',
      ]);
    });
  },
);
