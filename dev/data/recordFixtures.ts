import { EVENT_COLORS } from '@/constants/palette';
import { createClient } from '@/domain/clients/clientFactory';
import { createEvent } from '@/domain/events/eventFactory';
import { createTemplate } from '@/domain/templates/templateFactory';
import { createWeeklyRule } from '@/domain/weekly/ruleFactory';
import type { Birthday } from '@/types/birthday.types';
import type { Client } from '@/types/client.types';
import type { CalendarEvent, Template, WeeklyRule } from '@/types/event.types';
import type { SavedLocation } from '@/types/location.types';
import type { Todo } from '@/types/todo.types';
import type { Tracker } from '@/types/tracker.types';

// Each function returns a valid record, with `fields` replacing the defaults.

let fixtureCount = 0;

function createFixtureId(): string {
  return `fixture-${++fixtureCount}`;
}

export function createTemplateFixture(fields: Partial<Template> = {}): Template {
  return createTemplate(createFixtureId(), new Date('2027-01-01T09:00Z'), {
    name: 'Gym',
    icon: 'fitness-center',
    color: EVENT_COLORS.green,
    ...fields,
  });
}

export function createEventFixture(fields: Partial<CalendarEvent> = {}): CalendarEvent {
  return createEvent({
    id: createFixtureId(),
    title: 'Gym',
    start: '2027-03-09T18:00',
    color: EVENT_COLORS.green,
    ...fields,
  });
}

export function createWeeklyRuleFixture(fields: Partial<WeeklyRule> = {}): WeeklyRule {
  return createWeeklyRule({
    id: createFixtureId(),
    title: 'Yoga',
    weekdays: [1],
    weekStart: 1,
    startDate: '2027-03-01',
    color: EVENT_COLORS.green,
    ...fields,
  });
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
  return { ...createClient(createFixtureId(), 'Maya Lind'), ...fields };
}

export function createLocationFixture(fields: Partial<SavedLocation> = {}): SavedLocation {
  return {
    id: createFixtureId(),
    name: 'City Gym',
    lat: 52.52,
    lng: 13.405,
    address: null,
    placeId: null,
    createdAt: null,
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
