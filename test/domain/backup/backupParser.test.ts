import isPlainObject from 'lodash/isPlainObject';
import range from 'lodash/range';

import { BackupError } from '@/domain/backup/backupError';
import { createBackupParser } from '@/domain/backup/backupParser';
import { createEditedBackup, FORMAT_1_BACKUP } from '@/test/support/backup';

function parseText(text, chunkByteCount = 1024) {
  const bytes = new Uint8Array(Buffer.from(text));
  const parser = createBackupParser();
  const mediaEntries = range(0, bytes.length, chunkByteCount).flatMap((offset) =>
    parser.writeChunk(bytes.subarray(offset, offset + chunkByteCount)),
  );
  return { ...parser.getResult(), mediaEntries };
}

function reverseKeys(_key, value) {
  return isPlainObject(value) ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function escapeCharacter(character) {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

it.each([
  ['indentation', JSON.stringify(JSON.parse(FORMAT_1_BACKUP), null, '\t')],
  ['CRLF', FORMAT_1_BACKUP.replaceAll('\n', '\r\n')],
  ['a BOM', `\ufeff${FORMAT_1_BACKUP}`],
  ['reversed keys', JSON.stringify(JSON.parse(FORMAT_1_BACKUP), reverseKeys)],
  ['escaped characters', FORMAT_1_BACKUP.replace(/[/+\u0080-\uffff]/g, escapeCharacter)],
  ['an unknown key', createEditedBackup((backup) => (backup.notes = { events: [1] }))],
])('parses a file with %s like the original', (_description, text) => {
  expect(parseText(text)).toEqual(parseText(FORMAT_1_BACKUP));
});

it('parses a file that arrives one byte at a time', () => {
  expect(parseText(FORMAT_1_BACKUP, 1)).toEqual(parseText(FORMAT_1_BACKUP));
});

it('keeps U+FEFF inside a text', () => {
  const text = createEditedBackup((backup) => (backup.todos[0].text = 'a\ufeffb'));

  expect(parseText(text).records.todos[0].text).toBe('a\ufeffb');
});

it('refuses a file that is truncated after any line', () => {
  const lines = FORMAT_1_BACKUP.trim().split('\n');

  for (const lineCount of range(1, lines.length)) {
    expect(() => parseText(lines.slice(0, lineCount).join('\n'))).toThrow(
      new BackupError({ type: 'truncatedFile' }),
    );
  }
});

it('refuses an invalid record without waiting for the end of the file', () => {
  const chunk = Buffer.from('{"format":"dittoday-backup","formatVersion":1,"todos":[{},');

  expect(() => createBackupParser().writeChunk(chunk)).toThrow('invalidField');
});
