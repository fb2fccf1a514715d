import { MAX_COPY_COUNT, MAX_COPY_RANGE_DAYS, MAX_DATE } from '@/constants/limits';
import {
  getDayEvents,
  listEventsStartingBetween,
  type Schedule,
} from '@/domain/events/eventQueries';
import type { DateRange, LocalDate, LocalDateTime } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';
import { countRangeDays, getDayDifference } from '@/utils/localDate';
import { addMinutes, getDatePart, MINUTES_PER_DAY } from '@/utils/localTime';

export interface RangeCopyRequest extends DateRange {
  /** The date that the first copy of `fromDate` lands on. */
  targetDate: LocalDate;
  /** The number of copies of the range, back to back. */
  repeatCount: number;
}

interface PlannedCopy {
  source: CalendarEvent;
  start: LocalDateTime;
}

export type RangeCopyError =
  'rangeTooLong' | 'invalidRepeatCount' | 'pastMaxDate' | 'tooManyCopies';

export interface RangeCopyPlan {
  copies: PlannedCopy[];
  /** The range's weekly occurrences, which repeat on their own. */
  weeklyCount: number;
  /** The copies that are left out because the target already has that event. */
  existingCount: number;
  /** When set, `copies` is empty. */
  error: RangeCopyError | null;
}

function createRejectedPlan(error: RangeCopyError): RangeCopyPlan {
  return { copies: [], weeklyCount: 0, existingCount: 0, error };
}

/** Two events with equal keys at the same start count as the same event. */
function getIdentityKey({ title, durationMin, clientIds }: CalendarEvent): string {
  return JSON.stringify([title, durationMin, [...clientIds].sort()]);
}

function isAlreadyPlanned(schedule: Schedule, { source, start }: PlannedCopy): boolean {
  return getDayEvents(schedule, getDatePart(start)).some(
    (event) => event.start === start && getIdentityKey(event) === getIdentityKey(source),
  );
}

/** Lists the copies of the one-off events that start in the range. */
export function planRangeCopy(
  schedule: Schedule,
  { fromDate, toDate, targetDate, repeatCount }: RangeCopyRequest,
): RangeCopyPlan {
  const dayCount = countRangeDays({ fromDate, toDate });
  if (dayCount > MAX_COPY_RANGE_DAYS) return createRejectedPlan('rangeTooLong');
  if (!(repeatCount >= 1 && repeatCount <= MAX_COPY_COUNT))
    return createRejectedPlan('invalidRepeatCount');
  if (repeatCount * dayCount - 1 > getDayDifference(targetDate, MAX_DATE))
    return createRejectedPlan('pastMaxDate');

  const rangeEvents = listEventsStartingBetween(schedule, fromDate, toDate);
  const sources = rangeEvents.filter((event) => event.weeklyRuleId === null);
  const copies: PlannedCopy[] = [];
  for (let repeatIndex = 0; repeatIndex < repeatCount; repeatIndex++) {
    const offsetDays = getDayDifference(fromDate, targetDate) + repeatIndex * dayCount;
    for (const source of sources) {
      const copy = { source, start: addMinutes(source.start, offsetDays * MINUTES_PER_DAY) };
      if (!isAlreadyPlanned(schedule, copy)) copies.push(copy);
      if (copies.length > MAX_COPY_COUNT) return createRejectedPlan('tooManyCopies');
    }
  }
  return {
    copies,
    weeklyCount: rangeEvents.length - sources.length,
    existingCount: sources.length * repeatCount - copies.length,
    error: null,
  };
}
