import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Notice } from '@/components/ui/Notice';
import { formatRecurrence } from '@/domain/weekly/recurrenceText';
import { findFirstEffectiveDate } from '@/domain/weekly/ruleFormSchema';
import { useNow } from '@/hooks/useClock';
import type { WeeklyRule } from '@/types/event.types';
import { formatDate } from '@/utils/dateFormat';

interface RuleSummaryProps {
  /** The stored rule; `undefined` for a new one. */
  rule: WeeklyRule | undefined;
}

/** States the schedule of the surrounding weekly rule form, and when it takes effect. */
export function RuleSummary({ rule }: RuleSummaryProps): ReactElement | null {
  const values = useWatch<WeeklyRule>() as WeeklyRule;
  const firstDate = findFirstEffectiveDate(rule, values, useNow());
  if (!firstDate) return null;

  const dateText = formatDate(firstDate, 'shortWeekdayDayMonth');
  const message = rule
    ? `${formatRecurrence(values)}. Changes apply from ${dateText}; earlier events stay as they are.`
    : `${formatRecurrence(values)}, starting ${dateText}.`;
  return <Notice icon="event-repeat" message={message} />;
}
