import { EVENT_COLORS } from '@/constants/palette';
import { createEvent } from '@/domain/events/eventFactory';
import type { Birthday } from '@/types/birthday.types';
import type { Client } from '@/types/client.types';
import type { CalendarEvent, SharedFields, Template, WeeklyRule } from '@/types/event.types';
import type { SavedLocation } from '@/types/location.types';
import type { Todo } from '@/types/todo.types';
import type { Tracker } from '@/types/tracker.types';

// Each function returns a valid record, with `fields` replacing the defaults.

const SHARED_FIELDS: SharedFields = {
  color: EVENT_COLORS.green,
  durationMin: 60,
  clientIds: [],
  locationId: null,
  comment: null,
  reminderLeadMin: null,
};

let fixtureCount = 0;

function createFixtureId(): string {
  return `fixture-${++fixtureCount}`;
}

export function createTemplateFixture(fields: Partial<Template> = {}): Template {
  return {
    ...SHARED_FIELDS,
    id: createFixtureId(),
    name: 'Gym',
    icon: 'fitness-center',
    defaultStart: null,
    pinned: false,
    createdAt: '2027-01-01T09:00:00.000Z',
    lastUsedAt: null,
    ...fields,
  };
}

export function createEventFixture(fields: Partial<CalendarEvent> = {}): CalendarEvent {
  return createEvent({
    ...SHARED_FIELDS,
    id: createFixtureId(),
    title: 'Gym',
    start: '2027-03-09T18:00',
    ...fields,
  });
}

export function createWeeklyRuleFixture(fields: Partial<WeeklyRule> = {}): WeeklyRule {
  return {
    ...SHARED_FIELDS,
    id: createFixtureId(),
    title: 'Yoga',
    templateId: null,
    allDay: false,
    importUid: null,
    weekdays: [1],
    time: '09:00',
    intervalWeeks: 1,
    weekStart: 1,
    startDate: '2027-03-01',
    endDate: null,
    paused: false,
    pausedFromDate: null,
    skippedDates: [],
    ...fields,
  };
}

export function createTrackerFixture(fields: Partial<Tracker> = {}): Tracker {
  return {
    id: createFixtureId(),
    name: 'Lenses',
    intervalDays: 20,
    lastDoneDate: '2027-03-01',
    color: EVENT_COLORS.cyan,
    history: [],
    ...fields,
  };
}

export function createClientFixture(fields: Partial<Client> = {}): Client {
  return {
    id: createFixtureId(),
    name: 'Maya Lind',
    phone: null,
    note: null,
    photoUri: null,
    deviceContactId: null,
    locationId: null,
    rates: [],
    payments: [],
    ...fields,
  };
}

export function createLocationFixture(fields: Partial<SavedLocation> = {}): SavedLocation {
  return {
    id: createFixtureId(),
    name: 'City Gym',
    lat: 52.52,
    lng: 13.405,
    address: null,
    placeId: null,
    ...fields,
  };
}

export function createTodoFixture(fields: Partial<Todo> = {}): Todo {
  return { id: createFixtureId(), text: 'Buy milk', done: false, order: 0, ...fields };
}

export function createBirthdayFixture(fields: Partial<Birthday> = {}): Birthday {
  return {
    id: createFixtureId(),
    name: 'Sam',
    day: 11,
    month: 3,
    year: null,
    clientId: null,
    ...fields,
  };
}
