import { MAX_TEMPLATE_DURATION_MIN, MAX_TEXT_LENGTH } from '@/constants/limits';
import { EVENT_COLORS } from '@/constants/palette';
import { pickSharedFields } from '@/domain/events/eventFactory';
import type { CalendarEvent, Template } from '@/types/event.types';
import { getTimePart } from '@/utils/localTime';
import { truncateText } from '@/utils/text';

/** Offered while the user has no templates; one is stored when it is first used. */
export const STARTER_TEMPLATES: readonly Partial<Template>[] = [
  { name: 'Work', icon: 'work', color: EVENT_COLORS.blue, durationMin: 240 },
  { name: 'Workout', icon: 'fitness-center', color: EVENT_COLORS.green, durationMin: 60 },
  { name: 'Study', icon: 'menu-book', color: EVENT_COLORS.violet, durationMin: 120 },
];

/** Returns a template of one hour, with `fields` replacing the defaults. */
export function createTemplate(
  id: string,
  createdAt: Date,
  fields: Partial<Template> = {},
): Template {
  return {
    id,
    name: '',
    icon: 'event',
    color: EVENT_COLORS.blue,
    durationMin: 60,
    defaultStart: null,
    clientIds: [],
    locationId: null,
    comment: null,
    reminderLeadMin: null,
    pinned: false,
    createdAt: createdAt.toISOString(),
    lastUsedAt: null,
    ...fields,
  };
}

export function canSaveAsTemplate(event: CalendarEvent): boolean {
  return !event.allDay && event.durationMin <= MAX_TEMPLATE_DURATION_MIN;
}

export function createTemplateDraft(event: CalendarEvent): Partial<Template> {
  return {
    ...pickSharedFields(event),
    name: truncateText(event.title, MAX_TEXT_LENGTH.templateName),
    defaultStart: getTimePart(event.start),
  };
}
