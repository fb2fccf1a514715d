import fc from 'fast-check';

import { findFileError } from '@/domain/ics/importErrors';
import { parseIcsIncrementally } from '@/domain/ics/parseIcs';
import { isValidChangeSet } from '@/domain/planner/changeSet';
import {
  createCalendarText,
  createEventLines,
  generateCalendarText,
} from '@/test/support/icsFixtures';
import { listErrorCodes, listStarts, parseText, TODAY } from '@/test/support/parseIcsText';

const CLEAN_TEXT = createCalendarText(
  createEventLines(
    'UID:lesson',
    'DTSTART;TZID=Europe/Helsinki:20270302T114500',
    'DTEND:20270302T104500Z',
    'RRULE:FREQ=WEEKLY;BYDAY=TU',
    'SUMMARY:数学 урок 🎓',
    'DESCRIPTION:one\\, two\\nthree',
  ),
);

function createTitledEvent(title, ...lines) {
  return createEventLines(lines, `UID:${title}`, `SUMMARY:${title}`, 'DTSTART:20270302T100000');
}

function listTitles({ events }) {
  return events.map(({ title }) => title);
}

describe('ways to save a file', () => {
  it.each([
    ['CRLF', CLEAN_TEXT],
    ['LF', CLEAN_TEXT.replaceAll('\r\n', '\n')],
    ['a byte order mark', `\ufeff${CLEAN_TEXT}`],
    ['blank lines and trailing spaces', `\r\n${CLEAN_TEXT.replaceAll('\r\n', ' \r\n\r\n')}`],
    ['no final line break', CLEAN_TEXT.trimEnd()],
    ['lines folded with a space', CLEAN_TEXT.replace(/.{10}/gu, '$&\r\n ')],
    ['lines folded with a tab', CLEAN_TEXT.replace(/.{16}/gu, '$&\n\t')],
    ['NUL padding', CLEAN_TEXT.replaceAll('\r\n', '\0\r\n')],
    ['lower case', CLEAN_TEXT.toLowerCase()],
  ])('reads a file with %s', (_description, text) => {
    expect(parseText(text)).toMatchObject({
      events: [],
      weeklyRules: [
        {
          title: '数学 урок 🎓',
          comment: 'one, two\nthree',
          weekdays: [2],
          time: '10:45',
          durationMin: 60,
          importUid: 'lesson',
        },
      ],
      importErrors: [],
    });
  });

  it('reads several calendars in one file', () => {
    const text =
      createCalendarText(createTitledEvent('First')) +
      createCalendarText(createTitledEvent('Second'));

    expect(listTitles(parseText(text))).toEqual(['First', 'Second']);
  });
});

describe('a rejected file', () => {
  it.each([
    ['emptyFile', ' \n'],
    ['notCalendar', 'Subject,Start Date\nGym,03/09/2027'],
    ['notCalendar', 'BEGIN:VCARD\nFN:Maya\nEND:VCARD'],
    ['fileTooLarge', CLEAN_TEXT.padEnd(20 * 1024 ** 2 + 1)],
  ])('has the error %s and no records', (expectedCode, text) => {
    expect(parseText(text)).toMatchObject({
      events: [],
      weeklyRules: [],
      importErrors: [{ code: expectedCode, outcome: 'rejected' }],
    });
  });

  it.each([
    ['calendar.ics', 20 * 1024 ** 2, undefined],
    ['calendar.ics', 20 * 1024 ** 2 + 1, 'fileTooLarge'],
    ['maya.ical.ZIP', 1000, 'zipArchive'],
  ])('is detected before reading: %s of %i bytes gives %s', (fileName, byteCount, expectedCode) => {
    expect(findFileError(fileName, byteCount)?.code).toBe(expectedCode);
  });
});

