import { MAX_MEDIA_FILE_BYTES } from '@/constants/limits';

import { BackupError } from './backupError';

/** Bounds the scanner's memory. It leaves room for base64 and for escaped characters. */
const MAX_FRAGMENT_LENGTH = 3 * MAX_MEDIA_FILE_BYTES;
const SYNTAX_CHARACTERS = /["\\{}[\],]/g;

interface ScannerCallbacks {
  /** An array arrives empty, after its elements have gone to `onElement`. */
  onMember: (key: string, value: unknown) => void;
  onElement: (key: string, index: number, value: unknown) => void;
}

interface OpenArray {
  key: string;
  elementCount: number;
}

interface BackupScanner {
  writeChunk(bytes: Uint8Array): void;
  isComplete(): boolean;
}

function parseMember(text: string): [string, unknown] {
  const [member] = Object.entries(JSON.parse(`{${text}}`));
  if (!member) throw new SyntaxError('Expected an object member');
  return member;
}

/**
 * Splits a streamed JSON object into its members, and each array member into its elements, and
 * retains none of them. It only finds the boundaries: `JSON.parse` reads and checks each fragment.
 * Without a JIT, as on Hermes, that is several times faster than a parser written in JavaScript.
 */
export function createBackupScanner({ onMember, onElement }: ScannerCallbacks): BackupScanner {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  /** The text since the last boundary. */
  let fragment = '';
  let openArray: OpenArray | null = null;
  let depth = 0;
  let isInString = false;
  let isComplete = false;
  /** The index of the character after the last backslash, relative to the current chunk. */
  let escapedIndex = -1;

  function endElement(array: OpenArray, delimiter: string): void {
    const isEmptyArray = delimiter === ']' && array.elementCount === 0 && fragment.trim() === '';
    if (!isEmptyArray) onElement(array.key, array.elementCount++, JSON.parse(fragment));
    // The emptied array then ends like any other member.
    fragment = delimiter === ']' ? `${JSON.stringify(array.key)}:[]` : '';
    if (delimiter === ']') openArray = null;
  }

  function endFragment(delimiter: string): void {
    if (openArray && delimiter !== '}') return endElement(openArray, delimiter);
    const isRootStart = delimiter === '{' && !isComplete && fragment.trim() === '';
    if (depth === 1 && delimiter === '[') {
      const [key] = parseMember(`${fragment}[]`);
      openArray = { key, elementCount: 0 };
    } else if (depth === 1 && (delimiter === ',' || delimiter === '}')) {
      onMember(...parseMember(fragment));
      isComplete = delimiter === '}';
    } else if (!isRootStart) {
      throw new SyntaxError(`Unexpected ${delimiter} at depth ${depth}`);
    }
    fragment = '';
  }

  function isBoundary(character: string): boolean {
    if (openArray) return depth === 2 && character !== '{' && character !== '[';
    return depth === 0 || (depth === 1 && character !== '{');
  }

  function scanText(text: string): void {
    let fragmentStart = 0;
    SYNTAX_CHARACTERS.lastIndex = 0;
    while (SYNTAX_CHARACTERS.test(text)) {
      const index = SYNTAX_CHARACTERS.lastIndex - 1;
      const character = text.charAt(index);
      if (index === escapedIndex) continue;
      if (character === '\\') escapedIndex = index + 1;
      else if (character === '"') isInString = !isInString;
      else if (!isInString) {
        if (isBoundary(character)) {
          fragment += text.slice(fragmentStart, index);
          fragmentStart = index + 1;
          endFragment(character);
        }
        if (character === '{' || character === '[') depth++;
        if (character === '}' || character === ']') depth--;
      }
    }
    fragment += text.slice(fragmentStart);
    escapedIndex -= text.length;
    if (depth === 0 && fragment.trim() !== '') throw new SyntaxError('Text outside the object');
  }

  return {
    writeChunk(bytes) {
      try {
        scanText(decoder.decode(bytes, { stream: true }));
      } catch {
        throw new BackupError({ type: 'malformedJson' });
      }
      if (fragment.length > MAX_FRAGMENT_LENGTH) throw new BackupError({ type: 'entryTooLarge' });
    },
    isComplete: () => isComplete,
  };
}
