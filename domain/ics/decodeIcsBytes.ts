import range from 'lodash/range';

/** Bounds the argument count of `String.fromCharCode`. */
const CHUNK_LENGTH = 8192;
const LINE_FOLDS = /\r?\n[ \t]/g;
/** Single-byte text rarely contains a valid UTF-8 sequence. */
const DECODED_NON_ASCII = /[\u0080-\ufffc]/;
/** Indicates another code page, such as Cyrillic, whose letters are then reported as lost. */
const NON_LATIN_WORD = /[\xc0-\xff]{4}/;
/** The bytes 0x80..0x9F. Every other byte of Windows-1252 equals its code point. */
const WINDOWS_1252_CHARACTERS = '€\ufffd‚ƒ„…†‡ˆ‰Š‹Œ\ufffdŽ\ufffd\ufffd‘’“”•–—˜™š›œ\ufffdžŸ';

function joinCodeUnits(codeUnits: Uint8Array | Uint16Array): string {
  return range(0, codeUnits.length, CHUNK_LENGTH)
    .map((offset) => String.fromCharCode(...codeUnits.subarray(offset, offset + CHUNK_LENGTH)))
    .join('');
}

/**
 * Decodes a file that is not valid UTF-8: UTF-16 from Notepad, UTF-8 with a line fold inside a
 * character, or Windows-1252. The `TextDecoder` on a phone supports only UTF-8.
 */
export function decodeIcsBytes(bytes: Uint8Array): string {
  if (bytes[0] === 0xff && bytes[1] === 0xfe)
    return joinCodeUnits(
      new Uint16Array(new Uint8Array(bytes).buffer, 0, Math.floor(bytes.length / 2)),
    );

  const byteText = joinCodeUnits(bytes).replace(LINE_FOLDS, '');
  const utf8Text = new TextDecoder().decode(
    new Uint8Array(byteText.length).map((_byte, index) => byteText.charCodeAt(index)),
  );

  if (DECODED_NON_ASCII.test(utf8Text) || NON_LATIN_WORD.test(byteText)) return utf8Text;
  return byteText.replace(/[\x80-\x9f]/g, (character) =>
    WINDOWS_1252_CHARACTERS.charAt(character.charCodeAt(0) - 0x80),
  );
}
