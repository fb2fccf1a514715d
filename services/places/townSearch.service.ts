import { createTownIndex, searchTowns } from '@/domain/locations/townSearch';
import type { PlaceSearch } from '@/types/placeServices.types';

import { cacheSuccess } from './cacheSuccess';

/** `readTownList` resolves to the JSON of a `TownList`, and runs on the first search. */
export function createTownSearch(readTownList: () => Promise<string>): PlaceSearch {
  const loadTownIndex = cacheSuccess(async () => createTownIndex(JSON.parse(await readTownList())));
  return { coverage: 'towns', search: async (query) => searchTowns(await loadTownIndex(), query) };
}
