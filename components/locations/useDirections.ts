// TODO: implement.
import type { SavedLocation } from '@/types/location.types';

/** Returns a function that opens a navigation app for a location. */
export function useDirections(): (location: SavedLocation) => Promise<void> {
  return async () => undefined;
}
