import type { Coordinates, SavedLocation } from '@/types/location.types';

import { COORDINATE_DECIMALS, getCoordinates } from './coordinates';

/** Both functions receive a value that is ready for a URL. */
interface DirectionsFormat {
  createPointUrl(point: string): string;
  /** `null` for an app whose links require coordinates. */
  createAddressUrl: ((address: string) => string) | null;
}

export interface NavigationApp extends DirectionsFormat {
  id: string;
  name: string;
  /** Must be in `LSApplicationQueriesSchemes`. `null` for an app that opens by universal link. */
  scheme: string | null;
}

/** Opens Android's own app chooser. */
export const GEO_URI_FORMAT: DirectionsFormat = {
  createPointUrl: (point) => `geo:${point}?q=${point}`,
  createAddressUrl: (address) => `geo:0,0?q=${address}`,
};

export const IOS_NAVIGATION_APPS: readonly NavigationApp[] = [
  {
    id: 'appleMaps',
    name: 'Apple Maps',
    scheme: null,
    createPointUrl: (point) => `https://maps.apple.com/?daddr=${point}`,
    createAddressUrl: (address) => `https://maps.apple.com/?daddr=${address}`,
  },
  {
    id: 'googleMaps',
    name: 'Google Maps',
    scheme: 'comgooglemaps',
    createPointUrl: (point) => `comgooglemaps://?daddr=${point}`,
    createAddressUrl: (address) => `comgooglemaps://?daddr=${address}`,
  },
  {
    id: 'waze',
    name: 'Waze',
    scheme: 'waze',
    createPointUrl: (point) => `waze://?ll=${point}&navigate=yes`,
    createAddressUrl: (address) => `waze://?q=${address}&navigate=yes`,
  },
  {
    id: 'citymapper',
    name: 'Citymapper',
    scheme: 'citymapper',
    createPointUrl: (point) => `citymapper://directions?endcoord=${point}`,
    createAddressUrl: null,
  },
  {
    id: 'organicMaps',
    name: 'Organic Maps',
    scheme: 'om',
    createPointUrl: (point) => `om://map?v=1&ll=${point}`,
    createAddressUrl: (address) => `om://search?query=${address}`,
  },
];

/** With the `u` flag this matches only unpaired surrogates, on which `encodeURIComponent` throws. */
const LONE_SURROGATES = /[\ud800-\udfff]/gu;

function encodePoint({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(COORDINATE_DECIMALS)},${lng.toFixed(COORDINATE_DECIMALS)}`;
}

/** Also escapes what `encodeURIComponent` keeps: in a `geo:` query, parentheses mark a label. */
function encodeAddress(address: string): string {
  return encodeURIComponent(address.replace(LONE_SURROGATES, '')).replace(
    /[!'()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/**
 * Returns the URL for the coordinates, or else the address; `null` when `format` supports neither.
 * The URL omits the location's name, which is often a client's.
 */
export function createDirectionsUrl(
  format: DirectionsFormat,
  location: SavedLocation,
): string | null {
  const coordinates = getCoordinates(location);
  if (coordinates) return format.createPointUrl(encodePoint(coordinates));
  if (location.address === null || format.createAddressUrl === null) return null;
  return format.createAddressUrl(encodeAddress(location.address));
}
