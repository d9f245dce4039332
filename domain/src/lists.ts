import { z } from 'zod';

import { createTextSchema, dateSchema, idSchema } from './fields.ts';

const MAX_CURSOR_LENGTH = 200;

export const cursorSchema = createTextSchema(MAX_CURSOR_LENGTH);

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item, Item>,
): z.ZodType<Page<Item>, Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Without `projectId`, a list covers all the caller's projects. */
export const listQuerySchema = z.object({
  projectId: idSchema.optional(),
  cursor: cursorSchema.optional(),
});

/** `from` and `to` are inclusive work dates. */
export const dateRangeQuerySchema = listQuerySchema.extend({
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});
export type DateRangeQuery = z.infer<typeof dateRangeQuerySchema>;
