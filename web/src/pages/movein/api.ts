import {
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
} from '@tanstack/react-query';
import type {AxiosRequestConfig} from 'axios';
import type {Page, Schemas} from '../../../../src/services/types';
import {api} from '../../api/client';

const POLL_INTERVAL_MS = 400;
const ITEM_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 500;
// A large file takes longer than the client's default allows.
const FILE_TIMEOUT_MS = 300_000;

export interface Upload {
  file: File;
  encoding?: Schemas['TextEncoding'];
  sheetName?: string;
}

export async function uploadFile(
  upload: Upload,
): Promise<Schemas['ImportPreview']> {
  const config = {timeout: FILE_TIMEOUT_MS};
  return (await api.postForm('/imports', upload, config)).data;
}

export function buildPreviewQuery(
  firstPreview: Schemas['ImportPreview'],
  options: Schemas['ImportOptions'],
) {
  const path = `/imports/${firstPreview.id}/preview`;
  return queryOptions<Schemas['ImportPreview']>({
    queryKey: [path, options],
    queryFn: async ({signal}) =>
      (await api.post(path, options, {signal, timeout: FILE_TIMEOUT_MS})).data,
    initialData: Object.keys(options).length === 0 ? firstPreview : undefined,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

export async function startImport(
  importId: string,
  options: Schemas['ImportOptions'],
): Promise<void> {
  await api.post(`/imports/${importId}/commit`, options);
}

export function buildImportQuery(importId: string) {
  return queryOptions<Schemas['ImportPublic']>({
    queryKey: ['import', importId],
    queryFn: async () => (await api.get(`/imports/${importId}`)).data,
    refetchInterval: ({state}) =>
      state.data?.state === 'running' && POLL_INTERVAL_MS,
    gcTime: 0,
  });
}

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

export async function downloadFile(
  fileName: string,
  request: AxiosRequestConfig,
): Promise<void> {
  const response = await api.request<Blob>({
    ...request,
    responseType: 'blob',
    timeout: FILE_TIMEOUT_MS,
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(response.data);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
