import {
  createClientFixture,
  createEventFixture,
  createWeeklyRuleFixture,
} from '@/dev/data/recordFixtures';
import {
  formatClientDeletion,
  formatNextVisit,
  formatVisitTime,
} from '@/domain/clients/clientText';
import { createTestPlanner } from '@/test/support/createTestPlanner';

describe('formatNextVisit', () => {
  it.each([
    [{ start: '2027-03-10T09:00', title: 'Piano' }, 'Now: Piano'],
    [{ start: '2027-03-10T14:00' }, 'Next: today, 14:00'],
    [{ start: '2027-03-11T00:00', allDay: true }, 'Next: tomorrow'],
    [{ start: '2027-03-16T11:00' }, 'Next: Tue 16 Mar, 11:00'],
    [{ start: '2028-03-16T11:00' }, 'Next: 16 Mar 2028, 11:00'],
  ])('formats %j as "%s"', (fields, expectedText) => {
    expect(formatNextVisit(createEventFixture(fields), '2027-03-10T09:41', '24')).toBe(
      expectedText,
    );
  });
});

describe('formatVisitTime', () => {
  it.each([
    ['2027-03-10T10:00', '10:00 – 11:00 · Today'],
    ['2027-03-17T10:00', '10:00 – 11:00'],
    ['2027-04-17T10:00', '10:00 – 11:00 · April'],
    ['2028-03-17T10:00', '10:00 – 11:00 · March 2028'],
    ['2027-03-17T23:30', 'Wed 17 Mar, 23:30 – Thu 18 Mar, 0:30'],
  ])('formats an hour from %s as "%s"', (start, expectedText) => {
    expect(formatVisitTime(createEventFixture({ start }), '2027-03-10', '24')).toBe(expectedText);
  });
});

describe('formatClientDeletion', () => {
  it('counts stored events and weekly rules separately', () => {
    const plannerData = createTestPlanner({
      events: [['maya'], ['leo', 'maya'], ['leo']].map((clientIds) =>
        createEventFixture({ clientIds }),
      ),
      weeklyRules: [createWeeklyRuleFixture({ clientIds: ['maya'] })],
    });

    expect(formatClientDeletion(plannerData, createClientFixture({ id: 'maya' }))).toBe(
      '2 events and 1 weekly event stay in your calendar without this client.',
    );
  });

  it('warns that payments are deleted with the client', () => {
    const client = createClientFixture({
      payments: [{ month: '2027-02', amountMinorUnits: 4000 }],
    });

    expect(formatClientDeletion(createTestPlanner(), client)).toBe(
      'No events are affected. Their rates and payments are deleted.',
    );
  });
});
