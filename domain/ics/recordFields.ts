import clamp from 'lodash/clamp';

import { MAX_EVENT_DURATION_MIN, MIN_DURATION_MIN } from '@/constants/limits';
import type { CalendarEvent, SharedFields } from '@/types/event.types';
import { MINUTES_PER_DAY } from '@/utils/localTime';

import type { SourceLocation } from './eventDetails';
import type { ImportContext } from './importContext';
import type { SourceEvent } from './sourceEvents';

type RecordFields = Omit<SharedFields, 'durationMin'> &
  Pick<CalendarEvent, 'id' | 'title' | 'templateId' | 'allDay' | 'importUid'>;

/** Equal for two locations whose name and address differ at most in case. */
export function getLocationKey({ name, address }: SourceLocation): string {
  return `${name}\n${address ?? name}`.toLowerCase();
}

/** Returns the id of the file's record for `location`, which keeps the first coordinates given. */
function registerLocation(
  location: SourceLocation,
  { locationsByKey, createId }: ImportContext,
): string {
  const key = getLocationKey(location);
  const knownLocation = locationsByKey.get(key);
  const id = knownLocation?.id ?? createId();
  if (!knownLocation || (knownLocation.lat === null && location.lat !== null)) {
    locationsByKey.set(key, { ...location, id, placeId: null, createdAt: null });
  }
  return id;
}

/** Returns the fields that an imported event and an imported weekly rule have in common. */
export function createRecordFields(
  { details, start, importUid }: SourceEvent,
  context: ImportContext,
): RecordFields {
  const { title, comment, color, reminderLeadMin, location } = details;
  return {
    id: context.createId(),
    title,
    comment,
    color,
    reminderLeadMin,
    templateId: null,
    clientIds: [],
    locationId: location && registerLocation(location, context),
    allDay: start.isDate,
    importUid,
  };
}

/** Returns the nearest duration that a record can have. */
export function normalizeDurationMin(durationMin: number, isAllDay: boolean): number {
  const validDurationMin = clamp(durationMin, MIN_DURATION_MIN, MAX_EVENT_DURATION_MIN);
  return isAllDay
    ? Math.ceil(validDurationMin / MINUTES_PER_DAY) * MINUTES_PER_DAY
    : validDurationMin;
}
