import difference from 'lodash/difference';

import type { LocalDateTime } from '@/types/date.types';
import type { CalendarEvent, WeeklyRule } from '@/types/event.types';
import type { ChangeSet, PlannerData } from '@/types/planner.types';
import { getDatePart } from '@/utils/localTime';

import { detachOccurrence, listEditedOccurrences } from './editedOccurrences';
import { isUnstoredOccurrence, listOccurrences } from './occurrences';

export type DeletionScope = 'upcoming' | 'all';

/** Returns the stored and unstored occurrences of `rule` that have started. */
export function listPastOccurrences(
  plannerData: PlannerData,
  rule: WeeklyRule,
  now: LocalDateTime,
): CalendarEvent[] {
  return [
    ...listOccurrences(rule, rule.startDate, getDatePart(now)),
    ...listEditedOccurrences(plannerData, rule.id),
  ].filter((event) => event.start <= now);
}

/** Removes a rule and the occurrences in `scope`. The others become one-off events. */
export function deleteWeeklyRule(
  plannerData: PlannerData,
  ruleId: string,
  scope: DeletionScope,
  now: LocalDateTime,
  createId: () => string,
): ChangeSet {
  const rule = plannerData.weeklyRules.get(ruleId);
  if (!rule) return {};
  const keptOccurrences = scope === 'upcoming' ? listPastOccurrences(plannerData, rule, now) : [];
  const removedEvents = difference(listEditedOccurrences(plannerData, ruleId), keptOccurrences);
  return {
    weeklyRules: { remove: [ruleId] },
    events: {
      put: keptOccurrences.map((event) =>
        detachOccurrence(
          isUnstoredOccurrence(event)
            ? { ...event, id: createId(), importUid: rule.importUid }
            : event,
        ),
      ),
      remove: removedEvents.map(({ id }) => id),
    },
  };
}
