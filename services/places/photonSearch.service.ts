import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { z } from 'zod';

import { coordinatesSchema } from '@/types/location.types';
import type { Place, PlaceSearch } from '@/types/placeServices.types';

const SEARCH_TIMEOUT_MS = 8000;

const featureSchema = z.object({
  geometry: z.object({
    coordinates: z.tuple([coordinatesSchema.shape.lng, coordinatesSchema.shape.lat]),
  }),
  properties: z
    .object({
      name: z.string(),
      housenumber: z.string(),
      street: z.string(),
      postcode: z.string(),
      city: z.string(),
      state: z.string(),
      country: z.string(),
    })
    .partial(),
});

const responseSchema = z.object({ features: z.array(featureSchema) });

function convertFeature({ geometry, properties }: z.infer<typeof featureSchema>): Place | null {
  const { housenumber, street, postcode, city, state, country } = properties;
  const [lng, lat] = geometry.coordinates;
  const streetLine = compact([street, housenumber]).join(' ');
  const cityLine = compact([postcode, city]).join(' ');
  const addressParts = uniq(compact([streetLine, cityLine, state !== city && state, country]));
  const name = properties.name ?? addressParts[0];
  return name ? { name, lat, lng, address: addressParts.join(', ') || null } : null;
}

/** Searches the Photon server at `serverUrl`. The request carries the query and nothing else. */
export function createPhotonSearch(
  serverUrl: string,
  timeoutMs: number = SEARCH_TIMEOUT_MS,
): PlaceSearch {
  const endpointUrl = `${serverUrl.replace(/\/$/, '')}/api`;

  async function search(query: string): Promise<Place[]> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(`${endpointUrl}?q=${encodeURIComponent(query)}`, {
        credentials: 'omit',
        signal: controller.signal,
      });
      if (!response.ok) throw new Error(`${endpointUrl} responded with status ${response.status}`);
      return compact(responseSchema.parse(await response.json()).features.map(convertFeature));
    } finally {
      clearTimeout(timer);
    }
  }

  return { coverage: 'addresses', search };
}

/** Returns `null` unless the build sets a geocoder. */
export function createConfiguredGeocoder(): PlaceSearch | null {
  const serverUrl = process.env.EXPO_PUBLIC_GEOCODER_URL;
  return serverUrl ? createPhotonSearch(serverUrl) : null;
}
