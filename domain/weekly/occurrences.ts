import { createEvent, pickSharedFields } from '@/domain/events/eventFactory';
import { countSpannedDays } from '@/domain/events/eventTime';
import { groupEventsByDate } from '@/domain/planner/eventDateIndex';
import { findRecord } from '@/domain/planner/plannerData';
import type { LocalDate, LocalMonth } from '@/types/date.types';
import type { CalendarEvent, WeeklyRule } from '@/types/event.types';
import type { RecordMap } from '@/types/planner.types';
import { addDays, getLocalMonth, getMonthRange } from '@/utils/localDate';
import { joinDateTime } from '@/utils/localTime';
import { memoizeByIdentity, memoizeByValue } from '@/utils/memoize';

import { expandWeeklyRule } from './expandWeeklyRule';

/** An unstored occurrence has the id `<ruleId>@<date>`. `idSchema` rejects this character. */
const ID_SEPARATOR = '@';

/** True for an occurrence that is expanded from its rule, false for any stored event. */
export function isUnstoredOccurrence(event: CalendarEvent): boolean {
  return event.id.includes(ID_SEPARATOR);
}

const getOccurrenceFactory = memoizeByIdentity((rule: WeeklyRule) => {
  const baseEvent = createEvent({
    ...pickSharedFields(rule),
    id: rule.id,
    title: rule.title,
    templateId: rule.templateId,
    start: joinDateTime(rule.startDate, rule.time),
    allDay: rule.allDay,
    kind: rule.templateId ? 'template' : 'oneTime',
    weeklyRuleId: rule.id,
  });
  return memoizeByValue((date: LocalDate) => ({
    ...baseEvent,
    id: rule.id + ID_SEPARATOR + date,
    start: joinDateTime(date, rule.time),
    occurrenceDate: date,
  }));
});

/** Returns the rule's occurrence on `date` as an event: the same object while the rule is unchanged. */
export function getOccurrence(rule: WeeklyRule, date: LocalDate): CalendarEvent {
  return getOccurrenceFactory(rule)(date);
}

/** Returns the rule's occurrences that start in the inclusive range. */
export function listOccurrences(
  rule: WeeklyRule,
  fromDate: LocalDate,
  toDate: LocalDate,
): CalendarEvent[] {
  return expandWeeklyRule(rule, fromDate, toDate).map((date) => getOccurrence(rule, date));
}

export function findOccurrence(
  rules: RecordMap<WeeklyRule>,
  occurrenceId: string,
): CalendarEvent | undefined {
  const [ruleId, date] = occurrenceId.split(ID_SEPARATOR);
  const rule = findRecord(rules, ruleId);
  return rule && date ? listOccurrences(rule, date, date)[0] : undefined;
}

const getMonthIndexFactory = memoizeByIdentity((rules: RecordMap<WeeklyRule>) =>
  memoizeByValue((month: LocalMonth) => {
    const { fromDate, toDate } = getMonthRange(month);
    const occurrences = [...rules.values()].flatMap((rule) => {
      const earliestStartDate = addDays(
        fromDate,
        1 - countSpannedDays(rule.time, rule.durationMin),
      );
      return listOccurrences(rule, earliestStartDate, toDate);
    });
    return groupEventsByDate(occurrences);
  }),
);

/** Returns the occurrences that touch `date`. The rules are expanded once per month. */
export function getDayOccurrences(
  rules: RecordMap<WeeklyRule>,
  date: LocalDate,
): readonly CalendarEvent[] {
  const getMonthIndex = getMonthIndexFactory(rules);
  return getMonthIndex(getLocalMonth(date)).get(date) ?? [];
}
