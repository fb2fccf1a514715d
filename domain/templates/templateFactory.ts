import minBy from 'lodash/minBy';

import { MAX_TEMPLATE_DURATION_MIN, MAX_TEXT_LENGTH } from '@/constants/limits';
import { EVENT_COLORS } from '@/constants/palette';
import { DEFAULT_SHARED_FIELDS, pickSharedFields } from '@/domain/events/eventFactory';
import type { CalendarEvent, SharedFields, Template } from '@/types/event.types';
import type { RecordMap } from '@/types/planner.types';
import { getTimePart } from '@/utils/localTime';
import { truncateText } from '@/utils/text';

/** Offered while the user has no templates; one is stored when it is first used. */
export const STARTER_TEMPLATES: readonly Partial<Template>[] = [
  { name: 'Work', icon: 'work', color: EVENT_COLORS.blue, durationMin: 240 },
  { name: 'Workout', icon: 'fitness-center', color: EVENT_COLORS.green, durationMin: 60 },
  { name: 'Study', icon: 'menu-book', color: EVENT_COLORS.violet, durationMin: 120 },
];

/** Consecutive entries differ in hue. */
const SUGGESTED_COLORS = [
  EVENT_COLORS.blue,
  EVENT_COLORS.green,
  EVENT_COLORS.orange,
  EVENT_COLORS.violet,
  EVENT_COLORS.pink,
  EVENT_COLORS.cyan,
  EVENT_COLORS.red,
  EVENT_COLORS.lime,
];

/** Returns the first suggested color that the fewest of `templates` have. */
export function suggestTemplateColor(templates: RecordMap<Template>): string {
  const countUses = (color: string): number =>
    templates.count((template) => template.color === color);
  return minBy(SUGGESTED_COLORS, countUses) ?? DEFAULT_SHARED_FIELDS.color;
}

/** Returns a template of one hour, with `fields` replacing the defaults. */
export function createTemplate(
  id: string,
  createdAt: Date,
  fields: Partial<Template> = {},
): Template {
  return {
    ...DEFAULT_SHARED_FIELDS,
    id,
    name: '',
    icon: 'event',
    defaultStart: null,
    pinned: false,
    createdAt: createdAt.toISOString(),
    lastUsedAt: null,
    ...fields,
  };
}

/** Returns the values that `template` gives to an event or a rule. Its empty ones erase nothing. */
export function mergeTemplateFields(
  values: SharedFields & Pick<CalendarEvent, 'allDay'>,
  template: Template,
): SharedFields & Pick<CalendarEvent, 'title'> {
  return {
    title: template.name,
    color: template.color,
    durationMin: values.allDay ? values.durationMin : template.durationMin,
    clientIds: template.clientIds.length > 0 ? template.clientIds : values.clientIds,
    locationId: template.locationId ?? values.locationId,
    reminderLeadMin: template.reminderLeadMin ?? values.reminderLeadMin,
    comment: values.comment || template.comment,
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
