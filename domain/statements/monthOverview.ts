import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';

import type { Schedule } from '@/domain/events/eventQueries';
import { findRecord, findRecords } from '@/domain/planner/plannerData';
import type { LocalDateTime, LocalMonth } from '@/types/date.types';
import type { CalendarEvent, Template } from '@/types/event.types';
import type { PlannerData } from '@/types/planner.types';
import { sortByName } from '@/utils/text';

import { type Money, sumByCurrency } from './money';
import { isAmountDue } from './payments';
import { createStatement, listMonthEvents, type Statement } from './statement';

export interface TemplateHours {
  /** Null for the events without a template. */
  template: Template | null;
  totalMin: number;
  /** The part of `totalMin` in events that have started. */
  pastMin: number;
}

export interface MonthOverview {
  /** Longest first. */
  templateHours: TemplateHours[];
  /** Those with an amount due first, then by client name. */
  statements: Statement[];
  unpaidCount: number;
  /** Both lists hold one amount per currency. */
  chargedTotals: Money[];
  dueTotals: Money[];
}

function listTemplateHours(
  templates: PlannerData['templates'],
  events: readonly CalendarEvent[],
  now: LocalDateTime,
): TemplateHours[] {
  const timedEvents = events.filter((event) => !event.allDay && event.status !== 'cancelled');
  const eventsByTemplateId = groupBy(timedEvents, (event) => event.templateId ?? '');
  const templateHours = Object.entries(eventsByTemplateId).map(([templateId, templateEvents]) => ({
    template: findRecord(templates, templateId) ?? null,
    totalMin: sumBy(templateEvents, 'durationMin'),
    pastMin: sumBy(templateEvents, (event) => (event.start <= now ? event.durationMin : 0)),
  }));
  return orderBy(templateHours, 'totalMin', 'desc');
}

function listStatements(
  clients: PlannerData['clients'],
  month: LocalMonth,
  pastEvents: readonly CalendarEvent[],
): Statement[] {
  const clientIds = [...new Set(pastEvents.flatMap((event) => event.clientIds))];
  const statements = sortByName(findRecords(clients, clientIds)).map((client) =>
    createStatement(client, month, pastEvents),
  );
  return partition(statements, ({ balance }) => isAmountDue(balance)).flat();
}

export function getMonthOverview(
  plannerData: Schedule & Pick<PlannerData, 'clients' | 'templates'>,
  month: LocalMonth,
  now: LocalDateTime,
): MonthOverview {
  const events = listMonthEvents(plannerData, month);
  const pastEvents = events.filter((event) => event.start <= now);
  const statements = listStatements(plannerData.clients, month, pastEvents);
  const balances = statements.flatMap(({ balance }) => balance ?? []);
  return {
    templateHours: listTemplateHours(plannerData.templates, events, now),
    statements,
    unpaidCount: statements.filter(({ balance }) => isAmountDue(balance)).length,
    chargedTotals: sumByCurrency(balances.map(({ total }) => total)),
    dueTotals: sumByCurrency(balances.map(({ due }) => due)),
  };
}
