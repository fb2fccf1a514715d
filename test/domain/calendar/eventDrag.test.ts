import { createEventFixture } from '@/dev/data/recordFixtures';
import { applyDragOffset } from '@/domain/calendar/eventDrag';

function dragEvent(type, fields, dayCount, stepCount) {
  return applyDragOffset(
    { type, event: createEventFixture(fields), date: '2027-03-10' },
    { dayCount, stepCount },
  );
}

it('moves by days and 15-minute steps', () => {
  expect(dragEvent('move', { start: '2027-03-10T09:00' }, 2, 3).start).toBe('2027-03-12T09:45');
});

it('snaps a vertical move to a quarter hour', () => {
  expect(dragEvent('move', { start: '2027-03-10T09:05' }, 0, 1).start).toBe('2027-03-10T09:15');
});

it('keeps the exact time in a horizontal move', () => {
  expect(dragEvent('move', { start: '2027-03-10T09:05' }, 1, 0).start).toBe('2027-03-11T09:05');
});

it.each([
  [-100, '2027-03-10T00:00'],
  [100, '2027-03-10T23:45'],
])('keeps the start inside the day after %i steps', (stepCount, expectedStart) => {
  expect(dragEvent('move', { start: '2027-03-10T09:00' }, 0, stepCount).start).toBe(expectedStart);
});

it('moves a whole event by its part after midnight', () => {
  expect(dragEvent('move', { start: '2027-03-09T22:00', durationMin: 480 }, 0, 4).start).toBe(
    '2027-03-09T23:00',
  );
});

it('resizes without moving the start', () => {
  expect(dragEvent('resize', { start: '2027-03-10T09:00', durationMin: 60 }, 1, 2)).toMatchObject({
    start: '2027-03-10T09:00',
    durationMin: 90,
  });
});

it('does not resize below 15 minutes', () => {
  expect(
    dragEvent('resize', { start: '2027-03-10T09:00', durationMin: 60 }, 0, -10).durationMin,
  ).toBe(15);
});
