import {
  createClientFixture,
  createEventFixture,
  createLocationFixture,
  createWeeklyRuleFixture,
} from '@/dev/data/recordFixtures';
import { applyChangeSet } from '@/domain/planner/changeSet';
import { searchEvents } from '@/domain/search/searchEvents';
import { createTestPlanner } from '@/test/support/createTestPlanner';

const DEFAULT_REQUEST = { scope: null, today: '2027-03-10', rowCount: 3 };

function listResultStarts(planner, query, scope = null) {
  const { days } = searchEvents(planner, { ...DEFAULT_REQUEST, query, scope });
  return days.flatMap((day) => day.events.map((event) => event.start));
}

describe('matching', () => {
  const client = createClientFixture({ name: 'José Núñez' });
  const location = createLocationFixture({ name: 'Café Nord', address: '3 Mill Lane, Łódź' });
  const planner = createTestPlanner({
    clients: [client],
    locations: [location],
    events: [
      createEventFixture({ title: 'Gym', start: '2027-03-11T08:00' }),
      createEventFixture({
        title: 'C++ lesson',
        start: '2027-03-11T10:00',
        comment: 'Bring the résumé (数学)',
        clientIds: [client.id],
        locationId: location.id,
      }),
    ],
  });

  it.each([
    ['a part of the title, in another case', 'LESS'],
    ['the comment, without its accents', 'resume'],
    ['the title, with accents that it lacks', 'lésson'],
    ['the client', 'nunez'],
    ['the location name', 'cafe'],
    ['the address', 'lodz'],
    ['words from several fields, in any order', '  nord jose   lesson '],
    ['regular expression characters literally', 'c++ ('],
    ['Chinese text', '数学'],
  ])('matches %s', (_name, query) => {
    expect(listResultStarts(planner, query)).toEqual(['2027-03-11T10:00']);
  });

  it('requires every word in one event', () => {
    expect(listResultStarts(planner, 'gym jose')).toEqual([]);
  });

  it('matches a client by the new name after a rename', () => {
    listResultStarts(planner, 'maya');

    const renamedPlanner = applyChangeSet(planner, {
      clients: { put: [{ ...client, name: 'Maya' }] },
    });

    expect(listResultStarts(renamedPlanner, 'maya')).toEqual(['2027-03-11T10:00']);
  });
});

describe('weekly occurrences', () => {
  const planner = createTestPlanner({
    events: [createEventFixture({ title: 'Yoga retreat', start: '2027-03-20T10:00' })],
    weeklyRules: [
      createWeeklyRuleFixture({ title: 'Yoga', skippedDates: ['2027-03-22'] }),
      createWeeklyRuleFixture({ title: 'Choir', time: '19:00' }),
    ],
  });

  it('are listed among the stored events, without skipped dates', () => {
    expect(listResultStarts(planner, 'yoga')).toEqual([
      '2027-03-15T09:00',
      '2027-03-20T10:00',
      '2027-03-29T09:00',
    ]);
  });

  it('are listed in the past, latest first', () => {
    expect(listResultStarts(planner, 'yoga', 'past')).toEqual([
      '2027-03-08T09:00',
      '2027-03-01T09:00',
    ]);
  });
});

describe('scope', () => {
  const planner = createTestPlanner({
    events: [
      createEventFixture({ title: 'Dentist', start: '2001-05-01T09:00' }),
      createEventFixture({ title: 'Passport', start: '2026-05-01T09:00' }),
      createEventFixture({ title: 'Passport', start: '2036-05-01T09:00' }),
      createEventFixture({ title: 'Trip', start: '2027-03-08T09:00', durationMin: 5 * 1440 }),
    ],
  });

  it('is upcoming when both scopes match', () => {
    expect(listResultStarts(planner, 'passport')).toEqual(['2036-05-01T09:00']);
  });

  it('is past when only past events match', () => {
    expect(searchEvents(planner, { ...DEFAULT_REQUEST, query: 'dentist' })).toMatchObject({
      scope: 'past',
      days: [{ date: '2001-05-01' }],
    });
  });

  it('stays as requested without a match', () => {
    expect(listResultStarts(planner, 'dentist', 'upcoming')).toEqual([]);
  });

  it.each(['upcoming', 'past'])('lists an event in progress once in %s', (scope) => {
    expect(listResultStarts(planner, 'trip', scope)).toEqual(['2027-03-08T09:00']);
  });
});
