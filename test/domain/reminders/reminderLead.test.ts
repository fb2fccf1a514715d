import { formatReminderLead, getEventFireTime } from '@/domain/reminders/reminderLead';

it.each([
  [0, false, 'At the start'],
  [15, false, '15 min before'],
  [90, false, '1 h 30 min before'],
  [1440, false, '1 day before'],
  [20_160, false, '2 weeks before'],
  [0, true, 'On the day at 9:00'],
  [15, true, 'On the day at 9:00'],
  [900, true, '1 day before at 9:00'],
])('formats a lead of %i minutes, allDay %s, as "%s"', (leadMin, isAllDay, expectedText) => {
  expect(formatReminderLead(leadMin, isAllDay, '24')).toBe(expectedText);
});

it('formats the time of an all-day reminder on the 12-hour clock', () => {
  expect(formatReminderLead(0, true, '12')).toBe('On the day at 9:00 AM');
});

it('keeps the wall-clock time for a lead of one day across a DST change', () => {
  expect(getEventFireTime({ start: '2027-03-28T09:00', allDay: false }, 1440)).toBe(
    '2027-03-27T09:00',
  );
});
