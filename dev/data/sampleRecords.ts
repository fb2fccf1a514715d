import { EVENT_COLORS } from '@/constants/palette';
import type { ClientRate } from '@/types/client.types';
import type { LocalDate } from '@/types/date.types';
import type { PlannerRecords } from '@/types/planner.types';
import { addDays, getDayOfMonth, getMonthNumber } from '@/utils/localDate';

import {
  createBirthdayFixture,
  createClientFixture,
  createLocationFixture,
  createTodoFixture,
  createTrackerFixture,
} from './recordFixtures';
import { createSampleSchedule } from './sampleSchedule';

const rates: ClientRate[] = [
  { fromDate: '2020-01-01', amountMinorUnits: 4000, currency: 'USD', unit: 'hour' },
];

const CLIENTS = [
  { id: 'ada', name: 'Ada Brook', phone: '+1 555 0101', rates },
  { id: 'iris', name: 'Iris Vale', phone: '+1 555 0117', locationId: 'iris-home', rates },
  { id: 'leo', name: 'Leo Marsh', phone: '+1 555 0123', note: 'Grade 3 exam in June.' },
  { id: 'maya', name: 'Maya Lind', phone: '+1 555 0142', locationId: 'maya-home', rates },
  { id: 'noor', name: 'Noor Hale', phone: '+1 555 0158' },
  { id: 'omar', name: 'Omar Reed', phone: '+1 555 0166', rates },
  { id: 'sam', name: 'Sam Wren' },
  { id: 'tess', name: 'Tess Moor' },
];

const LOCATIONS = [
  { id: 'city-gym', name: 'City Gym' },
  { id: 'maya-home', name: "Maya's home", lat: 52.5402, lng: 13.4127, address: '14 Linden Street' },
  { id: 'iris-home', name: "Iris's home", lat: 52.4871, lng: 13.3501, address: '3 Mill Lane' },
  { id: 'cafe', name: 'Café Nord', lat: 52.5489, lng: 13.3633 },
  { id: 'studio', name: 'Studio East', lat: 52.5112, lng: 13.4689 },
  { id: 'bookshop', name: 'Bookshop', lat: null, lng: null, address: '8 Market Square' },
];

const TRACKERS = [
  { name: 'Water filter', intervalDays: 30, color: EVENT_COLORS.orange, elapsedDays: 32 },
  { name: 'Water plants', intervalDays: 14, color: EVENT_COLORS.green, elapsedDays: 14 },
  { name: 'Lenses', intervalDays: 20, color: EVENT_COLORS.cyan, elapsedDays: 17 },
  { name: 'Haircut', intervalDays: 42, color: EVENT_COLORS.violet, elapsedDays: 15 },
];

const BIRTHDAYS = [
  { name: 'Sam', year: 1992, clientId: 'sam', remainingDays: 1 },
  { name: 'Mum', year: 1964, remainingDays: 16 },
  { name: 'Iris Vale', clientId: 'iris', remainingDays: 52 },
  { name: 'Jonas', year: 2016, remainingDays: 190 },
];

const TODOS = [
  { text: 'Send last month’s statements' },
  { text: 'Print fraction worksheets' },
  { text: 'Book the piano tuner' },
  { text: 'Buy a present for Sam' },
  { text: 'Renew the gym card', done: true },
];

/** Returns a tutor's planner around `today`. */
export function createSampleRecords(today: LocalDate): PlannerRecords {
  const clients = CLIENTS.map(createClientFixture);
  return {
    ...createSampleSchedule(today, clients),
    clients,
    locations: LOCATIONS.map(createLocationFixture),
    todos: TODOS.map((fields, order) => createTodoFixture({ ...fields, order })),
    trackers: TRACKERS.map(({ elapsedDays, ...fields }) => {
      const lastDoneDate = addDays(today, -elapsedDays);
      return createTrackerFixture({
        ...fields,
        lastDoneDate,
        history: [addDays(lastDoneDate, -fields.intervalDays), lastDoneDate],
      });
    }),
    birthdays: BIRTHDAYS.map(({ remainingDays, ...fields }) => {
      const date = addDays(today, remainingDays);
      return createBirthdayFixture({
        ...fields,
        day: getDayOfMonth(date),
        month: getMonthNumber(date),
      });
    }),
    settings: { pinnedMenu: ['trackers', 'todos'], weekStart: 1, clock: '24', currency: 'USD' },
  };
}
