import { createPageSchema, type Page } from '@harupum/domain/lists';
import type { z } from 'zod';

import type { ApiClient } from '@/services/apiClient';

/** Follows `nextCursor` to the end of the list at `url`. */
export async function fetchAllPages<Item>(
  apiClient: ApiClient,
  itemSchema: z.ZodType<Item, Item>,
  url: string,
  params: object = {},
): Promise<Item[]> {
  const pageSchema = createPageSchema(itemSchema);
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await apiClient.request(pageSchema, {
      method: 'GET',
      url,
      params: { ...params, cursor },
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}
