import { z } from 'zod';

import { MAX_MENU_PIN_COUNT, MAX_WEEK_DAY_COUNT } from '@/constants/limits';
import { MENU_SECTION_IDS } from '@/constants/menuSections';

import { colorSchema, currencySchema, instantSchema, weekStartSchema } from './field.schemas';

export const settingsSchema = z.object({
  weekDays: z.int().min(1).max(MAX_WEEK_DAY_COUNT),
  highlightToday: colorSchema,
  highlightSelect: colorSchema,
  highlightWeekend: colorSchema,
  pinnedMenu: z
    .array(z.enum(MENU_SECTION_IDS))
    .max(MAX_MENU_PIN_COUNT)
    .refine(
      (sectionIds) => new Set(sectionIds).size === sectionIds.length,
      'Pin each section once',
    ),
  weekStart: weekStartSchema,
  clock: z.enum(['12', '24']),
  theme: z.enum(['system', 'light', 'dark']),
  /** The default for new rates. */
  currency: currencySchema,
  /** The id of the app that Navigate opens on iOS; `null` until the user chooses one. */
  navigationApp: z.string().nullable(),
  lastBackupAt: instantSchema.nullable(),
  trackerReminders: z.boolean(),
  birthdayReminders: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type LocaleSettings = Pick<Settings, 'weekStart' | 'clock' | 'currency'>;
