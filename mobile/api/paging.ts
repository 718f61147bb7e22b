import { LIMITS, type Page } from '@billiard-club/core';

import { api } from '@/api/client';

/** Every page of a short list, such as a branch's tables or rates. */
export const fetchAllPages = async <Item>(url: string, params?: object): Promise<Item[]> => {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page: Page<Item> = await api.get(url, { ...params, limit: LIMITS.pageRows, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
};
