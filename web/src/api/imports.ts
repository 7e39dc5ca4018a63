import {keepPreviousData, queryOptions} from '@tanstack/react-query';
import type {Schemas} from '../../../src/services/types';
import {delay} from '../utils/delay';
import {api, FILE_TIMEOUT_MS} from './client';
import {JobError} from './errors';

const POLL_INTERVAL_MS = 250;

export interface Upload {
  file: File;
  encoding?: Schemas['TextEncoding'];
  sheetName?: string;
}

/** Stores the file, and returns its preview without any option. */
export async function uploadFile(
  upload: Upload,
  signal: AbortSignal,
): Promise<Schemas['ImportPreview']> {
  const {data} = await api.postForm<Schemas['ImportPublic']>(
    '/imports',
    upload,
    {
      signal,
      timeout: FILE_TIMEOUT_MS,
    },
  );
  return fetchPreview(data.id, {}, signal);
}

/** Asks the server's worker for a preview, and polls until it has answered. */
async function fetchPreview(
  importId: string,
  options: Schemas['ImportOptions'],
  signal: AbortSignal,
): Promise<Schemas['ImportPreview']> {
  const path = `/imports/${importId}/previews`;
  let request: Schemas['PreviewRequestPublic'] = (
    await api.post(path, options, {signal})
  ).data;
  while (!request.preview) {
    if (request.error) {
      throw new JobError(request.error);
    }
    await delay(POLL_INTERVAL_MS);
    request = (await api.get(`${path}/${request.id}`, {signal})).data;
  }
  return request.preview;
}

export function buildPreviewQuery(
  firstPreview: Schemas['ImportPreview'],
  options: Schemas['ImportOptions'],
) {
  return queryOptions<Schemas['ImportPreview']>({
    queryKey: ['importPreview', firstPreview.id, options],
    queryFn: ({signal}) => fetchPreview(firstPreview.id, options, signal),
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
