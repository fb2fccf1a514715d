import { formatEventStart } from '@/domain/events/eventTime';
import type { ClockFormat } from '@/types/date.types';
import { formatCount, joinDetails } from '@/utils/text';

import { formatMoney } from './money';
import { formatMonth } from './months';
import type { Balance } from './payments';
import type { Statement, StatementLine } from './statement';

/** Returns, for example, "26 h 30 min". Unlike `formatDuration`, it never counts in days. */
export function formatHours(durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (minutes === 0) return `${hours} h`;
  return hours === 0 ? `${minutes} min` : `${hours} h ${minutes} min`;
}

/** Returns, for example, "10 h 30 min · 1 no-show · 1 cancelled". */
export function formatVisitBreakdown({ lines, billableMin }: Statement): string {
  const noShowCount = lines.filter(({ event }) => event.status === 'noShow').length;
  const cancelledCount = lines.filter(({ event }) => event.status === 'cancelled').length;
  return joinDetails(
    billableMin > 0 && formatHours(billableMin),
    noShowCount > 0 && formatCount(noShowCount, 'no-show'),
    cancelledCount > 0 && `${cancelledCount} cancelled`,
  );
}

/** Returns, for example, "7 visits · 10 h 30 min · 1 cancelled". */
export function formatVisitSummary(statement: Statement): string {
  return joinDetails(formatCount(statement.visitCount, 'visit'), formatVisitBreakdown(statement));
}

/** Returns, for example, "1 h 30 min", "All day · No-show" or "Cancelled". */
export function formatLineDetails({ event, billableMin }: StatementLine): string {
  if (event.status === 'cancelled') return 'Cancelled';
  return joinDetails(
    event.allDay ? 'All day' : formatHours(billableMin),
    event.status === 'noShow' && 'No-show',
  );
}

/** Returns, for example, "$360.00 paid · $60.00 still due"; an empty string before any payment. */
export function formatPaymentSummary({ paid, due, credit }: Balance): string {
  if (paid.amountMinorUnits === 0) return '';
  return joinDetails(
    `${formatMoney(paid)} paid`,
    due.amountMinorUnits > 0 && `${formatMoney(due)} still due`,
    credit.amountMinorUnits > 0 && `${formatMoney(credit)} overpaid`,
  );
}

/** Returns the statement as a plain text message to the client. */
export function formatStatementText(statement: Statement, clock: ClockFormat): string {
  const { client, month, lines, balance } = statement;
  const visitLines = lines.map((line) =>
    joinDetails(
      formatEventStart(line.event, clock),
      line.event.title,
      formatLineDetails(line),
      line.charge && formatMoney(line.charge),
    ),
  );
  const totalLines = [
    formatVisitSummary(statement),
    balance && `Total: ${formatMoney(balance.total)}`,
    balance && formatPaymentSummary(balance),
  ].filter(Boolean);
  const headingLines = [`Statement for ${client.name}`, formatMonth(month)];
  return [...headingLines, '', ...visitLines, '', ...totalLines].join('\n');
}
