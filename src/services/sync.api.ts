import type {ApiClient} from './apiClient';
import type {Schemas} from './types';

const HEALTH_TIMEOUT_MS = 5000;

export async function fetchSyncPage(
  api: ApiClient,
  cursor: string | null,
  limit: number,
): Promise<Schemas['SyncPage']> {
  return (
    await api.get<Schemas['SyncPage']>('/sync', {params: {cursor, limit}})
  ).data;
}

export function checkHealth(api: ApiClient): Promise<boolean> {
  return api.get('/health', {timeout: HEALTH_TIMEOUT_MS}).then(
    () => true,
    () => false,
  );
}
