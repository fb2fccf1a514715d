import ICAL from 'ical.js';
import pick from 'lodash/pick';

import { MAX_YEAR } from '@/constants/limits';
import type { LocalDate, LocalDateTime } from '@/types/date.types';
import { getDayOfMonth, getMonthNumber, getWeekday, getYear } from '@/utils/localDate';
import { getDatePart, getTimePart, joinDateTime, toMinuteOfDay } from '@/utils/localTime';

import { parseWeekdayCode, WEEKDAY_CODES } from './icsFormat';
import { MAX_FILE_ITERATION_COUNT, MAX_SERIES_ITERATION_COUNT } from './icsLimits';
import { alignWithStart, parseIcsTime, type StartTime } from './icsTime';

// The iterator of ical.js never returns when a limiting part matches nothing, as in
// FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30, and it ignores BYSETPOS beside BYMONTHDAY. It therefore
// receives only the parts that generate candidates, and this module applies the others.

type Rule = InstanceType<typeof ICAL.Recur>;
type RuleParts = Rule['parts'];

export interface Recurrence {
  rule: Rule;
  /** The inclusive UNTIL, on the clock of the series' start. */
  until: LocalDateTime | null;
}

export interface Expansion {
  /** Ascending, on the clock of the series' start, which is always the first entry. */
  starts: LocalDateTime[];
  /** False when the series may continue after the last entry. */
  isComplete: boolean;
}

export interface IterationCounter {
  iterationCount: number;
}

/** RFC 5545, section 3.3.10. SECONDLY is absent because the planner's resolution is one minute. */
export const EXPANDING_PARTS: Partial<Record<string, (keyof RuleParts)[]>> = {
  MINUTELY: [],
  HOURLY: ['BYMINUTE'],
  DAILY: ['BYMINUTE', 'BYHOUR'],
  WEEKLY: ['BYMINUTE', 'BYHOUR', 'BYDAY'],
  MONTHLY: ['BYMINUTE', 'BYHOUR', 'BYDAY', 'BYMONTHDAY'],
  YEARLY: ['BYMINUTE', 'BYHOUR', 'BYDAY', 'BYMONTHDAY', 'BYYEARDAY', 'BYMONTH'],
};
/** ical.js advances through an interval one day at a time. */
const MAX_INTERVAL = 10_000;

/** False for the rules that ical.js expands incorrectly. */
function isSupportedRule({ freq, interval, parts }: Rule): boolean {
  const hasLongPeriod = freq === 'MONTHLY' || freq === 'YEARLY';
  const dailyTimeCount = (parts.BYHOUR?.length ?? 1) * (parts.BYMINUTE?.length ?? 1);
  return (
    freq in EXPANDING_PARTS &&
    interval <= MAX_INTERVAL &&
    !parts.BYWEEKNO &&
    !parts.BYDAY?.some((code) => /\d\d/.test(code)) &&
    (freq === 'YEARLY' || !parts.BYYEARDAY) &&
    (hasLongPeriod ? dailyTimeCount === 1 : !parts.BYSETPOS)
  );
}

function getUntil({ until }: Rule, start: StartTime): LocalDateTime | null {
  const time = until && until.year <= MAX_YEAR ? parseIcsTime(until.toICALString()) : null;
  if (!time) return null;
  return time.isDate
    ? joinDateTime(getDatePart(time.dateTime), '23:59')
    : alignWithStart(time, start);
}

/** Returns null when the RRULE `value` is malformed or unsupported. */
export function parseRecurrence(value: string, start: StartTime): Recurrence | null {
  try {
    const rule = ICAL.Recur.fromString(value.toUpperCase().replace(/\s/g, ''));
    // RFC 5545 requires ignoring the time parts of an all-day series.
    if (start.isDate) rule.parts = { ...rule.parts, BYHOUR: [0], BYMINUTE: [0] };
    // ical.js emits the times of a day in the order in which they are listed.
    rule.parts.BYHOUR?.sort((first, second) => first - second);
    rule.parts.BYMINUTE?.sort((first, second) => first - second);
    return isSupportedRule(rule) ? { rule, until: getUntil(rule, start) } : null;
  } catch {
    return null;
  }
}

/** Adds the parts that a yearly rule implies and that ical.js needs to expand it correctly. */
function getEffectiveParts({ freq, parts }: Rule, start: LocalDateTime): RuleParts {
  if (freq !== 'YEARLY' || parts.BYDAY || parts.BYYEARDAY) return parts;
  // Without BYMONTH, it moves 29 February to 1 March.
  if (!parts.BYMONTH) return { ...parts, BYMONTH: [getMonthNumber(start)] };
  // Without BYDAY, it resolves BYMONTHDAY for every month by the length of one.
  return parts.BYMONTHDAY && parts.BYMONTH.length > 1 ? { ...parts, BYDAY: WEEKDAY_CODES } : parts;
}

function pickCandidateParts({ freq }: Rule, parts: RuleParts): RuleParts {
  const candidateParts: RuleParts = pick(parts, EXPANDING_PARTS[freq] ?? []);
  // Beside BYDAY, BYMONTHDAY only limits.
  if (parts.BYDAY) delete candidateParts.BYMONTHDAY;
  // So does the ordinal of a monthly weekday: `5MO` matches nothing in a 28-day February.
  if (parts.BYDAY && freq === 'MONTHLY')
    candidateParts.BYDAY = parts.BYDAY.map((code) => code.slice(-2));
  return candidateParts;
}

