import truncate from 'lodash/truncate';

import { findRecord, findRecords } from '@/domain/planner/plannerData';
import { formatRecurrence } from '@/domain/weekly/recurrenceText';
import type { CalendarEvent } from '@/types/event.types';
import type { PlannerData } from '@/types/planner.types';
import { joinDetails } from '@/utils/text';

const MAX_COMMENT_LENGTH = 100;

/**
 * Returns the location, and the clients that the title does not name. Without either, returns the
 * recurrence, or else the start of the comment.
 */
export function formatEventSubtitle(
  { clientIds, locationId, weeklyRuleId, comment }: CalendarEvent,
  { clients, locations, weeklyRules }: Pick<PlannerData, 'clients' | 'locations' | 'weeklyRules'>,
): string {
  const clientNames = findRecords(clients, clientIds).map((client) => client.name);
  const location = findRecord(locations, locationId);
  const details = joinDetails(
    location?.address ?? location?.name,
    clientNames.length > 1 && clientNames.join(', '),
  );
  if (details) return details;
  const rule = findRecord(weeklyRules, weeklyRuleId);
  if (rule) return formatRecurrence(rule);
  return comment
    ? truncate(comment.replace(/\s+/g, ' '), { length: MAX_COMMENT_LENGTH, omission: '…' })
    : '';
}
