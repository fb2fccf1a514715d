import { parse } from 'papaparse';

import { formatStatementCsv, getStatementFileName } from '@/domain/statements/statementCsv';
import { createRatedClient, createVisit, getTestStatement } from '@/test/support/statements';

function getOneVisitStatement(name, title = 'Maths') {
  return getTestStatement(createRatedClient({ name }), {
    events: [createVisit('2027-02-01T09:00', { title })],
  });
}

function parseFirstRow(statement) {
  return parse(formatStatementCsv(statement), { header: true }).data[0];
}

it('writes one row per visit and a total', () => {
  const events = [
    createVisit('2027-02-01T09:00', { durationMin: 50 }),
    createVisit('2027-02-08T09:00', { status: 'cancelled' }),
  ];

  expect(
    formatStatementCsv(getTestStatement(createRatedClient(), { events })).split('\r\n'),
  ).toEqual([
    '\ufeffDate,Start,Client,Visit,Status,Minutes,Rate,Per,Amount,Currency',
    '2027-02-01,09:00,Maya Lind,Maths,Attended,50,40.00,hour,33.33,USD',
    '2027-02-08,09:00,Maya Lind,Maths,Cancelled,0,,,,',
    'Total,,,,,50,,,33.33,USD',
  ]);
});

it.each(['=1+1', '+49 30', '-2', '@SUM(A1)', '=1+1\nsecond line'])('keeps %j as text', (text) => {
  expect(parseFirstRow(getOneVisitStatement(text, text))).toMatchObject({
    Client: `'${text}`,
    Visit: `'${text}`,
  });
});

it('preserves accents, commas and quotes', () => {
  expect(parseFirstRow(getOneVisitStatement('Núñez, Chloé', 'Étude "No. 3"'))).toMatchObject({
    Client: 'Núñez, Chloé',
    Visit: 'Étude "No. 3"',
  });
});

it('starts with the UTF-8 byte order mark that spreadsheets need for accents', () => {
  const bytes = Buffer.from(formatStatementCsv(getOneVisitStatement('Chloé')));

  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

it('names the file without path characters', () => {
  expect(getStatementFileName(getOneVisitStatement('../Chloé / Núñez'))).toBe(
    'statement-chloe-nunez-2027-02.csv',
  );
});
