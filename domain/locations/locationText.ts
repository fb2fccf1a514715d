import type { SavedLocation } from '@/types/location.types';
import type { Place } from '@/types/placeServices.types';
import type { ChangeSet } from '@/types/planner.types';
import { formatCount } from '@/utils/text';

import { formatCoordinates, getCoordinates } from './coordinates';

const REFERENCING_COLLECTIONS = [
  { name: 'events', noun: 'event' },
  { name: 'weeklyRules', noun: 'weekly event' },
  { name: 'templates', noun: 'template' },
  { name: 'clients', noun: 'client' },
] as const;

/** Returns the address, unless it repeats the name; otherwise the coordinates, if any. */
export function formatLocationDetail(location: SavedLocation): string | null {
  if (location.address !== null && location.address !== location.name) return location.address;
  const coordinates = getCoordinates(location);
  return coordinates && formatCoordinates(coordinates);
}

/** Puts the town before its region, unless the region has the town's name. */
export function formatTownAddress({ name, address }: Place): string {
  return [...new Set([name, ...(address?.split(', ') ?? [])])].join(', ');
}

/** Describes the records that `deletion`, a result of `deleteReferencedRecord`, detaches. */
export function formatDeletionEffect(deletion: ChangeSet): string {
  const counts = REFERENCING_COLLECTIONS.flatMap(({ name, noun }) => {
    const recordCount = deletion[name]?.put?.length ?? 0;
    return recordCount > 0 ? [formatCount(recordCount, noun)] : [];
  });
  const lastCount = counts.pop();
  if (lastCount === undefined) return 'No events use this location.';
  const countList = counts.length > 0 ? `${counts.join(', ')} and ${lastCount}` : lastCount;
  return `It will be removed from ${countList}. Nothing else is deleted.`;
}
