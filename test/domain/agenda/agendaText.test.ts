import { createEventFixture } from '@/dev/data/recordFixtures';
import {
  formatCountdown,
  formatDayHeading,
  formatDayPosition,
  formatDayTimes,
} from '@/domain/agenda/agendaText';

describe('formatDayHeading', () => {
  it.each([
    ['2027-03-09', 'Yesterday · Tue 9 March'],
    ['2027-03-10', 'Today · Wed 10 March'],
    ['2027-03-11', 'Tomorrow · Thu 11 March'],
    ['2027-03-12', 'Fri 12 March'],
    ['2028-01-03', 'Mon 3 January 2028'],
  ])('formats %s as "%s"', (date, expectedText) => {
    expect(formatDayHeading(date, '2027-03-10')).toBe(expectedText);
  });
});

describe('formatCountdown', () => {
  it.each([
    ['2027-03-10T09:36', 'Now · started 5 min ago'],
    ['2027-03-10T09:41', 'Now'],
    ['2027-03-10T10:00', 'Next · in 19 min'],
    ['2027-03-10T12:30', 'Next · in 2 h 49 min'],
    ['2027-03-11T08:00', 'Next · tomorrow'],
    ['2027-03-15T08:00', 'Next · Mon 15 March'],
  ])('formats a start at %s as "%s"', (start, expectedText) => {
    expect(formatCountdown(start, '2027-03-10T09:41')).toBe(expectedText);
  });

  it('counts the minutes to a start just after midnight', () => {
    expect(formatCountdown('2027-03-11T00:10', '2027-03-10T23:50')).toBe('Next · in 20 min');
  });
});

const trip = createEventFixture({ start: '2027-03-10T22:00', durationMin: 34 * 60 });
const lateFilm = createEventFixture({ start: '2027-03-10T22:00', durationMin: 120 });

describe('formatDayTimes', () => {
  it.each([
    ['2027-03-10', { primary: '22:00' }],
    ['2027-03-11', { primary: 'All day' }],
    ['2027-03-12', { primary: 'Until', secondary: '8:00' }],
  ])('describes the part of a three-day event on %s', (date, expectedTimes) => {
    expect(formatDayTimes(trip, date, '24')).toEqual(expectedTimes);
  });

  it('gives both times of an event that ends at midnight', () => {
    expect(formatDayTimes(lateFilm, '2027-03-10', '12')).toEqual({
      primary: '10:00 PM',
      secondary: '12:00 AM',
    });
  });

  it('gives no times for an all-day event', () => {
    const event = createEventFixture({
      start: '2027-03-10T00:00',
      durationMin: 1440,
      allDay: true,
    });

    expect(formatDayTimes(event, '2027-03-10', '24')).toEqual({ primary: 'All day' });
  });
});

describe('formatDayPosition', () => {
  it('numbers the days of a three-day event', () => {
    expect(formatDayPosition(trip, '2027-03-11')).toBe('Day 2 of 3');
  });

  it('is null for an event that ends at midnight', () => {
    expect(formatDayPosition(lateFilm, '2027-03-10')).toBeNull();
  });
});
