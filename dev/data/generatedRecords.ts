import times from 'lodash/times';

import { EVENT_COLORS } from '@/constants/palette';
import { createEventFromTemplate } from '@/domain/events/eventFactory';
import type { LocalDate } from '@/types/date.types';
import type { PlannerRecords } from '@/types/planner.types';
import { addDays, getWeekStartDate } from '@/utils/localDate';
import { fromMinuteOfDay, joinDateTime } from '@/utils/localTime';

import {
  createBirthdayFixture,
  createClientFixture,
  createLocationFixture,
  createTemplateFixture,
  createTodoFixture,
  createTrackerFixture,
  createWeeklyRuleFixture,
} from './recordFixtures';

const EVENTS_PER_WEEK = 30;
const FUTURE_WEEK_COUNT = 52;
const TEMPLATE_NAMES = ['Maths', 'Piano', 'Gym', 'Shift', 'Study', 'Yoga', 'Physics', 'Spanish'];
const FIRST_NAMES = [
  'Ada',
  'Björn',
  'Chloé',
  'Dev',
  'Elif',
  'Femi',
  'Gus',
  'Hana',
  'Iris',
  'José',
  'Kai',
];
const LAST_NAMES = ['Brook', 'Vale', 'Marsh', 'Lind', 'Hale', 'Reed', 'Núñez'];

const DEFAULT_COUNTS = {
  eventCount: 5000,
  weeklyRuleCount: 5,
  clientCount: 25,
  locationCount: 20,
  trackerCount: 5,
  birthdayCount: 25,
  todoCount: 20,
};

type RecordCounts = typeof DEFAULT_COUNTS;

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** Returns an id of the same length as the UUIDs that the app creates. */
function createGeneratedId(prefix: string, index: number): string {
  return `${prefix}-${`${index}`.padStart(35 - prefix.length, '0')}`;
}

/** Returns deterministic records with 30 events a week, from a year after `today` backwards. */
export function generateRecords(
  today: LocalDate,
  countOverrides: Partial<RecordCounts> = {},
): PlannerRecords {
  const counts = { ...DEFAULT_COUNTS, ...countOverrides };
  const colors = Object.values(EVENT_COLORS);
  const monday = getWeekStartDate(today, 1);
  const templates = TEMPLATE_NAMES.map((name, index) =>
    createTemplateFixture({
      id: createGeneratedId('template', index),
      name,
      color: getCyclicItem(colors, index),
      durationMin: index % 2 ? 60 : 90,
      pinned: index < 4,
    }),
  );
  const locations = times(counts.locationCount, (index) =>
    createLocationFixture({
      id: createGeneratedId('location', index),
      name: `Room ${index + 1}`,
      lat: 52 + (index % 100) / 100,
      address: `${index + 1} Linden Street`,
    }),
  );
  const clients = times(counts.clientCount, (index) =>
    createClientFixture({
      id: createGeneratedId('client', index),
      name: `${getCyclicItem(FIRST_NAMES, index)} ${getCyclicItem(LAST_NAMES, index)} ${index + 1}`,
      phone: `+1 555 ${1000 + index}`,
      locationId: locations[index % locations.length]?.id ?? null,
      rates: [{ fromDate: '1990-01-01', amountMinorUnits: 4000, currency: 'USD', unit: 'hour' }],
    }),
  );
  const events = times(counts.eventCount, (index) => {
    const weekOffset = FUTURE_WEEK_COUNT - Math.floor(index / EVENTS_PER_WEEK);
    const indexInWeek = index % EVENTS_PER_WEEK;
    const date = addDays(monday, weekOffset * 7 + (indexInWeek % 7));
    const time = fromMinuteOfDay(8 * 60 + Math.floor(indexInWeek / 7) * 120 + (index % 3) * 30);
    const client = index % 3 === 0 ? undefined : clients[index % clients.length];
    return createEventFromTemplate(
      getCyclicItem(templates, index),
      createGeneratedId('event', index),
      joinDateTime(date, time),
      client,
    );
  }).reverse();

  return {
    templates,
    locations,
    clients,
    events,
    weeklyRules: times(counts.weeklyRuleCount, (index) =>
      createWeeklyRuleFixture({
        title: `Class ${index + 1}`,
        weekdays: [(index % 7) + 1],
        time: fromMinuteOfDay(19 * 60 - (index % 24) * 30),
        startDate: addDays(monday, -3 * 364),
        color: getCyclicItem(colors, index),
      }),
    ),
    trackers: times(counts.trackerCount, (index) =>
      createTrackerFixture({
        name: `Tracker ${index + 1}`,
        intervalDays: 7 + ((index * 9) % 90),
        lastDoneDate: addDays(today, -(index % 30) - 3),
      }),
    ),
    birthdays: times(counts.birthdayCount, (index) =>
      createBirthdayFixture({
        name: getCyclicItem(FIRST_NAMES, index),
        day: ((index * 5) % 28) + 1,
        month: (index % 12) + 1,
        year: 1960 + (index % 50),
      }),
    ),
    todos: times(counts.todoCount, (index) =>
      createTodoFixture({ text: `Task ${index + 1}`, done: index % 5 === 4, order: index }),
    ),
    settings: { weekStart: 1, clock: '24' },
  };
}
