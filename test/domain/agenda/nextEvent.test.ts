import { createEventFixture, createWeeklyRuleFixture } from '@/dev/data/recordFixtures';
import { findNextEvent, getRemainingDay } from '@/domain/agenda/nextEvent';
import { createTestPlanner } from '@/test/support/createTestPlanner';

const NOW = '2027-03-10T09:41';
const lunch = createEventFixture({ title: 'Lunch', start: '2027-03-10T12:30' });

describe('findNextEvent', () => {
  it.each([
    ['has not started', { start: '2027-03-10T10:00' }],
    ['started 15 minutes ago', { start: '2027-03-10T09:26' }],
  ])('returns an event that %s', (_name, fields) => {
    const events = [lunch, createEventFixture({ title: 'Maths', ...fields })];

    expect(findNextEvent(createTestPlanner({ events }), NOW).title).toBe('Maths');
  });

  it.each([
    ['started 16 minutes ago', { start: '2027-03-10T09:25' }],
    ['has ended', { start: '2027-03-10T09:36', durationMin: 5 }],
    ['is cancelled', { start: '2027-03-10T10:00', status: 'cancelled' }],
    ['is a no-show', { start: '2027-03-10T09:30', status: 'noShow' }],
  ])('skips an event that %s', (_name, fields) => {
    const events = [lunch, createEventFixture(fields)];

    expect(findNextEvent(createTestPlanner({ events }), NOW).title).toBe('Lunch');
  });

  it('skips all-day events and rules', () => {
    const allDayFields = { allDay: true, durationMin: 1440 };
    const planner = createTestPlanner({
      events: [createEventFixture({ ...allDayFields, start: '2027-03-11T00:00' })],
      weeklyRules: [createWeeklyRuleFixture({ ...allDayFields, time: '00:00' })],
    });

    expect(findNextEvent(planner, NOW)).toBeUndefined();
  });

  it('returns a weekly occurrence', () => {
    const weeklyRules = [createWeeklyRuleFixture({ weekdays: [3], time: '08:00' })];

    expect(findNextEvent(createTestPlanner({ weeklyRules }), NOW).start).toBe('2027-03-17T08:00');
  });

  it('returns an event years ahead', () => {
    const events = [createEventFixture({ start: '2035-01-01T09:00' })];

    expect(findNextEvent(createTestPlanner({ events }), NOW).start).toBe('2035-01-01T09:00');
  });
});

describe('getRemainingDay', () => {
  function listTitles(fields) {
    const planner = createTestPlanner({ events: [lunch, createEventFixture(fields)] });
    return getRemainingDay(planner, NOW).day.events.map((event) => event.title);
  }

  it('omits the next event when it comes first', () => {
    expect(listTitles({ title: 'Piano', start: '2027-03-10T14:00' })).toEqual(['Piano']);
  });

  it('keeps the next event after one in progress', () => {
    expect(listTitles({ title: 'Shift', start: '2027-03-10T09:00' })).toEqual(['Shift', 'Lunch']);
  });

  it('omits an event that has ended', () => {
    expect(listTitles({ start: '2027-03-10T08:41' })).toEqual([]);
  });
});
