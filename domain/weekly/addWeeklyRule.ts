import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';

import { findRecord } from '@/domain/planner/plannerData';
import type { LocalDateTime } from '@/types/date.types';
import type { CalendarEvent, WeeklyRule } from '@/types/event.types';
import type { ChangeSet, PlannerData } from '@/types/planner.types';

import { getOccurrenceDate, isSameAppointment, linkOccurrence } from './editedOccurrences';
import { getOccurrence } from './occurrences';
import { addSkippedDates, isPatternDate } from './ruleDates';
import { anchorRule, pickSeriesFields } from './ruleFactory';

/** True when the rule's occurrence on the same date holds everything that `event` does. */
function isRedundant(event: CalendarEvent, rule: WeeklyRule): boolean {
  const occurrence = getOccurrence(rule, getOccurrenceDate(event));
  return (
    event.status === 'scheduled' &&
    event.voiceNoteUri === null &&
    event.importUid === null &&
    isEqual(pickSeriesFields(event), pickSeriesFields(occurrence))
  );
}

function applySeriesFields(event: CalendarEvent, rule: WeeklyRule): CalendarEvent {
  const { id, status, voiceNoteUri, voiceNoteSec, importUid } = event;
  return {
    ...getOccurrence(rule, getOccurrenceDate(event)),
    id,
    status,
    voiceNoteUri,
    voiceNoteSec,
    importUid,
  };
}

/**
 * Stores a new rule. On each of its dates, the event `sourceEventId`, or else a one-off event with
 * the rule's title, time and clients, becomes the occurrence, so that no appointment is doubled.
 */
export function addWeeklyRule(
  plannerData: PlannerData,
  values: WeeklyRule,
  now: LocalDateTime,
  sourceEventId?: string,
): ChangeSet {
  const rule = anchorRule(values, values.startDate) ?? values;
  const sourceEvent = findRecord(plannerData.events, sourceEventId);
  const matchingEvents = plannerData.events
    .valueSeq()
    .filter((event) => isSameAppointment(event, rule))
    .toArray();
  const candidateEvents = (sourceEvent ? [sourceEvent, ...matchingEvents] : matchingEvents).filter(
    (event) => event.weeklyRuleId === null && isPatternDate(rule, getOccurrenceDate(event)),
  );
  const joiningEvents = uniqBy(candidateEvents, getOccurrenceDate).map((event) =>
    event === sourceEvent && event.start > now ? applySeriesFields(event, rule) : event,
  );
  const [redundantEvents, editedEvents] = partition(joiningEvents, (event) =>
    isRedundant(event, rule),
  );
  return {
    weeklyRules: { put: [addSkippedDates(rule, editedEvents.map(getOccurrenceDate))] },
    events: {
      put: editedEvents.map((event) => linkOccurrence(event, rule, getOccurrenceDate(event))),
      remove: redundantEvents.map(({ id }) => id),
    },
  };
}
