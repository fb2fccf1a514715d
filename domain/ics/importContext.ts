import type { LocalDate } from '@/types/date.types';
import type { SavedLocation } from '@/types/location.types';
import { addMonths } from '@/utils/localDate';

import { type IcsComponent, readValue } from './icsComponents';
import { PRODUCT_ID } from './icsFormat';
import { EXPANSION_YEAR_COUNT } from './icsLimits';
import type { ImportErrorCode } from './importErrors';
import type { IterationCounter } from './recurrence';
import { createIanaZone, type TimeZone } from './timeZones';
import { createZoneResolver, type ZoneResolver } from './zoneResolver';

export interface ImportOptions {
  /** The IANA zone whose wall-clock time the records have. */
  timeZone: string;
  today: LocalDate;
  createId: () => string;
}

/** The state that the events of one file share. */
export interface ImportContext extends Pick<ImportOptions, 'today' | 'createId'> {
  deviceZone: TimeZone;
  resolveZone: ZoneResolver;
  /** The last date to which a series is expanded. */
  expansionEndDate: LocalDate;
  isOwnExport: boolean;
  counter: IterationCounter;
  locationsByKey: Map<string, SavedLocation>;
}

/** The context while one VEVENT is read. A reader adds to `warnings` what it adjusts. */
export interface EventContext extends Pick<
  ImportContext,
  'deviceZone' | 'resolveZone' | 'isOwnExport'
> {
  warnings: Set<ImportErrorCode>;
}

export function createImportContext(
  components: IcsComponent[],
  { timeZone, today, createId }: ImportOptions,
): ImportContext {
  const counter = { iterationCount: 0 };
  const deviceZone = createIanaZone(timeZone);
  const resolveFileZone = createZoneResolver(
    components.filter(({ name }) => name === 'vtimezone'),
    counter,
  );
  return {
    today,
    createId,
    deviceZone,
    resolveZone: (name) => (name === timeZone ? deviceZone : resolveFileZone(name)),
    expansionEndDate: addMonths(today, EXPANSION_YEAR_COUNT * 12),
    isOwnExport: components.some((component) => readValue(component, 'prodid') === PRODUCT_ID),
    counter,
    locationsByKey: new Map(),
  };
}
