import { MAX_PASTE_LENGTH } from '@/constants/limits';
import { type Coordinates, coordinatesSchema } from '@/types/location.types';

import { isShortLink, parseLinkCoordinates } from './linkFormats';
import { findLinks } from './mapLink';
import { parseCoordinateText } from './textFormats';

/** Zero-width and text direction marks, which messengers add around numbers and links. */
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
/** Wikipedia copies a position in several notations, with slashes between them. */
const NOTATION_SEPARATOR = /\n|\s\/\s/;

/**
 * Reads a position from pasted text, without a network: from a map link anywhere in it, or else
 * from coordinates that fill the text or one of its lines. Returns `null` for anything else.
 */
export function parseCoordinates(text: string): Coordinates | null {
  if (text.length > MAX_PASTE_LENGTH) return null;
  const visibleText = text.replace(INVISIBLE_MARKS, '');
  // A line of two integers within longer text is more likely part of an address or a date.
  const lines = visibleText.split(NOTATION_SEPARATOR).filter((line) => /[.°]/.test(line));
  const candidates = [
    ...findLinks(visibleText).map(parseLinkCoordinates),
    ...[visibleText, ...lines].map(parseCoordinateText),
  ];
  return (
    candidates.find((candidate) => candidate && coordinatesSchema.safeParse(candidate).success) ??
    null
  );
}

/** A short link holds no coordinates, and resolving it would send it to the map's vendor. */
export function hasShortMapLink(text: string): boolean {
  return text.length <= MAX_PASTE_LENGTH && findLinks(text).some(isShortLink);
}
