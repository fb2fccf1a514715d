import { parseIcs } from '@/domain/ics/parseIcs';
import { listOccurrences } from '@/domain/weekly/occurrences';

import { createCalendarText, createEventLines } from './icsFixtures';

export const TODAY = '2027-03-10';

let idCount = 0;

export function parseText(text, timeZone = 'Europe/Berlin') {
  return parseIcs(text, { timeZone, today: TODAY, createId: () => `imported-${++idCount}` });
}

/** Parses a calendar with one event on a device in Berlin. */
export function parseEvent(...lines) {
  return parseText(createCalendarText(createEventLines(...lines)));
}

/** Lists the starts of the events and of the weekly occurrences up to 2030. */
export function listStarts({ events, weeklyRules }) {
  const occurrences = weeklyRules.flatMap((rule) =>
    listOccurrences(rule, rule.startDate, '2030-12-31'),
  );
  return [...events, ...occurrences].map(({ start }) => start).sort();
}

export function listErrorCodes({ importErrors }) {
  return importErrors.map(({ code }) => code);
}
