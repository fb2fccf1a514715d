import { z } from 'zod';

import { idSchema, instantSchema, nameSchema, noteSchema } from './field.schemas';

export const MISSING_DESTINATION_MESSAGE = 'Enter an address or add coordinates';

/** WGS 84 decimal degrees. */
export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const savedLocationSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    lat: coordinatesSchema.shape.lat.nullable(),
    lng: coordinatesSchema.shape.lng.nullable(),
    address: noteSchema,
    placeId: z.string().nullable(),
    /** Null for a location from an iCalendar file. */
    createdAt: instantSchema.nullable(),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), {
    path: ['lat'],
    error: 'Enter both latitude and longitude',
  })
  .refine(({ lat, address }) => lat !== null || address !== null, {
    path: ['address'],
    error: MISSING_DESTINATION_MESSAGE,
  });

export type Coordinates = z.infer<typeof coordinatesSchema>;
export type SavedLocation = z.infer<typeof savedLocationSchema>;
