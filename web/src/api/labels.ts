import {infiniteQueryOptions, keepPreviousData} from '@tanstack/react-query';
import type {Page, Schemas} from '../../../src/services/types';
import {api, MAX_PAGE_SIZE} from './client';

const ITEM_PAGE_SIZE = 50;

async function fetchItemPage(
  params: {query: string; cursor: string | null; limit: number},
  signal?: AbortSignal,
): Promise<Page<Schemas['ItemPublic']>> {
  return (await api.get('/items', {params, signal})).data;
}

export function buildItemsQuery(query: string) {
  return infiniteQueryOptions({
    queryKey: ['labelItems', query],
    queryFn: ({pageParam, signal}) =>
      fetchItemPage({query, cursor: pageParam, limit: ITEM_PAGE_SIZE}, signal),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
  });
}

/** Returns the ids of the first `maxCount` matches that are not in `excludedIds`. */
export async function fetchMatchingIds(
  query: string,
  excludedIds: ReadonlySet<string>,
  maxCount: number,
): Promise<string[]> {
  const ids: string[] = [];
  let cursor: string | null = null;
  do {
    const page = await fetchItemPage({query, cursor, limit: MAX_PAGE_SIZE});
    ids.push(
      ...page.results.map(({id}) => id).filter(id => !excludedIds.has(id)),
    );
    cursor = page.nextCursor;
  } while (cursor && ids.length < maxCount);
  return ids.slice(0, maxCount);
}
