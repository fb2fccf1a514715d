import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import sumBy from 'lodash/sumBy';

import type { LocalDate } from '@/types/date.types';
import { getMinuteDifference, MINUTES_PER_DAY } from '@/utils/localTime';

import {
  MAX_FILE_EVENT_COUNT,
  MAX_FILE_ITERATION_COUNT,
  MAX_SERIES_EVENT_COUNT,
  MAX_SERIES_ITERATION_COUNT,
} from './icsLimits';
import type { ImportErrorCode } from './importErrors';
import { EXPANDING_PARTS, getExpansionEnd } from './recurrence';
import type { SourceEvent, SourceSeries } from './sourceEvents';

interface ExpansionSize {
  eventCount: number;
  iterationCount: number;
}

const PERIOD_MINUTES: Partial<Record<string, number>> = {
  MINUTELY: 1,
  HOURLY: 60,
  DAILY: MINUTES_PER_DAY,
  WEEKLY: 7 * MINUTES_PER_DAY,
};

function estimateSeriesSize(
  { recurrence, start, isCancelled }: SourceEvent,
  toDate: LocalDate,
): ExpansionSize {
  const periodMin = recurrence && PERIOD_MINUTES[recurrence.rule.freq];
  if (!periodMin || isCancelled) return { eventCount: 0, iterationCount: 0 };

  const { freq, interval, count, parts } = recurrence.rule;
  const expandingParts = EXPANDING_PARTS[freq] ?? [];
  const spanMin = getMinuteDifference(start.dateTime, getExpansionEnd(recurrence, toDate));
  const candidateCount = expandingParts.reduce(
    (product, name) => product * (parts[name]?.length ?? 1),
    Math.floor(Math.max(spanMin, 0) / (periodMin * interval)),
  );
  const iterationCount = Math.min(candidateCount, count ?? Infinity, MAX_SERIES_ITERATION_COUNT);
  // A weekly series can become one weekly rule, and a limiting part can drop every candidate.
  const isEachCandidateAnEvent = freq !== 'WEEKLY' && isEmpty(omit(parts, expandingParts));
  return {
    iterationCount,
    eventCount: isEachCandidateAnEvent ? Math.min(iterationCount, MAX_SERIES_EVENT_COUNT) : 0,
  };
}

/** Returns a low estimate by arithmetic, because expanding a file up to a limit takes seconds. */
export function estimateExpansionSize(
  seriesList: SourceSeries[],
  toDate: LocalDate,
): ExpansionSize {
  const sizes = seriesList.map(({ master }) => estimateSeriesSize(master, toDate));
  return { eventCount: sumBy(sizes, 'eventCount'), iterationCount: sumBy(sizes, 'iterationCount') };
}

export function findExceededLimit({
  eventCount,
  iterationCount,
}: ExpansionSize): ImportErrorCode | null {
  if (eventCount > MAX_FILE_EVENT_COUNT) return 'tooManyEvents';
  return iterationCount > MAX_FILE_ITERATION_COUNT ? 'tooManyIterations' : null;
}
