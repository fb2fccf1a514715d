import { EVENT_COLORS } from '@/constants/palette';
import { createEventFixture } from '@/dev/data/recordFixtures';
import { createTestPlanner } from '@/test/support/createTestPlanner';
import { createCalendarText, createEventLines } from '@/test/support/icsFixtures';
import { importText, parseEvent, parseText, previewText } from '@/test/support/parseIcsText';

/** Each lecture is `[uid, title, date, ...otherLines]`. */
function createTimetable(...lectures) {
  return createCalendarText(
    ...lectures.map(([uid, title, date, ...otherLines]) =>
      createEventLines(
        `UID:${uid}`,
        `SUMMARY:${title}`,
        `DTSTART:${date}T090000`,
        'DURATION:PT1H',
        otherLines,
      ),
    ),
  );
}

describe('a timetable with one event for each lecture', () => {
  const text = createTimetable(
    ['a', 'Maths', '20270315', 'LOCATION:B204'],
    ['b', 'Art', '20270316', 'LOCATION:Studio'],
    ['c', 'Maths', '20270322', 'LOCATION:B204'],
    ['d', 'Art', '20270323', 'LOCATION:Museum'],
    ['e', 'Exam', '20270324'],
  );

  it('has one item for each course', () => {
    expect(previewText(text).items.map(({ events }) => events.length)).toEqual([2, 2, 1]);
  });

  it('names a location only when every lecture of the course is there', () => {
    expect(previewText(text).items.map(({ locationName }) => locationName)).toEqual([
      'B204',
      null,
      null,
    ]);
  });

  it('has one color for each course', () => {
    const [maths, art, secondMaths] = parseText(text).events;

    expect(secondMaths.color).toBe(maths.color);
    expect(art.color).not.toBe(maths.color);
  });

  it('keeps the default color for an event that does not repeat', () => {
    expect(parseText(text).events.at(-1).color).toBe(EVENT_COLORS.blue);
  });
});

describe('a second download with new UIDs', () => {
  it.each([
    ['an event', []],
    ['a weekly series', ['RRULE:FREQ=WEEKLY']],
  ])('does not add %s again', (_description, lines) => {
    const plannerData = importText(createTimetable(['old', 'Maths', '20270315', ...lines]));

    const preview = previewText(
      createTimetable(['new', 'Maths', '20270315', ...lines]),
      plannerData,
    );

    expect(preview).toMatchObject({ items: [], duplicateCount: 1 });
  });

  it('does not match an event that the user created', () => {
    const events = [
      createEventFixture({ title: 'Maths', start: '2027-03-15T09:00', durationMin: 60 }),
    ];

    const preview = previewText(
      createTimetable(['a', 'Maths', '20270315']),
      createTestPlanner({ events }),
    );

    expect(preview.items).toHaveLength(1);
  });
});

it.each([
  ['one UID for all events', 'timetable', 'timetable'],
  ['UIDs that restart in each file', '0@default', '1@default'],
])("adds the next term's timetable that has %s", (_description, firstUid, secondUid) => {
  const plannerData = importText(
    createTimetable([firstUid, 'Maths', '20270315'], [secondUid, 'Art', '20270316']),
  );

  const preview = previewText(
    createTimetable([firstUid, 'Law', '20271011'], [secondUid, 'Latin', '20271012']),
    plannerData,
  );

  expect(preview.items).toHaveLength(2);
});

describe('times that RFC 5545 does not allow', () => {
  it.each([
    'DTSTART:20270310T090000-0500',
    'DTSTART:2027-03-10T09:00:00-05:00',
    'DTSTART;TZID="UTC-05:00":20270310T090000',
    'DTSTART;TZID=/mozilla.org/20070129_1/America/New_York:20270310T090000',
  ])('converts %s', (line) => {
    expect(parseEvent(line)).toMatchObject({
      events: [{ start: '2027-03-10T15:00' }],
      importErrors: [],
    });
  });

  it('reads an end at 24:00', () => {
    expect(parseEvent('DTSTART:20270310T160000', 'DTEND:20270310T240000').events).toMatchObject([
      { durationMin: 480 },
    ]);
  });

  it('ends a night shift on the next day when its end has the date of its start', () => {
    expect(parseEvent('DTSTART:20270310T220000', 'DTEND:20270310T060000')).toMatchObject({
      events: [{ durationMin: 480 }],
      importErrors: [{ code: 'invalidEnd' }],
    });
  });
});
