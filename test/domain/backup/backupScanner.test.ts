import fc from 'fast-check';
import attempt from 'lodash/attempt';
import isError from 'lodash/isError';

import { createBackupScanner } from '@/domain/backup/backupScanner';

const PROPERTY_OPTIONS = { seed: 20270310, numRuns: 2000 };

const documentArbitrary = fc
  .record({
    first: fc.array(fc.jsonValue({ maxDepth: 2 }), { maxLength: 3 }),
    second: fc.jsonValue({ maxDepth: 2 }),
    third: fc.array(fc.string({ unit: fc.constantFrom(...'"\\{}[],é') }), { maxLength: 2 }),
  })
  .map((value) => JSON.stringify(value));

/** Rebuilds the document from the scanner's callbacks. */
function scanDocument(text, chunkByteCount) {
  const document = {};
  const elements = [];
  const scanner = createBackupScanner({
    onElement: (_key, index, value) => (elements[index] = value),
    onMember: (key, value) => (document[key] = Array.isArray(value) ? elements.splice(0) : value),
  });
  const bytes = new Uint8Array(Buffer.from(text));
  for (let offset = 0; offset < bytes.length; offset += chunkByteCount) {
    scanner.writeChunk(bytes.subarray(offset, offset + chunkByteCount));
  }
  if (!scanner.isComplete()) throw new Error('The document is incomplete');
  return document;
}

it('reads what JSON.parse reads, at any chunk size', () => {
  fc.assert(
    fc.property(documentArbitrary, fc.integer({ min: 1, max: 40 }), (text, chunkByteCount) => {
      expect(scanDocument(text, chunkByteCount)).toEqual(JSON.parse(text));
    }),
    PROPERTY_OPTIONS,
  );
});

it('rejects an edited document exactly when JSON.parse does', () => {
  const editArbitrary = fc.record({
    position: fc.nat(),
    deleteCount: fc.nat(1),
    insertion: fc.constantFrom('', ...'"\\{}[],: 1'),
  });

  fc.assert(
    fc.property(documentArbitrary, editArbitrary, (text, { position, deleteCount, insertion }) => {
      const index = position % (text.length + 1);
      const editedText = text.slice(0, index) + insertion + text.slice(index + deleteCount);

      expect(isError(attempt(scanDocument, editedText, 7))).toBe(
        isError(attempt(JSON.parse, editedText)),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
