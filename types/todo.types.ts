import { z } from 'zod';

import { MAX_TEXT_LENGTH } from '@/constants/limits';

import { createRequiredTextSchema, idSchema } from './field.schemas';

export const todoSchema = z.object({
  id: idSchema,
  text: createRequiredTextSchema(MAX_TEXT_LENGTH.todo, 'Enter a to-do'),
  done: z.boolean(),
  order: z.int(),
});

export type Todo = z.infer<typeof todoSchema>;
