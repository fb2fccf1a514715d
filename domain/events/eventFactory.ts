import { EVENT_COLORS } from '@/constants/palette';
import type { Client } from '@/types/client.types';
import type { LocalDateTime } from '@/types/date.types';
import type { CalendarEvent, SharedFields, Template } from '@/types/event.types';
import { getDatePart, joinDateTime } from '@/utils/localTime';

export const DEFAULT_START_TIME = '09:00';

export const DEFAULT_SHARED_FIELDS: SharedFields = {
  color: EVENT_COLORS.blue,
  durationMin: 60,
  clientIds: [],
  locationId: null,
  comment: null,
  reminderLeadMin: null,
};

export function pickSharedFields(source: SharedFields): SharedFields {
  const { color, durationMin, clientIds, locationId, comment, reminderLeadMin } = source;
  return { color, durationMin, clientIds, locationId, comment, reminderLeadMin };
}

/** Returns a one-time event of one hour, with `fields` replacing the defaults. */
export function createEvent(
  fields: Pick<CalendarEvent, 'id' | 'start'> & Partial<CalendarEvent>,
): CalendarEvent {
  return {
    ...DEFAULT_SHARED_FIELDS,
    title: '',
    templateId: null,
    allDay: false,
    voiceNoteUri: null,
    voiceNoteSec: null,
    weeklyRuleId: null,
    occurrenceDate: null,
    importUid: null,
    kind: 'oneTime',
    status: 'scheduled',
    ...fields,
  };
}

/** `client` replaces the template's clients, and its default location the template's. */
export function createEventFromTemplate(
  template: Template,
  id: string,
  start: LocalDateTime,
  client?: Client,
): CalendarEvent {
  return createEvent({
    ...pickSharedFields(template),
    id,
    start,
    title: template.name,
    templateId: template.id,
    kind: 'template',
    clientIds: client ? [client.id] : template.clientIds,
    locationId: client?.locationId ?? template.locationId,
  });
}

/** An all-day event takes only the date of `start`. */
export function setEventStart(event: CalendarEvent, start: LocalDateTime): CalendarEvent {
  return { ...event, start: event.allDay ? joinDateTime(getDatePart(start), '00:00') : start };
}

/** The copy is independent of any series or import, and shares the source's voice note file. */
export function createEventCopy(
  source: CalendarEvent,
  id: string,
  start: LocalDateTime,
): CalendarEvent {
  return {
    ...setEventStart(source, start),
    id,
    kind: 'copy',
    status: 'scheduled',
    weeklyRuleId: null,
    occurrenceDate: null,
    importUid: null,
  };
}
