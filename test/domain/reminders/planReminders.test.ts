import times from 'lodash/times';

import {
  createBirthdayFixture,
  createClientFixture,
  createEventFixture,
  createLocationFixture,
  createTrackerFixture,
  createWeeklyRuleFixture,
} from '@/dev/data/recordFixtures';
import { planReminders } from '@/domain/reminders/planReminders';
import { createTestPlanner } from '@/test/support/createTestPlanner';

const NOW = '2027-03-10T09:41';

function planRecords(records, maxCount = 60) {
  return planReminders(createTestPlanner(records), NOW, maxCount);
}

function listFireTimes(records, maxCount = 60) {
  return planRecords(records, maxCount).map(({ fireAt }) => fireAt);
}

function listLabels(records, maxCount = 60) {
  return planRecords(records, maxCount).map(({ fireAt, title }) => `${fireAt} ${title}`);
}

function createEventWithReminder(start, fields = {}) {
  return createEventFixture({ start, reminderLeadMin: 15, ...fields });
}

describe('event reminders', () => {
  it('names the client, the time and the location, and offers Navigate', () => {
    const reminders = planRecords({
      clients: [createClientFixture({ id: 'maya' })],
      locations: [createLocationFixture({ id: 'gym' })],
      events: [
        createEventWithReminder('2027-03-11T18:00', {
          id: 'visit',
          clientIds: ['maya'],
          locationId: 'gym',
        }),
      ],
    });

    expect(reminders).toEqual([
      {
        id: 'event:visit',
        fireAt: '2027-03-11T17:45',
        title: 'Maya Lind · Gym',
        body: 'Thu 11 Mar · 18:00 – 19:00 · City Gym',
        target: { type: 'event', eventId: 'visit' },
        hasNavigateAction: true,
      },
    ]);
  });

  it('offers no Navigate without a location', () => {
    const events = [createEventWithReminder('2027-03-11T18:00')];

    expect(planRecords({ events })).toMatchObject([{ hasNavigateAction: false }]);
  });

  it.each([
    ['without a lead', '2027-03-11T18:00', { reminderLeadMin: null }],
    ['that is cancelled', '2027-03-11T18:00', { status: 'cancelled' }],
    ['whose fire time is the current minute', '2027-03-10T09:56', {}],
    ['in the past', '2027-03-09T18:00', {}],
  ])('skips an event %s', (_name, start, fields) => {
    expect(planRecords({ events: [createEventWithReminder(start, fields)] })).toEqual([]);
  });

  it('plans one reminder for an event that spans several days', () => {
    const events = [createEventWithReminder('2027-03-11T22:00', { durationMin: 3000 })];

    expect(listFireTimes({ events })).toEqual(['2027-03-11T21:45']);
  });

  it('fires at 09:00 for an all-day event', () => {
    const fields = { allDay: true, durationMin: 1440, reminderLeadMin: 1440 };

    expect(
      listFireTimes({ events: [createEventWithReminder('2027-03-15T00:00', fields)] }),
    ).toEqual(['2027-03-14T09:00']);
  });

  it('finds an event more than a year ahead', () => {
    expect(listFireTimes({ events: [createEventWithReminder('2028-09-01T10:00')] })).toEqual([
      '2028-09-01T09:45',
    ]);
  });
});

describe('weekly rule reminders', () => {
  function createRule(fields) {
    return createWeeklyRuleFixture({
      id: 'yoga',
      reminderLeadMin: 30,
      endDate: '2027-03-29',
      ...fields,
    });
  }

  it('derives each id from the rule and the date', () => {
    expect(
      planRecords({ weeklyRules: [createRule({ startDate: '2027-03-22' })] }).map(({ id }) => id),
    ).toEqual(['event:yoga@2027-03-22', 'event:yoga@2027-03-29']);
  });

  it('keeps the wall-clock time across a DST change', () => {
    expect(listFireTimes({ weeklyRules: [createRule({ endDate: '2027-04-05' })] })).toEqual([
      '2027-03-15T08:30',
      '2027-03-22T08:30',
      '2027-03-29T08:30',
      '2027-04-05T08:30',
    ]);
  });

  it('omits a skipped date', () => {
    expect(listFireTimes({ weeklyRules: [createRule({ skippedDates: ['2027-03-22'] })] })).toEqual([
      '2027-03-15T08:30',
      '2027-03-29T08:30',
    ]);
  });
});

describe('tracker and birthday reminders', () => {
  const trackers = [createTrackerFixture({ intervalDays: 300, lastDoneDate: '2027-01-01' })];
  const birthdays = [createBirthdayFixture({ day: 29, month: 2, year: 2000 })];

  it('plans none while their switches are off', () => {
    expect(planRecords({ trackers, birthdays })).toEqual([]);
  });

  it('fires on each due date of a tracker', () => {
    expect(listLabels({ trackers, birthdays, settings: { trackerReminders: true } })).toEqual([
      '2027-10-28T09:00 Lenses due today',
      '2028-08-23T09:00 Lenses overdue',
    ]);
  });

  it('fires for a leap-day birthday on the last day of February', () => {
    expect(listLabels({ trackers, birthdays, settings: { birthdayReminders: true } })).toEqual([
      '2028-02-29T09:00 Sam turns 28',
      '2029-02-28T09:00 Sam turns 29',
    ]);
  });
});

describe('the limit', () => {
  const createEvents = (count) =>
    times(count, (index) => createEventWithReminder(`2027-03-${11 + index}T10:00`));

  it.each([60, 200])('plans exactly %i reminders for an endless daily rule', (maxCount) => {
    const weeklyRules = [
      createWeeklyRuleFixture({ weekdays: [1, 2, 3, 4, 5, 6, 7], reminderLeadMin: 0 }),
    ];

    expect(planRecords({ weeklyRules }, maxCount)).toHaveLength(maxCount);
  });

  it('keeps every reminder when they fit exactly', () => {
    expect(listLabels({ events: createEvents(3) }, 3).at(-1)).toBe('2027-03-13T09:45 Gym');
  });

  it('ends a truncated list with a request to open the app', () => {
    expect(listLabels({ events: createEvents(4) }, 3)).toEqual([
      '2027-03-11T09:45 Gym',
      '2027-03-12T09:45 Gym',
      '2027-03-12T09:45 Open Dittoday to keep your reminders coming',
    ]);
  });

  it('orders by fire time, so a distant event with a long lead comes first', () => {
    const distantEvent = createEventWithReminder('2027-04-07T12:00', { reminderLeadMin: 40_320 });

    expect(listFireTimes({ events: [...createEvents(9), distantEvent] }, 3)[0]).toBe(
      '2027-03-10T12:00',
    );
  });
});
