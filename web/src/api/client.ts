import {createApiClient} from '../../../src/services/apiClient';
import type {Page} from '../../../src/services/types';
import {endSession, getToken} from './session';

export const MAX_PAGE_SIZE = 500;
// A large file takes longer than the client's default allows.
export const FILE_TIMEOUT_MS = 300_000;

/** Calls the API as the signed-in member. */
export const api = createApiClient(window.location.origin, {
  getToken,
  onUnauthorized: endSession,
});
/** Calls the routes that need no token. */
export const anonymousApi = createApiClient(window.location.origin);

export async function fetchAllPages<Result>(path: string): Promise<Result[]> {
  const results: Result[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Result> = (
      await api.get(path, {params: {cursor, limit: MAX_PAGE_SIZE}})
    ).data;
    results.push(...page.results);
    cursor = page.nextCursor;
  } while (cursor);
  return results;
}