describe('a damaged entry', () => {
  it.each([
    ['an empty start', createTitledEvent('Bad', 'DTSTART:'), 'invalidStart'],
    [
      'an unclosed quote',
      createTitledEvent('Bad', 'DTSTART;TZID="Europe/Berlin:20270302T100000'),
      'invalidStart',
    ],
    ['no END line', createTitledEvent('Bad').slice(0, -1), 'invalidEvent'],
    ['a malformed RECURRENCE-ID', createTitledEvent('Bad', 'RECURRENCE-ID:first'), 'invalidEvent'],
    ['the type VTODO', ['BEGIN:VTODO', 'SUMMARY:Bad', 'END:VTODO'], 'notEvent'],
  ])('with %s is reported while the others are read', (_description, lines, expectedCode) => {
    const result = parseText(
      createCalendarText(createTitledEvent('First'), lines, createTitledEvent('Last')),
    );

    expect(listTitles(result)).toEqual(['First', 'Last']);
    expect(result.importErrors).toMatchObject([{ code: expectedCode, title: 'Bad' }]);
  });

  it('with a line that is not a property is read and reported', () => {
    expect(parseText(createCalendarText(createTitledEvent('Gym', 'stray text')))).toMatchObject({
      events: [{ title: 'Gym' }],
      importErrors: [{ code: 'invalidLine' }],
    });
  });

  it('is reported when the file is cut off between two events', () => {
    const result = parseText(
      createCalendarText(createTitledEvent('First')).replace('END:VCALENDAR', ''),
    );

    expect(listTitles(result)).toEqual(['First']);
    expect(listErrorCodes(result)).toEqual(['truncatedFile']);
  });

  it('never yields an invalid record', () => {
    const text = createCalendarText(
      createEventLines(
        'DTSTART;TZID=Europe/London:20270302T100000',
        'DURATION:PT1H',
        'RRULE:FREQ=WEEKLY;INTERVAL=2;UNTIL=20270501',
        'EXDATE:20270316',
        'SUMMARY:Gym',
        'LOCATION:Hall\\nMain St',
        'GEO:52.5;13.4',
        'BEGIN:VALARM',
        'TRIGGER:-PT5M',
        'END:VALARM',
      ),
    );
    const insertions = fc.constantFrom(
      '',
      '0',
      '9',
      '999999',
      '-',
      ';',
      ':',
      '\n',
      ' ',
      '\\n',
      'x'.repeat(2500),
    );

    fc.assert(
      fc.property(fc.nat(text.length), fc.nat(4), insertions, (offset, deleteCount, insertion) => {
        const { events, weeklyRules, locations } = parseText(
          text.slice(0, offset) + insertion + text.slice(offset + deleteCount),
        );

        expect(
          isValidChangeSet({
            events: { put: events },
            weeklyRules: { put: weeklyRules },
            locations: { put: locations },
          }),
        ).toBe(true);
      }),
      { seed: 5545, numRuns: 500 },
    );
  });
});

describe('events with the same UID', () => {
  function parseTwoEvents(firstLines, secondLines) {
    return parseText(
      createCalendarText(
        createEventLines('UID:same', firstLines),
        createEventLines('UID:same', secondLines),
      ),
    );
  }

  it('are one event when they are identical', () => {
    expect(
      listStarts(parseTwoEvents('DTSTART:20270302T100000', 'DTSTART:20270302T100000')),
    ).toEqual(['2027-03-02T10:00']);
  });

  it('are both kept when they differ', () => {
    expect(
      listStarts(parseTwoEvents('DTSTART:20270302T100000', 'DTSTART:20270303T100000')),
    ).toEqual(['2027-03-02T10:00', '2027-03-03T10:00']);
  });

  it('are reduced to the one with the highest SEQUENCE', () => {
    expect(
      parseTwoEvents(
        ['SEQUENCE:2', 'DTSTART:20270303T100000'],
        ['SEQUENCE:1', 'DTSTART:20270302T100000'],
      ),
    ).toMatchObject({
      events: [{ start: '2027-03-03T10:00' }],
      importErrors: [{ code: 'supersededVersion' }],
    });
  });
});

it('reports progress that rises from 0 to almost 1', () => {
  const fractions = [
    ...parseIcsIncrementally(generateCalendarText(100), {
      timeZone: 'UTC',
      today: TODAY,
      createId: () => 'id',
    }),
  ];

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect([fractions[0], fractions.at(-1)]).toEqual([0, expect.closeTo(1, 2)]);
});
