import { addTemplateEvent } from '@/domain/events/eventChanges';
import { createEventCopy, createEventFromTemplate } from '@/domain/events/eventFactory';
import { findEvent } from '@/domain/events/eventQueries';
import { findRecord } from '@/domain/planner/plannerData';
import { getTemplateTime } from '@/domain/templates/templateTime';
import type { CalendarSlot, CopySource } from '@/types/calendar.types';
import type { Template } from '@/types/event.types';
import type { ChangeSet, PlannerData } from '@/types/planner.types';
import { getTimePart, joinDateTime } from '@/utils/localTime';

export function createTemplateSource(
  { events }: PlannerData,
  template: Template,
  clientId: string | null,
): CopySource {
  return {
    type: 'template',
    templateId: template.id,
    clientId,
    defaultTime: getTemplateTime(template, events),
  };
}

/** Returns `undefined` when the source no longer exists. */
export function getCopySourceTitle(
  plannerData: PlannerData,
  source: CopySource,
): string | undefined {
  return source.type === 'event'
    ? findEvent(plannerData, source.eventId)?.title
    : plannerData.templates.get(source.templateId)?.name;
}

/** Adds one copy of `source` at `slot`. Returns `undefined` when the source no longer exists. */
export function addCopy(
  plannerData: PlannerData,
  source: CopySource,
  { date, time }: CalendarSlot,
  copyId: string,
  now: Date,
): ChangeSet | undefined {
  if (source.type === 'event') {
    const event = findEvent(plannerData, source.eventId);
    if (!event) return undefined;
    const start = joinDateTime(date, time ?? getTimePart(event.start));
    return { events: { put: [createEventCopy(event, copyId, start)] } };
  }
  const template = plannerData.templates.get(source.templateId);
  if (!template) return undefined;
  const start = joinDateTime(date, time ?? source.defaultTime);
  const client = findRecord(plannerData.clients, source.clientId);
  return addTemplateEvent(template, createEventFromTemplate(template, copyId, start, client), now);
}

/** A template without a default start follows the time at which it was last planned. */
export function updateDefaultTime(
  plannerData: PlannerData,
  source: CopySource,
  { time }: CalendarSlot,
): CopySource {
  if (
    source.type === 'event' ||
    !time ||
    plannerData.templates.get(source.templateId)?.defaultStart
  )
    return source;
  return { ...source, defaultTime: time };
}
