import type { StatusTone } from '@/components/ui/Badge';
import type { TimeOffPreview } from '@/domain/timeOff/timeOff';
import type { RuleOccurrenceDates } from '@/domain/weekly/skippedOccurrences';
import type { LocalDateTime } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';
import { joinDateTime } from '@/utils/localTime';
import { formatCount } from '@/utils/text';

export type TimeOffItem = { id: string } & (
  | { type: 'heading'; title: string }
  | { type: 'notice'; message: string; tone: StatusTone }
  | ({ type: 'rule'; isSkipped: boolean } & RuleOccurrenceDates)
  | { type: 'event'; event: CalendarEvent }
);

/** Returns the start of each occurrence that the time off skips. */
export function listSkippedStarts(
  { affectedRules }: TimeOffPreview,
  excludedRuleIds: readonly string[],
): LocalDateTime[] {
  return affectedRules
    .filter(({ rule }) => !excludedRuleIds.includes(rule.id))
    .flatMap(({ rule, dates }) => dates.map((date) => joinDateTime(date, rule.time)));
}

/** Flattens `preview` into the items of one virtualized list. */
export function listTimeOffItems(
  preview: TimeOffPreview,
  excludedRuleIds: readonly string[],
  startedCount: number,
): TimeOffItem[] {
  const { affectedRules, storedEvents } = preview;
  const items: TimeOffItem[] = [];

  if (startedCount > 0) {
    const message = `This also skips ${formatCount(startedCount, 'event')} that already started.`;
    items.push({ id: 'started-notice', type: 'notice', tone: 'warning', message });
  }
  if (affectedRules.length > 0) {
    items.push({ id: 'rules-heading', type: 'heading', title: 'Weekly events to skip' });
  } else {
    const message = 'No weekly events to skip. These days will be marked as time off.';
    items.push({ id: 'empty-notice', type: 'notice', tone: 'action', message });
  }
  for (const { rule, dates } of affectedRules) {
    const isSkipped = !excludedRuleIds.includes(rule.id);
    items.push({ id: `rule-${rule.id}`, type: 'rule', rule, dates, isSkipped });
  }
  if (storedEvents.length > 0) {
    items.push({ id: 'events-heading', type: 'heading', title: 'Staying in your calendar' });
  }
  for (const event of storedEvents) items.push({ id: `event-${event.id}`, type: 'event', event });
  return items;
}
