import round from 'lodash/round';

import type { Coordinates, SavedLocation } from '@/types/location.types';
import type { MapCamera } from '@/types/placeServices.types';

/** Six decimals of a degree are about 11 cm. */
export const COORDINATE_DECIMALS = 6;
/** MapLibre's world is this many points wide at zoom 0. */
const TILE_SIZE = 512;

export function getCoordinates({ lat, lng }: SavedLocation): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Returns, for example, "52.52, 13.405". */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${round(lat, COORDINATE_DECIMALS)}, ${round(lng, COORDINATE_DECIMALS)}`;
}

/** Returns the equivalent longitude in -180..180. */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

/** Returns the Web Mercator ordinate as a fraction of the world's width. */
function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
}

/** Returns how many points to the right of and below the map's center `position` appears. */
export function getScreenOffset(
  position: Coordinates,
  { center, zoom }: MapCamera,
): { x: number; y: number } {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    x: (wrapLongitude(position.lng - center.lng) / 360) * worldSize,
    y: (projectLatitude(center.lat) - projectLatitude(position.lat)) * worldSize,
  };
}
