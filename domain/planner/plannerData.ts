import { Map as ImmutableMap } from 'immutable';

import { EVENT_COLORS } from '@/constants/palette';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type PlannerData,
  type PlannerRecord,
  type PlannerRecords,
  type RecordMap,
} from '@/types/planner.types';
import type { LocaleSettings, Settings } from '@/types/settings.types';

import { groupEventsByDate } from './eventDateIndex';

/** Returns an object with `getValue(name)` under each collection name. */
export function mapCollections<Value>(
  getValue: (name: CollectionName) => Value,
): Record<CollectionName, Value> {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, getValue(name)])) as Record<
    CollectionName,
    Value
  >;
}

export function createDefaultSettings(localeSettings: LocaleSettings): Settings {
  return {
    ...localeSettings,
    weekDays: 7,
    highlightToday: EVENT_COLORS.blue,
    highlightSelect: EVENT_COLORS.indigo,
    highlightWeekend: EVENT_COLORS.slate,
    pinnedMenu: [],
    theme: 'system',
    navigationApp: null,
    lastBackupAt: null,
    trackerReminders: false,
    birthdayReminders: false,
  };
}

export function createEmptyRecords(): PlannerRecords {
  return { ...mapCollections(() => []), settings: {} };
}

function indexById(records: readonly PlannerRecord[]): RecordMap<PlannerRecord> {
  return ImmutableMap<string, PlannerRecord>().withMutations((draft) => {
    for (const record of records) draft.set(record.id, record);
  });
}

export function createPlannerData(records: PlannerRecords, defaultSettings: Settings): PlannerData {
  return {
    ...mapCollections((name) => indexById(records[name])),
    settings: { ...defaultSettings, ...records.settings },
    eventsByDate: ImmutableMap(groupEventsByDate(records.events)),
  } as PlannerData;
}

export function toPlannerRecords(plannerData: PlannerData): PlannerRecords {
  return {
    ...mapCollections((name) => [...plannerData[name].values()]),
    settings: plannerData.settings,
  } as PlannerRecords;
}

/** Resolves a nullable reference. */
export function findRecord<Value>(
  records: RecordMap<Value>,
  id: string | null | undefined,
): Value | undefined {
  return id ? records.get(id) : undefined;
}

/** Returns the records that exist, in the order of `ids`. */
export function findRecords<Value>(records: RecordMap<Value>, ids: readonly string[]): Value[] {
  return ids.map((id) => records.get(id)).filter((record) => record !== undefined);
}
