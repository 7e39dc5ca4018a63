import {AxiosError} from 'axios';
import type {Schemas} from './types';

const TIMEOUT_CODES = [AxiosError.ETIMEDOUT, AxiosError.ECONNABORTED];

/** A failed request. `status` is null if no response arrived. */
export class ApiError extends Error {
  readonly status: number | null;
  /** The server's error code, or else `offline`, `timeout` or `server_error`. */
  readonly code: string;
  readonly field: string | undefined;
  readonly body: unknown;

  // The AxiosError is not kept: its config holds the access token.
  constructor({
    response,
    code,
    message,
  }: AxiosError<Partial<Schemas['ErrorResponse']> | null>) {
    super(response?.data?.message ?? message);
    this.name = 'ApiError';
    this.status = response?.status ?? null;
    this.body = response?.data;
    this.field = response?.data?.field ?? undefined;
    if (response) {
      this.code = response.data?.code ?? 'server_error';
    } else {
      this.code = TIMEOUT_CODES.includes(code ?? '') ? 'timeout' : 'offline';
    }
  }
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}
