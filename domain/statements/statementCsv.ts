import kebabCase from 'lodash/kebabCase';
import { unparse } from 'papaparse';

import { getDatePart, getTimePart } from '@/utils/localTime';

import { formatPlainAmount } from './money';
import type { Statement } from './statement';

const COLUMNS = [
  'Date',
  'Start',
  'Client',
  'Visit',
  'Status',
  'Minutes',
  'Rate',
  'Per',
  'Amount',
  'Currency',
] as const;
const STATUS_CELLS = { scheduled: 'Attended', cancelled: 'Cancelled', noShow: 'No-show' } as const;

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

type CsvRow = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

/** Returns one row per visit, and a last row with the totals. */
export function formatStatementCsv({ client, lines, billableMin, balance }: Statement): string {
  const rows = lines.map(({ event, rate, charge, billableMin: visitMin }): CsvRow => ({
    Date: getDatePart(event.start),
    Start: event.allDay ? null : getTimePart(event.start),
    Client: client.name,
    Visit: event.title,
    Status: STATUS_CELLS[event.status],
    Minutes: visitMin,
    Rate: rate && formatPlainAmount(rate),
    Per: rate?.unit,
    Amount: charge && formatPlainAmount(charge),
    Currency: charge?.currency,
  }));
  rows.push({
    Date: 'Total',
    Minutes: billableMin,
    Amount: balance && formatPlainAmount(balance.total),
    Currency: balance?.total.currency,
  });
  return (
    BYTE_ORDER_MARK + unparse(rows, { columns: [...COLUMNS], escapeFormulae: FORMULA_PATTERN })
  );
}

/** Returns, for example, "statement-maya-lind-2027-02.csv". */
export function getStatementFileName({ client, month }: Statement): string {
  return `${kebabCase(`statement ${client.name}`)}-${month}.csv`;
}
