import { z } from 'zod';

import { MAX_PASTE_LENGTH, MAX_TEXT_LENGTH } from '@/constants/limits';
import {
  MISSING_DESTINATION_MESSAGE,
  type SavedLocation,
  savedLocationSchema,
} from '@/types/location.types';
import { formatCount, truncateText } from '@/utils/text';

import { formatCoordinates, getCoordinates } from './coordinates';
import { parseCoordinates } from './parseCoordinates';
import { findPlaceName } from './placeName';

/** Returns the message for text that is neither blank nor a position; otherwise `null`. */
export function getCoordinatesError(text: string): string | null {
  if (text.length > MAX_PASTE_LENGTH)
    return `That's too long. Paste at most ${formatCount(MAX_PASTE_LENGTH, 'character')}`;
  return text.trim() === '' || parseCoordinates(text) ? null : "Couldn't read coordinates";
}

/** The editor's values: a `SavedLocation` whose position is still text. */
export const locationFormSchema = z
  .object({
    name: savedLocationSchema.shape.name,
    address: savedLocationSchema.shape.address,
    coordinatesText: z.string().superRefine((text, context) => {
      const message = getCoordinatesError(text);
      if (message) context.addIssue(message);
    }),
  })
  .refine(({ address, coordinatesText }) => address !== null || coordinatesText.trim() !== '', {
    path: ['address'],
    error: MISSING_DESTINATION_MESSAGE,
  });

export type LocationFormValues = z.infer<typeof locationFormSchema>;

/** Returns a location that is not valid until it has an address or coordinates. */
export function createLocationDraft(id: string, name: string, now: Date): SavedLocation {
  return {
    id,
    name,
    lat: null,
    lng: null,
    address: null,
    placeId: null,
    createdAt: now.toISOString(),
  };
}

/** Reads `text` as a position, or else as an address or a room. */
export function createLocationFromText(id: string, text: string, now: Date): SavedLocation {
  const coordinates = parseCoordinates(text);
  const name = coordinates ? (findPlaceName(text) ?? formatCoordinates(coordinates)) : text;
  return {
    ...createLocationDraft(id, truncateText(name, MAX_TEXT_LENGTH.name), now),
    ...(coordinates ?? { address: truncateText(text, MAX_TEXT_LENGTH.note) }),
  };
}

export function toLocationFormValues(location: SavedLocation): LocationFormValues {
  const coordinates = getCoordinates(location);
  return {
    name: location.name,
    address: location.address,
    coordinatesText: coordinates ? formatCoordinates(coordinates) : '',
  };
}

/** Unchanged coordinates keep their full precision and their `placeId`. */
export function applyLocationFormValues(
  location: SavedLocation,
  { name, address, coordinatesText }: LocationFormValues,
): SavedLocation {
  if (coordinatesText === toLocationFormValues(location).coordinatesText)
    return { ...location, name, address };
  const coordinates = parseCoordinates(coordinatesText) ?? { lat: null, lng: null };
  return { ...location, ...coordinates, name, address, placeId: null };
}
