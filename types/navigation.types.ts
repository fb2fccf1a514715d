import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate, LocalDateTime, LocalMonth } from './date.types';
import type { CalendarEvent, Template, WeeklyRule } from './event.types';
import type { Coordinates } from './location.types';

export type TabParamList = {
  Calendar: undefined;
  Agenda: undefined;
  Clients: undefined;
  Todos: undefined;
};

/** An editor edits the record with the given id, or else a new one prefilled from `draft`. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  EventEditor: { eventId?: string; draft?: Partial<CalendarEvent> };
  Templates: undefined;
  /** With `firstEventStart`, saving also adds an event from the new template. */
  TemplateEditor: {
    templateId?: string;
    draft?: Partial<Template>;
    firstEventStart?: LocalDateTime;
    firstEventClientId?: string;
    /** Makes the saved template the source of copy mode. */
    copySource?: { clientId: string | null };
  };
  WeeklyRules: undefined;
  WeeklyRuleEditor: { ruleId?: string; draft?: Partial<WeeklyRule>; sourceEventId?: string };
  Trackers: undefined;
  TrackerEditor: { trackerId?: string };
  ClientDetail: { clientId: string; statementMonth?: LocalMonth };
  ClientEditor: { clientId?: string };
  /** Edits the client's rate that starts on `fromDate`, or else adds one from that date. */
  RateEditor: { clientId: string; fromDate: LocalDate };
  Locations: undefined;
  /** A `locationId` that no record has yet creates the location under that id. */
  LocationEditor: { locationId?: string; name?: string; pin?: Coordinates };
  LocationMap: { locationId: string; pin: Coordinates | null };
  Birthdays: undefined;
  BirthdayEditor: { birthdayId?: string };
  Overview: undefined;
  Settings: undefined;
  BackupExport: undefined;
  BackupImport: undefined;
  Snapshots: undefined;
  IcsImport: undefined;
  About: undefined;
  Notices: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/* eslint-disable @typescript-eslint/no-empty-object-type -- React Navigation types `useNavigation` by declaration merging. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
