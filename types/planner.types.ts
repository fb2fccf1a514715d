import type { Map as ImmutableMap } from 'immutable';
import type { z } from 'zod';

import { birthdaySchema } from './birthday.types';
import { clientSchema } from './client.types';
import type { LocalDate } from './date.types';
import {
  type CalendarEvent,
  calendarEventSchema,
  templateSchema,
  weeklyRuleSchema,
} from './event.types';
import { savedLocationSchema } from './location.types';
import type { Settings } from './settings.types';
import { todoSchema } from './todo.types';
import { trackerSchema } from './tracker.types';

export const RECORD_SCHEMAS = {
  templates: templateSchema,
  events: calendarEventSchema,
  weeklyRules: weeklyRuleSchema,
  trackers: trackerSchema,
  clients: clientSchema,
  locations: savedLocationSchema,
  todos: todoSchema,
  birthdays: birthdaySchema,
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

export type PlannerRecord<Name extends CollectionName = CollectionName> = z.infer<
  (typeof RECORD_SCHEMAS)[Name]
>;

/** Records by id. An update shares structure with the old map; iteration order is unspecified. */
export type RecordMap<Value> = ImmutableMap<string, Value>;

/** Each stored event under every date that it touches, in no particular order. */
export type EventDateIndex = ImmutableMap<LocalDate, readonly CalendarEvent[]>;

/** The planner in memory. */
export type PlannerData = { readonly [Name in CollectionName]: RecordMap<PlannerRecord<Name>> } & {
  readonly settings: Settings;
  readonly eventsByDate: EventDateIndex;
};

/** The planner as plain JSON values. A setting that is absent has its default value. */
export type PlannerRecords = { [Name in CollectionName]: PlannerRecord<Name>[] } & {
  settings: Partial<Settings>;
};

/** An id appears in at most one of the two lists. */
export interface CollectionChanges<Value = PlannerRecord> {
  put?: readonly Value[];
  remove?: readonly string[];
}

/** One atomic change to the planner. */
export type ChangeSet = { [Name in CollectionName]?: CollectionChanges<PlannerRecord<Name>> } & {
  settings?: Partial<Settings>;
};
