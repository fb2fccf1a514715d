import { decodeIcsBytes } from '@/domain/ics/decodeIcsBytes';

it.each([
  ['Windows-1252', 'Gr\xf6\xdfe \x96 5 \x80', 'Größe – 5 €'],
  ['UTF-8 with a line fold inside a character', 'H\xc3\r\n \xb6rsaal', 'Hörsaal'],
  ['UTF-8 with one truncated character', '\xc3\x9cbung \xc3', 'Übung \ufffd'],
  ['UTF-16', '\xff\xfe\x70\x65\x66\x5b', '\ufeff数学'],
])('decodes %s', (_description, byteText, expectedText) => {
  expect(decodeIcsBytes(Buffer.from(byteText, 'latin1'))).toBe(expectedText);
});

it('does not read Windows-1251 as Latin letters', () => {
  expect(decodeIcsBytes(Buffer.from('\xd3\xf0\xee\xea 1', 'latin1'))).toMatch(/^\ufffd+ 1$/);
});
