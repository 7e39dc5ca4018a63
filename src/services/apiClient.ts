import {utf8} from '@scure/base';
import axios, {
  type AxiosInstance,
  type AxiosRequestConfig,
  isAxiosError,
} from 'axios';
import {ApiError} from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

/** An axios instance whose failures are ApiErrors. */
export type ApiClient = AxiosInstance;

interface Credentials {
  getToken(): string;
  onUnauthorized(error: ApiError): void;
}

export function buildAuthorization(token: string): string {
  return `Bearer ${token}`;
}

export function createApiClient(
  serverUrl: string,
  credentials?: Credentials,
): ApiClient {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
  });

  client.interceptors.request.use(config => {
    if (credentials) {
      config.headers.Authorization = buildAuthorization(credentials.getToken());
    }
    return config;
  });

  client.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error)) {
      throw error;
    }
    const apiError = new ApiError(error);
    // A token that was replaced while the request was under way does not end the session.
    if (
      apiError.status === 401 &&
      credentials &&
      error.config?.headers.Authorization ===
        buildAuthorization(credentials.getToken())
    ) {
      credentials.onUnauthorized(apiError);
    }
    throw apiError;
  });
  return client;
}

/** Requests a file. */
export async function fetchBytes(
  api: ApiClient,
  request: AxiosRequestConfig,
): Promise<Uint8Array> {
  const response = await api.request<Uint8Array>({
    ...request,
    responseType: 'arraybuffer',
    // An error's JSON body also arrives as bytes.
    transformResponse: (body: ArrayBuffer, headers) =>
      headers['content-type'] === 'application/json'
        ? JSON.parse(utf8.encode(new Uint8Array(body)))
        : new Uint8Array(body),
  });
  return response.data;
}
