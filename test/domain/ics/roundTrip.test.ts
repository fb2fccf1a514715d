import fc from 'fast-check';
import { rrulestr } from 'rrule';

import { EVENT_COLORS } from '@/constants/palette';
import { createEventFixture, createWeeklyRuleFixture } from '@/dev/data/recordFixtures';
import { runTask } from '@/domain/ics/incrementalTask';
import { serializePlanner } from '@/domain/ics/serializeIcs';
import { listOccurrences } from '@/domain/weekly/occurrences';
import { createTestPlanner } from '@/test/support/createTestPlanner';
import { parseText } from '@/test/support/parseIcsText';
import { addDays } from '@/utils/localDate';
import { fromMinuteOfDay } from '@/utils/localTime';

const RUN_OPTIONS = { seed: 5545, numRuns: 100 };
const FIRST_DATE = '2027-01-01';
const LAST_DATE = '2028-01-31';
const COMPARED_FIELDS = [
  'title',
  'start',
  'durationMin',
  'allDay',
  'comment',
  'color',
  'reminderLeadMin',
  'status',
];

const textUnits = fc.constantFrom(
  'a',
  ' ',
  ',',
  ';',
  ':',
  '\\',
  '\\n',
  '"',
  '数',
  '🎓',
  '<b>x</b>',
  'END:VEVENT',
);
const titles = fc.string({ unit: textUnits, maxLength: 7 }).map((text) => `T${text}`.trim());
const comments = fc.option(fc.array(titles, { minLength: 1 }).map((lines) => lines.join('\n')));
const dayOffsets = fc.nat(120);

const timings = fc.oneof(
  fc.record({
    allDay: fc.constant(false),
    time: fc.nat(1439).map(fromMinuteOfDay),
    durationMin: fc.integer({ min: 5, max: 5000 }),
    reminderLeadMin: fc.option(fc.nat(40_320)),
  }),
  fc.record({
    allDay: fc.constant(true),
    time: fc.constant('00:00'),
    durationMin: fc.constantFrom(1440, 4320),
    reminderLeadMin: fc.constantFrom(null, 0, 1440, 10_080),
  }),
);
const commonFields = {
  title: titles,
  comment: comments,
  color: fc.constantFrom(...Object.values(EVENT_COLORS)),
  timing: timings,
  startOffset: dayOffsets,
};

const events = fc
  .record({ ...commonFields, status: fc.constantFrom('scheduled', 'cancelled') })
  .map(({ timing: { time, ...timing }, startOffset, ...fields }) =>
    createEventFixture({
      ...fields,
      ...timing,
      start: `${addDays(FIRST_DATE, startOffset)}T${time}`,
    }),
  );

const weeklyRules = fc
  .record({
    ...commonFields,
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    intervalWeeks: fc.integer({ min: 1, max: 8 }),
    weekStart: fc.constantFrom(1, 7),
    endOffset: fc.option(dayOffsets, { freq: 2 }),
    pauseOffset: fc.option(dayOffsets, { freq: 2 }),
    skippedOffsets: fc.uniqueArray(dayOffsets),
  })
  .map(({ timing, startOffset, endOffset, pauseOffset, skippedOffsets, ...fields }) => {
    const getDate = (offset) =>
      offset === null ? null : addDays(FIRST_DATE, startOffset + offset);
    return createWeeklyRuleFixture({
      ...fields,
      ...timing,
      startDate: getDate(0),
      endDate: getDate(endOffset),
      paused: pauseOffset !== null,
      pausedFromDate: getDate(pauseOffset),
      skippedDates: skippedOffsets.map(getDate),
    });
  });

function exportText(records) {
  const options = { now: new Date('2027-03-10T08:41:00Z'), timeZone: 'Europe/Berlin' };
  return runTask(serializePlanner(createTestPlanner(records), options)).join('');
}

function listComparableOccurrences(records) {
  const occurrences = records.weeklyRules.flatMap((rule) =>
    listOccurrences(rule, FIRST_DATE, LAST_DATE),
  );
  return [...records.events, ...occurrences]
    .map((event) => JSON.stringify(event, COMPARED_FIELDS))
    .sort();
}

it('gives the same occurrences after an export and an import in any zone', () => {
  const planners = fc.record({
    events: fc.array(events, { maxLength: 4 }),
    weeklyRules: fc.array(weeklyRules, { maxLength: 3 }),
  });

  fc.assert(
    fc.property(
      planners,
      fc.constantFrom('Europe/Berlin', 'America/Los_Angeles', 'America/Santiago'),
      (records, timeZone) => {
        expect(listComparableOccurrences(parseText(exportText(records), timeZone))).toEqual(
          listComparableOccurrences(records),
        );
      },
    ),
    RUN_OPTIONS,
  );
});

it('imports an exported weekly rule as a rule, never as events', () => {
  fc.assert(
    fc.property(weeklyRules, (rule) => {
      expect(parseText(exportText({ weeklyRules: [rule] })).events).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

it('exports a timed rule that the rrule library expands to the same starts', () => {
  fc.assert(
    fc.property(weeklyRules, (rule) => {
      const ruleLines = exportText({ weeklyRules: [rule] })
        .replaceAll('\r\n ', '')
        .match(/^(DTSTART|RRULE|EXDATE).*/gm);
      fc.pre(!rule.allDay && ruleLines !== null);

      const dates = rrulestr(ruleLines.join('\n')).between(
        new Date(FIRST_DATE),
        new Date(`${LAST_DATE}T23:59Z`),
        true,
      );

      expect(dates.map((date) => date.toISOString().slice(0, 16))).toEqual(
        listOccurrences(rule, FIRST_DATE, LAST_DATE).map(({ start }) => start),
      );
    }),
    RUN_OPTIONS,
  );
});
