import { z } from 'zod';

import { idSchema, nameSchema, noteSchema } from './field.schemas';

export const savedLocationSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    lat: z.number().min(-90).max(90).nullable(),
    lng: z.number().min(-180).max(180).nullable(),
    address: noteSchema,
    placeId: z.string().nullable(),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), {
    path: ['lat'],
    error: 'Enter both latitude and longitude',
  })
  .refine(({ lat, address }) => lat !== null || address !== null, {
    path: ['address'],
    error: 'Enter an address or add coordinates',
  });

export type SavedLocation = z.infer<typeof savedLocationSchema>;
