import type { LocalTime } from '@/types/date.types';
import { fromMinuteOfDay, MINUTES_PER_DAY, toMinuteOfDay } from '@/utils/localTime';

export const SLOT_MINUTES = 30;

/** Returns the start of the slot that contains `minuteOfDay`, clamped to the day. */
export function getSlotTime(minuteOfDay: number): LocalTime {
  const slotMinute = Math.floor(Math.max(minuteOfDay, 0) / SLOT_MINUTES) * SLOT_MINUTES;
  return fromMinuteOfDay(Math.min(slotMinute, MINUTES_PER_DAY - SLOT_MINUTES));
}

/** Returns the next half hour after `time`, or 23:30 when the day has none left. */
export function getNextSlotTime(time: LocalTime): LocalTime {
  return getSlotTime(toMinuteOfDay(time) + SLOT_MINUTES);
}
