import deburr from 'lodash/deburr';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const nameCollator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });
const countFormat = new Intl.NumberFormat('en-US');

/** Returns, for example, "1 event" or "1,200 events". */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${countFormat.format(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Removes case and accents, so that "cafe" matches "Café" and "lodz" matches "Łódź". */
export function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFD').replace(COMBINING_ACCENTS, '')).toLowerCase();
}

/** Returns a predicate that is true when normalized text contains every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

/** Shortens `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

/** Compares by code unit, which is chronological for dates and times. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function sortByName<Item extends { name: string }>(items: Iterable<Item>): Item[] {
  return [...items].sort((first, second) => nameCollator.compare(first.name, second.name));
}
