import type { ComponentType } from 'react';

import type { ClockFormat, WeekStart } from './date.types';
import type { LocaleSettings } from './settings.types';

export interface Clock {
  getNow(): Date;
}

export interface Device {
  getLocaleSettings(): LocaleSettings;
  /** The system's current IANA zone, which can differ from the one that Hermes has cached. */
  getTimeZone(): string;
  isScreenReaderEnabled(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  reloadApp(): Promise<void>;
}

export type HapticType = 'selection' | 'impact' | 'success' | 'warning';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt when the system still allows one. */
  requestAccess(): Promise<PermissionStatus>;
}

export interface DateTimePickerOptions {
  mode: 'date' | 'time';
  /** A `LocalDate` or a `LocalTime`, according to `mode`. */
  value: string;
  clock: ClockFormat;
  weekStart: WeekStart;
}

export interface EmbeddedPickerProps extends DateTimePickerOptions {
  accentColor: string;
  onChange: (value: string) => void;
}

/** Android's picker is a self-closing dialog; iOS's is a view that needs a sheet around it. */
export type DateTimePicker =
  | { presentation: 'dialog'; openDialog(options: DateTimePickerOptions): Promise<string | null> }
  | { presentation: 'embedded'; Picker: ComponentType<EmbeddedPickerProps> };
