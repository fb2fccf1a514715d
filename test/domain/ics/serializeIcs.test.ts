import ICAL from 'ical.js';

import {
  createClientFixture,
  createEventFixture,
  createLocationFixture,
  createWeeklyRuleFixture,
} from '@/dev/data/recordFixtures';
import { runTask } from '@/domain/ics/incrementalTask';
import { serializePlanner, serializeSharedEvent } from '@/domain/ics/serializeIcs';
import { createTestPlanner } from '@/test/support/createTestPlanner';
import { parseText } from '@/test/support/parseIcsText';

jest.mock('@/constants/limits', () => ({
  ...jest.requireActual('@/constants/limits'),
  MAX_ICS_FILE_BYTES: 15_000,
}));

const OPTIONS = { now: new Date('2027-03-10T08:41:00.123Z'), timeZone: 'Europe/Berlin' };

function exportFiles(records) {
  return runTask(serializePlanner(createTestPlanner(records), OPTIONS));
}

function exportEventLines(fields, otherRecords = {}) {
  return exportFiles({ ...otherRecords, events: [createEventFixture(fields)] })[0].split('\r\n');
}

function exportRuleLines(fields) {
  return exportFiles({ weeklyRules: [createWeeklyRuleFixture(fields)] })[0]
    .split('\r\n')
    .filter((line) => /^(DTSTART|RRULE|EXDATE)/.test(line));
}

describe('an event', () => {
  it('is written as a complete calendar', () => {
    const locations = [createLocationFixture({ id: 'gym', address: '1 Main St, Berlin' })];

    expect(
      exportEventLines({ id: 'event-1', locationId: 'gym', reminderLeadMin: 15 }, { locations }),
    ).toEqual([
      'BEGIN:VCALENDAR',
      'VERSION:2.0',
      'PRODID:-//Dittoday//Planner//EN',
      'X-WR-TIMEZONE:Europe/Berlin',
      'BEGIN:VEVENT',
      'UID:event-1',
      'DTSTAMP:20270310T084100Z',
      'DTSTART:20270309T180000',
      'DTEND:20270309T190000',
      'SUMMARY:Gym',
      'LOCATION:City Gym\\n1 Main St\\, Berlin',
      'GEO:52.520000;13.405000',
      'X-DITTODAY-COLOR:#1D9E75',
      'BEGIN:VALARM',
      'ACTION:DISPLAY',
      'DESCRIPTION:Gym',
      'TRIGGER:-PT15M',
      'END:VALARM',
      'END:VEVENT',
      'END:VCALENDAR',
      '',
    ]);
  });

  it('has dates and a 09:00 alarm when it lasts all day', () => {
    expect(
      exportEventLines({
        start: '2027-03-09T00:00',
        allDay: true,
        durationMin: 2880,
        reminderLeadMin: 1440,
      }),
    ).toEqual(
      expect.arrayContaining([
        'DTSTART;VALUE=DATE:20270309',
        'DTEND;VALUE=DATE:20270311',
        'TRIGGER:-PT15H',
      ]),
    );
  });

  it('escapes text, so that it cannot end the event', () => {
    expect(exportEventLines({ comment: 'a;b,c\\d\r\nEND:VEVENT\rx\u0007' })).toContain(
      'DESCRIPTION:a\\;b\\,c\\\\d\\nEND:VEVENT\\nx',
    );
  });

  it('folds lines to 75 octets between characters', () => {
    const comment = `${'a'.repeat(200)}${'数🎓'.repeat(100)}`;
    const lines = exportEventLines({ comment });
    const calendar = ICAL.Component.fromString(Buffer.from(lines.join('\r\n')).toString());

    expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBe(75);
    expect(calendar.getFirstSubcomponent('vevent').getFirstPropertyValue('description')).toBe(
      comment,
    );
  });
});

describe('client names', () => {
  const clients = [createClientFixture({ id: 'maya' })];

  it('are in the description of an export', () => {
    expect(exportEventLines({ clientIds: ['maya'], comment: 'Legs' }, { clients })).toContain(
      'DESCRIPTION:Legs\\n\\nWith Maya Lind',
    );
  });

  it('are not in a shared event', () => {
    expect(
      serializeSharedEvent(
        createEventFixture({ clientIds: ['maya'] }),
        createTestPlanner({ clients }),
        OPTIONS,
      ),
    ).not.toContain('Maya');
  });
});

describe('a weekly rule', () => {
  it('starts at its first occurrence and lists its skipped dates', () => {
    expect(
      exportRuleLines({
        weekdays: [2, 4],
        intervalWeeks: 2,
        weekStart: 7,
        startDate: '2027-03-05',
        endDate: '2027-06-30',
        skippedDates: ['2027-03-18'],
      }),
    ).toEqual([
      'DTSTART:20270316T090000',
      'RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,TH;WKST=SU;UNTIL=20270630T235900',
      'EXDATE:20270318T090000',
    ]);
  });

  it('has only dates when it lasts all day', () => {
    expect(
      exportRuleLines({
        allDay: true,
        time: '00:00',
        durationMin: 1440,
        endDate: '2027-06-30',
        skippedDates: ['2027-03-08'],
      }),
    ).toEqual([
      'DTSTART;VALUE=DATE:20270301',
      'RRULE:FREQ=WEEKLY;INTERVAL=1;BYDAY=MO;WKST=MO;UNTIL=20270630',
      'EXDATE;VALUE=DATE:20270308',
    ]);
  });

  it('ends before its pause', () => {
    expect(exportRuleLines({ paused: true, pausedFromDate: '2027-03-15' })[1]).toContain(
      'UNTIL=20270314T235900',
    );
  });

  it('is left out when it has no occurrence', () => {
    expect(
      exportFiles({
        weeklyRules: [createWeeklyRuleFixture({ paused: true, pausedFromDate: '2027-03-01' })],
      }),
    ).toEqual([]);
  });
});

it('splits an export into files that the import accepts', () => {
  const texts = exportFiles({
    events: Array.from({ length: 5 }, () => createEventFixture({ comment: '数'.repeat(2000) })),
  });

  expect(texts.map((text) => parseText(text).events.length)).toEqual([2, 2, 1]);
  expect(Math.max(...texts.map((text) => Buffer.byteLength(text)))).toBeLessThanOrEqual(15_000);
});
