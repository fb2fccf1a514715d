import {
  createEventFixture,
  createLocationFixture,
  createWeeklyRuleFixture,
} from '@/dev/data/recordFixtures';
import { addImportItems } from '@/domain/ics/importChanges';
import { getNearestDate } from '@/domain/ics/importPreview';
import { runTask } from '@/domain/ics/incrementalTask';
import { serializePlanner, serializeSharedEvent } from '@/domain/ics/serializeIcs';
import { applyChangeSet } from '@/domain/planner/changeSet';
import { deleteWeeklyRule } from '@/domain/weekly/deleteWeeklyRule';
import { getOccurrence } from '@/domain/weekly/occurrences';
import { splitRule } from '@/domain/weekly/splitRule';
import { createTestPlanner } from '@/test/support/createTestPlanner';
import { createCalendarText, createEventLines } from '@/test/support/icsFixtures';
import { importText, previewText, TODAY } from '@/test/support/parseIcsText';

const EXPORT_OPTIONS = { now: new Date('2027-03-10T08:41:00Z'), timeZone: 'Europe/Berlin' };
const WEEKLY_LINES = createEventLines(
  'UID:yoga',
  'SUMMARY:Yoga',
  'DTSTART:20270301T090000',
  'RRULE:FREQ=WEEKLY',
);
const WEEKLY_TEXT = createCalendarText(WEEKLY_LINES);

describe('items', () => {
  it('lists upcoming items soonest first, then past ones latest first', () => {
    const events = ['20260101', '20270601', '20270201', '20270310'].flatMap((date) =>
      createEventLines(`SUMMARY:${date}`, `DTSTART:${date}`),
    );

    expect(
      previewText(createCalendarText(events)).items.map(({ mainRecord }) => mainRecord.title),
    ).toEqual(['20270310', '20270601', '20270201', '20260101']);
  });

  it('has one item for an expanded series', () => {
    const text = createCalendarText(
      createEventLines('DTSTART:20270301T090000', 'RRULE:FREQ=DAILY;COUNT=5'),
    );

    expect(previewText(text).items).toMatchObject([
      { start: '2027-03-01T09:00', lastDate: '2027-03-05' },
    ]);
  });

  it('has one item for a weekly rule and its moved occurrence', () => {
    const text = createCalendarText(
      WEEKLY_LINES,
      createEventLines('UID:yoga', 'RECURRENCE-ID:20270308T090000', 'DTSTART:20270309T090000'),
    );

    expect(previewText(text).items).toMatchObject([
      { weeklyRule: { title: 'Yoga' }, events: [{ start: '2027-03-09T09:00' }] },
    ]);
  });

  it.each([
    ['next', 'FREQ=WEEKLY', '2027-03-15'],
    ['last', 'FREQ=DAILY;COUNT=3', '2027-03-03'],
  ])('finds the %s date of %s as the nearest', (_position, rule, expectedDate) => {
    const { items } = previewText(
      createCalendarText(createEventLines('DTSTART:20270301T090000', `RRULE:${rule}`)),
    );

    expect(getNearestDate(items[0], TODAY)).toBe(expectedDate);
  });
});

describe('a second import', () => {
  it('adds nothing and repeats no warning', () => {
    const text = createCalendarText(
      WEEKLY_LINES,
      createEventLines('UID:rent', 'DTSTART:20270301', 'RRULE:FREQ=MONTHLY'),
    );

    expect(previewText(text, importText(text))).toMatchObject({
      items: [],
      duplicateCount: 2,
      importErrors: [],
    });
  });

  it('recognizes events without a UID, also in another zone', () => {
    const text = createCalendarText(
      createEventLines('DTSTART:20270301T090000Z', 'SUMMARY:Maths'),
      createEventLines('DTSTART:20270301T090000Z', 'SUMMARY:Art'),
    );

    expect(previewText(text, importText(text), 'America/Los_Angeles')).toMatchObject({
      items: [],
      duplicateCount: 2,
    });
  });

  it('adds the events that are new in the file', () => {
    const text = createCalendarText(
      WEEKLY_LINES,
      createEventLines('UID:exam', 'SUMMARY:Exam', 'DTSTART:20270601'),
    );

    expect(previewText(text, importText(WEEKLY_TEXT)).items).toMatchObject([
      { mainRecord: { title: 'Exam' } },
    ]);
  });

  it.each(['2027-03-01', '2027-03-15'])(
    'recognizes a series that was edited from %s on',
    (splitDate) => {
      const plannerData = importText(WEEKLY_TEXT);
      const rule = plannerData.weeklyRules.first();
      const continuation = {
        rule: { ...rule, title: 'Pilates', time: '18:00', startDate: splitDate },
        newId: 'later',
        shifts: [],
      };
      const editedData = applyChangeSet(
        plannerData,
        splitRule(plannerData, rule, splitDate, continuation),
      );

      expect(previewText(WEEKLY_TEXT, editedData).items).toEqual([]);
    },
  );

  it('recognizes the kept past events of a deleted series', () => {
    const plannerData = importText(WEEKLY_TEXT);
    const deletion = deleteWeeklyRule(
      plannerData,
      plannerData.weeklyRules.first().id,
      'upcoming',
      '2027-03-02T09:00',
      () => 'kept',
    );

    expect(previewText(WEEKLY_TEXT, applyChangeSet(plannerData, deletion)).items).toEqual([]);
  });
});

describe("the planner's own files", () => {
  const rule = createWeeklyRuleFixture();
  const plannerData = createTestPlanner({ events: [createEventFixture()], weeklyRules: [rule] });

  it('adds nothing from an export', () => {
    const [text] = runTask(serializePlanner(plannerData, EXPORT_OPTIONS));

    expect(previewText(text, plannerData)).toMatchObject({ items: [], duplicateCount: 2 });
  });

  it('adds nothing from a shared occurrence', () => {
    const text = serializeSharedEvent(
      getOccurrence(rule, '2027-03-15'),
      plannerData,
      EXPORT_OPTIONS,
    );

    expect(previewText(text, plannerData)).toMatchObject({ items: [], duplicateCount: 1 });
  });
});

describe('locations', () => {
  const text = createCalendarText(
    createEventLines('DTSTART:20270301T090000', 'LOCATION:city gym\\n2 Park Rd'),
  );

  it('adds a location that the planner lacks', () => {
    expect([...importText(text).locations.values()]).toMatchObject([{ name: 'city gym' }]);
  });

  it('reuses a saved location of the same name', () => {
    const { events, locations } = importText(
      text,
      createTestPlanner({ locations: [createLocationFixture({ id: 'gym', name: 'City Gym' })] }),
    );

    expect(events.first().locationId).toBe('gym');
    expect(locations.size).toBe(1);
  });

  it('prefers the saved location with the same address', () => {
    const locations = ['1 Main St', '2 Park Rd', '3 Hill St'].map((address, index) =>
      createLocationFixture({ id: `gym-${index}`, name: 'City Gym', address }),
    );

    expect(importText(text, createTestPlanner({ locations })).events.first().locationId).toBe(
      'gym-1',
    );
  });

  it('adds no location for an item that is left out', () => {
    expect(
      addImportItems(createTestPlanner(), [], previewText(text).locations).locations.put,
    ).toEqual([]);
  });
});
