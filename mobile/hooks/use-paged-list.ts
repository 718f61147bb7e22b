import type { Page } from '@billiard-club/core';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedListOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  enabled?: boolean;
  gcTime?: number;
}

const flatten = <Item>(data: InfiniteData<Page<Item>>): Item[] =>
  data.pages.flatMap((page) => page.items);

/** A long list, a page at a time. The old rows stay while a new search loads. */
export const usePagedList = <Item>({
  fetchPage,
  ...options
}: PagedListOptions<Item>): PagedQuery<Item> =>
  useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flatten<Item>,
    placeholderData: keepPreviousData,
  });
