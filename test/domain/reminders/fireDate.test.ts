import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { toFireDate } from '@/domain/reminders/fireDate';
import { toLocalDateTime } from '@/utils/localTime';

// Every case holds in every zone; it crosses a DST change when TZ is the zone that it names.

it.each([
  ['Europe/Berlin', '2027-03-28T08:30'],
  ['Europe/Berlin', '2027-10-31T08:30'],
  ['America/Santiago', '2027-09-05T08:30'],
])('keeps the wall-clock time on a DST date of %s: %s', (_zone, fireAt) => {
  expect(toLocalDateTime(toFireDate(fireAt))).toBe(fireAt);
});

it.each([
  ['Europe/Berlin', '2027-03-28T02:30', '2027-03-28T03:00'],
  ['America/Santiago', '2027-09-05T00:30', '2027-09-05T01:00'],
])('keeps a lead of 30 minutes that ends in the DST gap of %s', (_zone, fireAt, start) => {
  expect(differenceInMinutes(new Date(start), toFireDate(fireAt))).toBe(30);
});
