import { DEFAULT_START_TIME } from '@/domain/events/eventFactory';
import type { LocalTime } from '@/types/date.types';
import type { Template } from '@/types/event.types';
import type { PlannerData } from '@/types/planner.types';
import { getTimePart } from '@/utils/localTime';

/** Returns the template's default start, or else the start time of its latest event, or else 09:00. */
export function getTemplateTime(template: Template, events: PlannerData['events']): LocalTime {
  if (template.defaultStart) return template.defaultStart;
  const latestStart = events.reduce(
    (start, event) =>
      event.templateId === template.id && !event.allDay && event.start > start
        ? event.start
        : start,
    '',
  );
  return latestStart ? getTimePart(latestStart) : DEFAULT_START_TIME;
}
