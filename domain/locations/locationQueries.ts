import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import type { Coordinates, SavedLocation } from '@/types/location.types';
import type { MapCamera } from '@/types/placeServices.types';
import type { RecordMap } from '@/types/planner.types';
import { memoizeByIdentity } from '@/utils/memoize';
import { createSearchMatcher, normalizeSearchText, sortByName } from '@/utils/text';

import { getScreenOffset } from './coordinates';

/** Each marker is a native view that moves with the map. */
const MAX_MARKER_COUNT = 40;
/** A typical label, in points. */
const MARKER_SIZE = { width: 96, height: 22 };

type PinnedLocation = SavedLocation & Coordinates;

const sortLocations = memoizeByIdentity((locations: RecordMap<SavedLocation>) =>
  sortByName(locations.values()),
);

const getSearchText = memoizeByIdentity(({ name, address }: SavedLocation) =>
  normalizeSearchText(`${name} ${address ?? ''}`),
);

/** Returns the locations whose name and address contain every word of `query`, sorted by name. */
export function searchLocations(
  locations: RecordMap<SavedLocation>,
  query: string,
): readonly SavedLocation[] {
  const sortedLocations = sortLocations(locations);
  if (query.trim() === '') return sortedLocations;
  const isMatch = createSearchMatcher(query);
  return sortedLocations.filter((location) => isMatch(getSearchText(location)));
}

function listPinnedLocations(locations: RecordMap<SavedLocation>): PinnedLocation[] {
  return [...locations.values()].filter(
    (location): location is PinnedLocation => location.lat !== null,
  );
}

export function findNewestPinnedLocation(
  locations: RecordMap<SavedLocation>,
): PinnedLocation | undefined {
  return maxBy(listPinnedLocations(locations), (location) => location.createdAt ?? '');
}

/** Returns the locations nearest to the camera's center, leaving out those whose labels would collide. */
export function listMarkerLocations(
  locations: RecordMap<SavedLocation>,
  camera: MapCamera,
): PinnedLocation[] {
  const candidates = sortBy(
    listPinnedLocations(locations).map((location) => ({
      location,
      ...getScreenOffset(location, camera),
    })),
    ({ x, y }) => Math.hypot(x, y),
  );
  const markers: typeof candidates = [];
  for (const candidate of candidates) {
    if (markers.length === MAX_MARKER_COUNT) break;
    const hasCollision = markers.some(
      ({ x, y }) =>
        Math.abs(x - candidate.x) < MARKER_SIZE.width &&
        Math.abs(y - candidate.y) < MARKER_SIZE.height,
    );
    if (!hasCollision) markers.push(candidate);
  }
  return markers.map(({ location }) => location);
}
