import {keepPreviousData, queryOptions} from '@tanstack/react-query';
import type {Page, Schemas} from '../../../src/services/types';
import {api} from './client';

export const BOARD_PAGE_SIZE = 50;

export interface BoardFilters {
  query?: string;
  status?: Schemas['BoardFilter'];
  holderId?: string;
}

export const boardCountsQuery = queryOptions({
  queryKey: ['board', 'counts'],
  queryFn: async () =>
    (await api.get<Schemas['BoardCounts']>('/board/counts')).data,
});

export function buildBoardQuery(filters: BoardFilters, cursor?: string) {
  const params = {...filters, cursor, limit: BOARD_PAGE_SIZE};
  return queryOptions({
    queryKey: ['board', 'rows', params],
    queryFn: async ({signal}) =>
      (await api.get<Page<Schemas['BoardRow']>>('/board', {params, signal}))
        .data,
    placeholderData: keepPreviousData,
  });
}

export function buildThumbnailQuery(photoUrl: string) {
  return queryOptions({
    queryKey: ['thumbnail', photoUrl],
    queryFn: async () =>
      (
        await api.get<Blob>(photoUrl, {
          params: {size: 'thumbnail'},
          responseType: 'blob',
        })
      ).data,
    // A photo's URL changes with its content.
    staleTime: 'static',
  });
}
