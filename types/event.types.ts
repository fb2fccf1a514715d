import { z } from 'zod';

import {
  MAX_INTERVAL_WEEKS,
  MAX_REMINDER_LEAD_MIN,
  MAX_TEMPLATE_DURATION_MIN,
  MAX_TEXT_LENGTH,
  MAX_VOICE_NOTE_SEC,
  MIN_DURATION_MIN,
} from '@/constants/limits';
import { TEMPLATE_ICONS } from '@/constants/templateIcons';
import { getTimePart, MINUTES_PER_DAY } from '@/utils/localTime';

import type { LocalTime } from './date.types';
import {
  colorSchema,
  createIntegerSchema,
  createRequiredTextSchema,
  eventDurationSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  localDateTimeSchema,
  localTimeSchema,
  mediaUriSchema,
  noteSchema,
  titleSchema,
  weekStartSchema,
} from './field.schemas';

/** The fields that templates, events and weekly rules have in common. */
export const sharedFieldsSchema = z.object({
  color: colorSchema,
  durationMin: eventDurationSchema,
  clientIds: z.array(idSchema),
  locationId: idSchema.nullable(),
  comment: noteSchema,
  reminderLeadMin: createIntegerSchema(
    0,
    MAX_REMINDER_LEAD_MIN,
    'Choose at most 4 weeks',
  ).nullable(),
});

export const templateSchema = sharedFieldsSchema.extend({
  id: idSchema,
  name: createRequiredTextSchema(MAX_TEXT_LENGTH.templateName, 'Enter a name'),
  icon: z.enum(TEMPLATE_ICONS, 'Choose an icon'),
  durationMin: createIntegerSchema(
    MIN_DURATION_MIN,
    MAX_TEMPLATE_DURATION_MIN,
    `Choose between ${MIN_DURATION_MIN} minutes and 24 hours`,
  ),
  defaultStart: localTimeSchema.nullable(),
  pinned: z.boolean(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
});

const scheduledFieldsSchema = sharedFieldsSchema.extend({
  id: idSchema,
  title: titleSchema,
  templateId: idSchema.nullable(),
  /** When true, the start time is 00:00 and `durationMin` is a multiple of 1,440. */
  allDay: z.boolean(),
  importUid: z.string().min(1).max(MAX_TEXT_LENGTH.note).nullable(),
});

const WHOLE_DAYS_ISSUE = { path: ['durationMin'], error: 'An all-day event lasts whole days' };

function isWholeDaySpan(time: LocalTime, durationMin: number): boolean {
  return time === '00:00' && durationMin % MINUTES_PER_DAY === 0;
}

export const calendarEventSchema = scheduledFieldsSchema
  .extend({
    start: localDateTimeSchema,
    kind: z.enum(['template', 'oneTime', 'copy']),
    status: z.enum(['scheduled', 'cancelled', 'noShow']),
    voiceNoteUri: mediaUriSchema.nullable(),
    voiceNoteSec: z.int().min(0).max(MAX_VOICE_NOTE_SEC).nullable(),
    weeklyRuleId: idSchema.nullable(),
    occurrenceDate: localDateSchema.nullable(),
  })
  .refine(
    (event) => !event.allDay || isWholeDaySpan(getTimePart(event.start), event.durationMin),
    WHOLE_DAYS_ISSUE,
  );

/** Also accepts the id of an unstored occurrence. */
export const eventFormSchema = calendarEventSchema.safeExtend({ id: z.string() });

export const weeklyRuleSchema = scheduledFieldsSchema
  .extend({
    /** ISO weekdays: Monday is 1. */
    weekdays: z.array(z.int().min(1).max(7)).min(1, 'Choose at least one day'),
    time: localTimeSchema,
    intervalWeeks: createIntegerSchema(
      1,
      MAX_INTERVAL_WEEKS,
      `Choose between 1 and ${MAX_INTERVAL_WEEKS} weeks`,
    ),
    /** Fixed at creation, as WKST in RFC 5545. */
    weekStart: weekStartSchema,
    startDate: localDateSchema,
    endDate: localDateSchema.nullable(),
    paused: z.boolean(),
    /** While `paused`, the first date whose occurrence is hidden. */
    pausedFromDate: localDateSchema.nullable(),
    skippedDates: z.array(localDateSchema),
  })
  .refine((rule) => !rule.allDay || isWholeDaySpan(rule.time, rule.durationMin), WHOLE_DAYS_ISSUE)
  .refine((rule) => rule.endDate === null || rule.endDate >= rule.startDate, {
    path: ['endDate'],
    error: 'Choose an end date on or after the start date',
  })
  .refine((rule) => rule.paused === (rule.pausedFromDate !== null), {
    path: ['pausedFromDate'],
    error: 'Needs a date while paused, and none otherwise',
  });

export type SharedFields = z.infer<typeof sharedFieldsSchema>;
export type Template = z.infer<typeof templateSchema>;
export type CalendarEvent = z.infer<typeof calendarEventSchema>;
export type WeeklyRule = z.infer<typeof weeklyRuleSchema>;
