import xor from 'lodash/xor';

import type { LocalDate } from '@/types/date.types';
import type { WeeklyRule } from '@/types/event.types';
import { formatDate, formatDateRange, formatWeekday } from '@/utils/dateFormat';
import { listWeekdays } from '@/utils/localDate';

import type { RuleStatus } from './ruleStatus';

const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];
const MAX_FULL_NAME_COUNT = 2;

function formatWeekdays({ weekdays, weekStart }: WeeklyRule): string {
  const orderedWeekdays = listWeekdays(weekStart).filter((weekday) => weekdays.includes(weekday));
  const style = orderedWeekdays.length > MAX_FULL_NAME_COUNT ? 'shortWeekday' : 'weekday';
  const names = orderedWeekdays.map((weekday) => formatWeekday(weekday, style));
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

export function formatWeekInterval(intervalWeeks: number): string {
  return intervalWeeks === 1 ? 'Every week' : `Every ${intervalWeeks} weeks`;
}

/** Returns, for example, "Every Monday and Wednesday" or "Every 2 weeks on Sun, Tue and Thu". */
export function formatRecurrence(rule: WeeklyRule): string {
  if (rule.intervalWeeks > 1)
    return `${formatWeekInterval(rule.intervalWeeks)} on ${formatWeekdays(rule)}`;
  if (new Set(rule.weekdays).size === 7) return 'Every day';
  if (xor(rule.weekdays, WORKING_WEEKDAYS).length === 0) return 'Every weekday';
  return `Every ${formatWeekdays(rule)}`;
}

/** Returns, for example, "Until 30 Jun 2027"; `null` for a running rule without an end. */
export function formatRulePeriod(
  { startDate, endDate }: WeeklyRule,
  status: RuleStatus,
  today: LocalDate,
): string | null {
  const isUpcoming = startDate > today;
  if (!endDate) return isUpcoming ? `From ${formatDate(startDate, 'shortDayMonthYear')}` : null;
  if (isUpcoming || status === 'ended') return formatDateRange(startDate, endDate);
  return `Until ${formatDate(endDate, 'shortDayMonthYear')}`;
}
