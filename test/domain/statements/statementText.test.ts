import { formatHours, formatStatementText } from '@/domain/statements/statementText';
import {
  createRate,
  createRatedClient,
  createVisit,
  getTestStatement,
} from '@/test/support/statements';

it('lists the visits, the total and what is still due', () => {
  const client = createRatedClient({ payments: [{ month: '2027-02', amountMinorUnits: 6000 }] });
  const events = [
    createVisit('2027-02-01T09:00', { durationMin: 90 }),
    createVisit('2027-02-08T09:00', { status: 'cancelled' }),
    createVisit('2027-02-15T14:00', { status: 'noShow' }),
  ];

  expect(formatStatementText(getTestStatement(client, { events }), '24').split('\n')).toEqual([
    'Statement for Maya Lind',
    'February 2027',
    '',
    'Mon 1 Feb, 9:00 · Maths · 1 h 30 min · $60.00',
    'Mon 8 Feb, 9:00 · Maths · Cancelled',
    'Mon 15 Feb, 14:00 · Maths · 1 h · No-show · $40.00',
    '',
    '2 visits · 2 h 30 min · 1 no-show · 1 cancelled',
    'Total: $100.00',
    '$60.00 paid · $40.00 still due',
  ]);
});

it.each([
  [
    'a currency without decimals',
    [createRate({ currency: 'JPY', amountMinorUnits: 5000 })],
    'Total: ¥7,500',
  ],
  ['no rate', [], '1 visit · 1 h 30 min'],
])('ends correctly for %s', (_name, rates, expectedLine) => {
  const statement = getTestStatement(createRatedClient({ rates }), {
    events: [createVisit('2027-02-01T09:00', { durationMin: 90 })],
  });

  expect(formatStatementText(statement, '24').split('\n').at(-1)).toBe(expectedLine);
});

it.each([
  [0, '0 h'],
  [50, '50 min'],
  [1590, '26 h 30 min'],
])('formats %i minutes as "%s"', (durationMin, expectedText) => {
  expect(formatHours(durationMin)).toBe(expectedText);
});
