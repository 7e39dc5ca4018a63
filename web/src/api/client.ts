import axios, {isAxiosError} from 'axios';
import type {Page} from '../../../src/services/types';
import {endSession, getToken} from './session';

const MAX_PAGE_SIZE = 500;

/** Calls the API as the signed-in member. */
export const api = axios.create({timeout: 15_000});
/** Calls the routes that need no token. */
export const anonymousApi = axios.create({timeout: 15_000});

api.interceptors.request.use(config => {
  config.headers.Authorization = `Bearer ${getToken()}`;
  return config;
});

api.interceptors.response.use(undefined, (error: unknown) => {
  if (isAxiosError(error) && error.response?.status === 401) {
    endSession();
  }
  throw error;
});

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
