import {
  createCalendarText,
  createEventLines,
  createPacificZoneLines,
} from '@/test/support/icsFixtures';
import { listErrorCodes, listStarts, parseEvent, parseText } from '@/test/support/parseIcsText';

describe('start times', () => {
  it.each([
    ['DTSTART:20270302T114500', '2027-03-02T11:45', '2027-03-02T11:45'],
    ['DTSTART:20270302T011530Z', '2027-03-02T02:15', '2027-03-01T17:15'],
    ['DTSTART;TZID=Europe/Helsinki:20270302T114500', '2027-03-02T10:45', '2027-03-02T01:45'],
    ['DTSTART;TZID=Europe/Kiev:20270702T140000', '2027-07-02T13:00', '2027-07-02T04:00'],
    ['DTSTART;TZID=US/Central:20270316T090000', '2027-03-16T15:00', '2027-03-16T07:00'],
    ['DTSTART;TZID=Asia/Kathmandu:20270302T000000', '2027-03-01T19:15', '2027-03-01T10:15'],
    ['DTSTART;TZID=Eastern Standard Time:20270702T170000', '2027-07-02T23:00', '2027-07-02T14:00'],
    [
      'DTSTART;TZID="(UTC+01:00) Amsterdam, Berlin, Bern":20270702T170000',
      '2027-07-02T17:00',
      '2027-07-02T08:00',
    ],
    [
      'DTSTART;TZID="(UTC-05:00) Eastern Time (US & Canada)":20270702T170000',
      '2027-07-02T23:00',
      '2027-07-02T14:00',
    ],
    ['DTSTART;VALUE=DATE:20270302', '2027-03-02T00:00', '2027-03-02T00:00'],
  ])(
    'converts %s for Berlin and Los Angeles',
    (line, expectedBerlinStart, expectedLosAngelesStart) => {
      const text = createCalendarText(createEventLines(line));

      expect(listStarts(parseText(text, 'Europe/Berlin'))).toEqual([expectedBerlinStart]);
      expect(listStarts(parseText(text, 'America/Los_Angeles'))).toEqual([expectedLosAngelesStart]);
    },
  );

  it.each([
    ['20270313T080000', '2027-03-13T17:00'],
    ['20270314T080000', '2027-03-14T16:00'],
  ])('converts %s by the VTIMEZONE of a custom zone', (value, expectedStart) => {
    const text = createCalendarText(
      createEventLines(`DTSTART;TZID="Office, west":${value}`),
      createPacificZoneLines('Office\\, west'),
    );

    expect(listStarts(parseText(text))).toEqual([expectedStart]);
  });

  it("prefers an IANA zone's history to a VTIMEZONE with only the current rules", () => {
    const text = createCalendarText(
      createPacificZoneLines('America/Los_Angeles'),
      createEventLines('DTSTART;TZID=America/Los_Angeles:20060320T080000'),
    );

    expect(listStarts(parseText(text))).toEqual(['2006-03-20T17:00']);
  });

  it.each([
    ['skipped', '20270314T023000', '2027-03-14T08:30'],
    ['repeated', '20271107T013000', '2027-11-07T06:30'],
  ])('gives a %s time the offset before the transition', (_kind, value, expectedStart) => {
    expect(listStarts(parseEvent(`DTSTART;TZID=America/New_York:${value}`))).toEqual([
      expectedStart,
    ]);
  });

  it('keeps and reports a time in an unknown zone', () => {
    const result = parseEvent('DTSTART;TZID=Campus:20270302T114500');

    expect(listStarts(result)).toEqual(['2027-03-02T11:45']);
    expect(listErrorCodes(result)).toEqual(['unknownTimeZone']);
  });

  it.each(['', 'tomorrow', '20270230T100000', '20270302T250000', '20270302T100000CET'])(
    'reports the start "%s" as invalid',
    (value) => {
      expect(parseEvent(`DTSTART:${value}`)).toMatchObject({
        events: [],
        importErrors: [{ code: 'invalidStart' }],
      });
    },
  );

  it.each(['00010101T100000Z', '18991231T100000', '21991231T233000Z'])(
    'reports the start %s as out of range',
    (value) => {
      expect(parseEvent(`DTSTART:${value}`)).toMatchObject({
        events: [],
        importErrors: [{ code: 'dateOutOfRange' }],
      });
    },
  );
});

