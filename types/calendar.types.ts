import type { LocalDate, LocalTime } from './date.types';

export type CalendarView = 'day' | 'week' | 'month' | 'year';

/** A tapped position in the calendar. `time` is null for a whole day. */
export interface CalendarSlot {
  date: LocalDate;
  time: LocalTime | null;
}

export type CopySource =
  | { type: 'event'; eventId: string }
  /** `defaultTime` is the start time of a copy that is added to a whole day. */
  | { type: 'template'; templateId: string; clientId: string | null; defaultTime: LocalTime };

/** Determines what a tap on the calendar does. */
export type CalendarMode =
  | { type: 'browse' }
  /** `copyIds` is the session's undo stack, oldest first. */
  | { type: 'copy'; source: CopySource | null; copyIds: readonly string[] }
  | { type: 'move'; eventId: string };

/** A birthday or a tracker due date on one day of the calendar. */
export interface DayMarker {
  type: 'birthday' | 'tracker';
  recordId: string;
  /** For example "Sam turns 34", "Lenses due" or "Lenses overdue". */
  label: string;
  icon: 'cake' | 'autorenew';
  color: string;
  /** True for a tracker's due dates after the next one. */
  isOutlined: boolean;
}
