import type {ApiClient} from './apiClient';
import type {Page, Schemas} from './types';

export type ItemEvent = Schemas['ItemEventPublic'];

/** Returns one page of an item's history, newest first. */
export async function fetchItemHistory(
  api: ApiClient,
  itemId: string,
  cursor: string | null,
): Promise<Page<ItemEvent>> {
  const response = await api.get<Page<ItemEvent>>(`/items/${itemId}/history`, {
    params: {cursor},
  });
  return response.data;
}
