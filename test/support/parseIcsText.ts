import { addImportItems } from '@/domain/ics/importChanges';
import { createImportPreview } from '@/domain/ics/importPreview';
import { parseIcs } from '@/domain/ics/parseIcs';
import { applyChangeSet } from '@/domain/planner/changeSet';
import { listOccurrences } from '@/domain/weekly/occurrences';

import { createTestPlanner } from './createTestPlanner';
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

export function previewText(text, plannerData = createTestPlanner(), timeZone = 'Europe/Berlin') {
  return createImportPreview(parseText(text, timeZone), plannerData, TODAY);
}

export function importText(text, plannerData = createTestPlanner()) {
  const { items, locations } = previewText(text, plannerData);
  return applyChangeSet(plannerData, addImportItems(plannerData, items, locations));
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
