import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { MAX_COPY_COUNT, MAX_COPY_RANGE_DAYS, MAX_YEAR } from '@/constants/limits';
import type { RangeCopyError, RangeCopyPlan, RangeCopyRequest } from '@/domain/calendar/rangeCopy';
import { formatDateRange } from '@/utils/dateFormat';
import { addDays, countRangeDays } from '@/utils/localDate';
import { formatCount } from '@/utils/text';

const ERROR_MESSAGES: Record<RangeCopyError, string> = {
  rangeTooLong: `Choose up to ${MAX_COPY_RANGE_DAYS} days to copy.`,
  invalidRepeatCount: `Repeat between 1 and ${MAX_COPY_COUNT} times.`,
  pastMaxDate: `The calendar ends with the year ${MAX_YEAR}.`,
  tooManyCopies: `You can make up to ${MAX_COPY_COUNT} copies at a time. Choose fewer days or repeats.`,
};

interface RangeCopySummaryProps {
  request: RangeCopyRequest;
  plan: RangeCopyPlan;
}

export function RangeCopySummary({ request, plan }: RangeCopySummaryProps): ReactElement {
  const { targetDate, repeatCount } = request;
  const { copies, weeklyCount, existingCount, error } = plan;
  if (error) return <Notice tone="danger" icon="error-outline" message={ERROR_MESSAGES[error]} />;

  const lastTargetDate = addDays(targetDate, repeatCount * countRangeDays(request) - 1);
  const omissions = [
    weeklyCount > 0 && formatCount(weeklyCount, 'weekly event'),
    existingCount > 0 && `${formatCount(existingCount, 'event')} already there`,
  ].filter(Boolean);
  const result =
    copies.length > 0
      ? `Adds ${formatCount(copies.length, 'event')} to ${formatDateRange(targetDate, lastTargetDate)}.`
      : 'Nothing to copy.';
  return (
    <Notice
      tone={copies.length > 0 ? 'action' : 'warning'}
      message={omissions.length > 0 ? `${result} Leaves out ${omissions.join(' and ')}.` : result}
    />
  );
}