/** Tests the ordinal of a BYDAY value, such as the 2 of `2TU`, against a day of the month. */
function matchesOrdinal(code: string, day: number, dayFromEnd: number): boolean {
  const ordinal = Number(code.slice(0, -2));
  return ordinal === 0 || ordinal === Math.ceil(day / 7) || ordinal === Math.floor(dayFromEnd / 7);
}

function matchesParts(dateTime: LocalDateTime, { freq }: Rule, parts: RuleParts): boolean {
  const { BYMONTH, BYMONTHDAY, BYDAY, BYHOUR, BYMINUTE } = parts;
  const date = getDatePart(dateTime);
  const month = getMonthNumber(date);
  const day = getDayOfMonth(date);
  const dayFromEnd = day - ICAL.Time.daysInMonth(month, getYear(date)) - 1;
  const minuteOfDay = toMinuteOfDay(getTimePart(dateTime));
  const matchesDay = (code: string): boolean =>
    parseWeekdayCode(code) === getWeekday(date) &&
    (freq !== 'MONTHLY' || matchesOrdinal(code, day, dayFromEnd));
  return (
    (!BYMONTH || BYMONTH.includes(month)) &&
    (!BYMONTHDAY || BYMONTHDAY.includes(day) || BYMONTHDAY.includes(dayFromEnd)) &&
    (!BYDAY || BYDAY.some(matchesDay)) &&
    (!BYHOUR || BYHOUR.includes(Math.floor(minuteOfDay / 60))) &&
    (!BYMINUTE || BYMINUTE.includes(minuteOfDay % 60))
  );
}

/** Yields the times from `from` to `to` that satisfy every part of `rule` except BYSETPOS. */
function* iterateCandidates(
  rule: Rule,
  from: LocalDateTime,
  to: LocalDateTime,
  counter: IterationCounter,
): Generator<LocalDateTime> {
  const parts = getEffectiveParts(rule, from);
  const candidateRule = new ICAL.Recur({
    freq: rule.freq,
    interval: rule.interval,
    wkst: rule.wkst,
    until: ICAL.Time.fromDateTimeString(`${to}:00`),
  });
  candidateRule.parts = pickCandidateParts(rule, parts);
  const iterator = candidateRule.iterator(ICAL.Time.fromDateTimeString(`${from}:00`));

  for (let index = 0; index < MAX_SERIES_ITERATION_COUNT; index++) {
    if (++counter.iterationCount > MAX_FILE_ITERATION_COUNT) return;
    const candidate = iterator.next()?.toString().slice(0, -':ss'.length);
    if (!candidate) return;
    if (matchesParts(candidate, rule, parts)) yield candidate;
  }
}

/** Yields the candidates at the BYSETPOS `positions` of each month or year. */
function* iterateSetPositions(
  rule: Rule,
  positions: number[],
  from: LocalDateTime,
  to: LocalDateTime,
  counter: IterationCounter,
): Generator<LocalDateTime> {
  const getPeriod = (dateTime: LocalDateTime): string =>
    rule.freq === 'YEARLY' ? `${getYear(dateTime)}-01` : dateTime.slice(0, 'YYYY-MM'.length);
  const isSelected = (
    _candidate: LocalDateTime,
    index: number,
    { length }: LocalDateTime[],
  ): boolean => positions.includes(index + 1) || positions.includes(index - length);

  // A position counts within the whole period, also in the first and the last one.
  const periodStart = joinDateTime(`${getPeriod(from)}-01`, getTimePart(from));
  let periodCandidates: LocalDateTime[] = [];
  for (const candidate of iterateCandidates(
    rule,
    periodStart,
    `${getYear(to)}-12-31T23:59`,
    counter,
  )) {
    if (getPeriod(candidate) !== getPeriod(periodCandidates[0] ?? candidate)) {
      yield* periodCandidates.filter(isSelected);
      periodCandidates = [];
    }
    periodCandidates.push(candidate);
  }
  yield* periodCandidates.filter(isSelected);
}

export function getExpansionEnd({ until }: Recurrence, toDate: LocalDate): LocalDateTime {
  const rangeEnd = joinDateTime(toDate, '23:59');
  return until !== null && until < rangeEnd ? until : rangeEnd;
}

/** Lists the starts of a series up to `toDate`, in at most `MAX_SERIES_ITERATION_COUNT` iterations. */
export function expandRecurrence(
  recurrence: Recurrence,
  start: LocalDateTime,
  toDate: LocalDate,
  counter: IterationCounter,
): Expansion {
  const { rule, until } = recurrence;
  const end = getExpansionEnd(recurrence, toDate);
  const iterationLimit = counter.iterationCount + MAX_SERIES_ITERATION_COUNT;
  const candidates = rule.parts.BYSETPOS
    ? iterateSetPositions(rule, rule.parts.BYSETPOS, start, end, counter)
    : iterateCandidates(rule, start, end, counter);

  const starts = new Set([start]);
  for (const candidate of candidates) {
    if (starts.size === rule.count || candidate > end) break;
    if (candidate > start) starts.add(candidate);
  }
  const hasReachedUntil = end === until && counter.iterationCount < iterationLimit;
  return { starts: [...starts], isComplete: hasReachedUntil || starts.size === rule.count };
}
