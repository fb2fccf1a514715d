/** Arabic-Indic and Persian digits. The low four bits of each code point are its value. */
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
/** The "(0)" of "+44 (0)20 7946 0958", which is not dialed after a country code. */
const TRUNK_PREFIX = /(\+\d{1,3})\s*\(0\)/;
/** Spaces, punctuation, dashes, and the invisible direction marks that address books insert. */
const SEPARATORS = /[\s()./\-\u2010-\u2015\u200e\u200f\u202a-\u202e]/g;

/** Returns `text` with ASCII digits and without the separators used in phone numbers. */
export function removePhoneFormatting(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_DIGITS, (digit) => `${digit.charCodeAt(0) % 16}`)
    .replace(TRUNK_PREFIX, '$1')
    .replace(SEPARATORS, '');
}

/** Returns the first number in free text as digits with an optional plus, which is safe in a URL. */
export function parsePhoneNumber(phone: string): string | null {
  return removePhoneFormatting(phone).match(/\+?\d{3,}/)?.[0] ?? null;
}
