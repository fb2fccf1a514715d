import sumBy from 'lodash/sumBy';

import { listEventsStartingBetween, type Schedule } from '@/domain/events/eventQueries';
import type { Client, ClientRate } from '@/types/client.types';
import type { LocalDateTime, LocalMonth } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';
import { getLocalMonth, getMonthRange } from '@/utils/localDate';
import { getDatePart } from '@/utils/localTime';

import type { Money } from './money';
import { shiftMonth } from './months';
import { type Balance, createBalance, isAmountDue } from './payments';
import { findRate } from './rates';

export interface StatementLine {
  event: CalendarEvent;
  /** 0 for a cancelled or an all-day visit. */
  billableMin: number;
  /** `rate` and `charge` are null for a cancelled visit, and before the client's first rate. */
  rate: ClientRate | null;
  charge: Money | null;
}

export interface Statement {
  client: Client;
  month: LocalMonth;
  lines: StatementLine[];
  /** Includes no-shows, and excludes cancelled visits. */
  visitCount: number;
  billableMin: number;
  /** Null when no rate applies in the month. */
  balance: Balance | null;
}

/** An event belongs to the month of its start. */
export function listMonthEvents(schedule: Schedule, month: LocalMonth): CalendarEvent[] {
  const { fromDate, toDate } = getMonthRange(month);
  return listEventsStartingBetween(schedule, fromDate, toDate);
}

/** Rounds each visit, half up, so that the lines of a statement add up to its total. */
function computeCharge(
  { amountMinorUnits, currency, unit }: ClientRate,
  billableMin: number,
): Money {
  if (unit === 'visit') return { amountMinorUnits, currency };
  return { amountMinorUnits: Math.round((amountMinorUnits * billableMin) / 60), currency };
}

function createStatementLine(client: Client, event: CalendarEvent): StatementLine {
  if (event.status === 'cancelled') return { event, billableMin: 0, rate: null, charge: null };
  const billableMin = event.allDay ? 0 : event.durationMin;
  const rate = findRate(client.rates, getDatePart(event.start)) ?? null;
  return { event, billableMin, rate, charge: rate && computeCharge(rate, billableMin) };
}

/** `pastEvents` are the events of `month` that have started, whichever clients they have. */
export function createStatement(
  client: Client,
  month: LocalMonth,
  pastEvents: readonly CalendarEvent[],
): Statement {
  const lines = pastEvents
    .filter((event) => event.clientIds.includes(client.id))
    .map((event) => createStatementLine(client, event));
  const totalMinorUnits = sumBy(lines, ({ charge }) => charge?.amountMinorUnits ?? 0);
  return {
    client,
    month,
    lines,
    visitCount: lines.filter(({ event }) => event.status !== 'cancelled').length,
    billableMin: sumBy(lines, 'billableMin'),
    balance: createBalance(client, month, totalMinorUnits),
  };
}

/** Covers the visits of `month` that have started by `now`. */
export function getStatement(
  schedule: Schedule,
  client: Client,
  month: LocalMonth,
  now: LocalDateTime,
): Statement {
  const pastEvents = listMonthEvents(schedule, month).filter((event) => event.start <= now);
  return createStatement(client, month, pastEvents);
}

/** Returns the previous month while it has an amount due, and otherwise the current month. */
export function getDefaultStatementMonth(
  schedule: Schedule,
  client: Client,
  now: LocalDateTime,
): LocalMonth {
  const currentMonth = getLocalMonth(getDatePart(now));
  const previousMonth = shiftMonth(currentMonth, -1);
  const { balance } = getStatement(schedule, client, previousMonth, now);
  return isAmountDue(balance) ? previousMonth : currentMonth;
}