describe("differences in a phone's Intl", () => {
  const { DateTimeFormat } = Intl;

  function mockFormatOptions(mapOptions) {
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation((locale, options) => new DateTimeFormat(locale, mapOptions(options)));
  }

  afterEach(() => jest.mocked(Intl.DateTimeFormat).mockRestore());

  it('converts a time when the system forces the 24-hour clock', () => {
    mockFormatOptions((options) => ({ ...options, hourCycle: 'h23' }));

    expect(listStarts(parseEvent('DTSTART;TZID=America/New_York:20270302T090000'))).toEqual([
      '2027-03-02T15:00',
    ]);
  });

  it('finds a zone that the system knows only under another name', () => {
    mockFormatOptions((options) => {
      if (options.timeZone === 'Asia/Kolkata')
        throw new RangeError('Unknown timeZone Asia/Kolkata');
      return options;
    });

    expect(listStarts(parseEvent('DTSTART;TZID=Asia/Kolkata:20270302T090000'))).toEqual([
      '2027-03-02T04:30',
    ]);
  });
});

describe('durations', () => {
  it.each([
    [['DTSTART:20270302T220000', 'DTEND:20270304T010000'], 1620],
    [['DTSTART:20270302T100000', 'DURATION:PT1H30M'], 90],
    [['DTSTART:20270302T100000'], 5],
    [
      ['DTSTART;TZID=Europe/London:20270302T100000', 'DTEND;TZID=America/New_York:20270302T130000'],
      480,
    ],
    [['DTSTART;TZID=Europe/Berlin:20270327T100000', 'DURATION:P1D'], 1440],
    [['DTSTART;TZID=Europe/Berlin:20270327T100000', 'DURATION:PT24H'], 1500],
    [['DTSTART:20271031T003000Z', 'DTEND:20271031T011500Z'], 45],
  ])('reads %j as %i minutes on the clock', (lines, expectedDurationMin) => {
    expect(parseEvent(lines).events).toMatchObject([
      { allDay: false, durationMin: expectedDurationMin },
    ]);
  });

  it.each([
    [['DTSTART;VALUE=DATE:20270302'], 1440],
    [['DTSTART:20270302', 'DTEND:20270302'], 1440],
    [['DTSTART;VALUE=DATE:20270302', 'DTEND;VALUE=DATE:20270305'], 4320],
    [['DTSTART;VALUE=DATE:20270302', 'DURATION:P1W'], 10_080],
    [
      [
        'DTSTART;TZID=Tokyo Standard Time:20270302T000000',
        'DTEND;TZID=Tokyo Standard Time:20270303T000000',
        'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
      ],
      1440,
    ],
    [
      ['DTSTART:20270301T230000Z', 'DTEND:20270302T230000Z', 'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE'],
      1440,
    ],
  ])('reads %j as an all-day event', (lines, expectedDurationMin) => {
    expect(parseEvent(lines).events).toMatchObject([
      { start: '2027-03-02T00:00', allDay: true, durationMin: expectedDurationMin },
    ]);
  });

  it.each(['DTEND:20270302T090000', 'DTEND:soon', 'DURATION:-PT1H'])(
    'replaces and reports %s',
    (line) => {
      expect(parseEvent('DTSTART:20270302T100000', line)).toMatchObject({
        events: [{ durationMin: 60 }],
        importErrors: [{ code: 'invalidEnd' }],
      });
    },
  );

  it.each(['DTEND:20300302T100000', 'DURATION:P999999999999W'])(
    'shortens %s to 366 days',
    (line) => {
      expect(parseEvent('DTSTART:20270302T100000', line)).toMatchObject({
        events: [{ durationMin: 527_040 }],
        importErrors: [{ code: 'truncatedDuration' }],
      });
    },
  );
});
