import { createEventFixture } from '@/dev/data/recordFixtures';
import { getDayEvents, hasOverlap, listEventsStartingBetween } from '@/domain/events/eventQueries';
import { createTestPlanner } from '@/test/support/createTestPlanner';

describe('an event that ends at midnight', () => {
  const event = createEventFixture({ start: '2027-03-12T22:00', durationMin: 120 });

  it('is not on the next day', () => {
    expect(getDayEvents(createTestPlanner({ events: [event] }), '2027-03-13')).toEqual([]);
  });

  it('does not overlap an event that starts at midnight', () => {
    expect(
      hasOverlap(event, [createEventFixture({ start: '2027-03-13T00:00', durationMin: 30 })]),
    ).toBe(false);
  });
});

describe('an event that runs into the next year', () => {
  const event = createEventFixture({ start: '2027-12-31T22:00', durationMin: 180 });
  const planner = createTestPlanner({ events: [event] });

  it.each(['2027-12-31', '2028-01-01'])('is on %s', (date) => {
    expect(getDayEvents(planner, date)).toEqual([event]);
  });

  it('is listed once', () => {
    expect(listEventsStartingBetween(planner, '2027-12-01', '2028-01-31')).toEqual([event]);
  });
});

describe('hasOverlap', () => {
  const event = createEventFixture({ start: '2027-03-09T18:00', durationMin: 60 });

  it('is true for one shared minute', () => {
    expect(hasOverlap(event, [createEventFixture({ start: '2027-03-09T18:59' })])).toBe(true);
  });

  it.each([
    ['the event itself', event],
    ['a cancelled event', createEventFixture({ start: '2027-03-09T18:00', status: 'cancelled' })],
    [
      'an all-day event',
      createEventFixture({ start: '2027-03-09T00:00', durationMin: 1440, allDay: true }),
    ],
  ])('ignores %s', (_description, otherEvent) => {
    expect(hasOverlap(event, [otherEvent])).toBe(false);
  });
});
