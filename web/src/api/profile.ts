import {queryOptions, useSuspenseQuery} from '@tanstack/react-query';
import type {Schemas} from '../../../src/services/types';
import {api} from './client';

export const profileQuery = queryOptions({
  queryKey: ['profile'],
  queryFn: async () => (await api.get<Schemas['Profile']>('/me')).data,
  staleTime: 60_000,
});

/** The signed-in member and their workspace. The shell loads it before it renders a page. */
export function useProfile(): Schemas['Profile'] {
  return useSuspenseQuery(profileQuery).data;
}

export async function updateWorkspace(
  changes: Schemas['WorkspaceUpdate'],
): Promise<void> {
  await api.put('/workspace', changes);
}
