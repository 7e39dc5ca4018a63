import type {AxiosProgressEvent, AxiosRequestConfig} from 'axios';
import {generateId} from '../utils/ids';
import {type ApiClient, fetchBytes} from './apiClient';
import type {Page, Schemas} from './types';

// 25 MB at about 350 kbit/s. The user can cancel sooner.
const TRANSFER_TIMEOUT_MS = 10 * 60 * 1000;

export interface Transfer {
  signal: AbortSignal;
  /** `progress` runs from 0 to 1. */
  onProgress(progress: number): void;
}

function buildWriteConfig(): AxiosRequestConfig {
  return {headers: {'Idempotency-Key': generateId()}};
}

function buildTransferConfig({signal}: Transfer): AxiosRequestConfig {
  return {signal, timeout: TRANSFER_TIMEOUT_MS};
}

function forwardProgress({onProgress}: Transfer) {
  return (event: AxiosProgressEvent) => onProgress(event.progress ?? 0);
}

export async function fetchLockboxKey(
  api: ApiClient,
): Promise<Schemas['LockboxKeyPublic'] | undefined> {
  const {data} =
    await api.get<Page<Schemas['LockboxKeyPublic']>>('/lockbox/keys');
  return data.results[0];
}

export async function createLockboxKey(
  api: ApiClient,
  body: Schemas['LockboxKeyCreate'],
): Promise<void> {
  await api.post('/lockbox/keys', body, buildWriteConfig());
}

export async function rewrapLockboxKey(
  api: ApiClient,
  keyId: string,
  body: Schemas['LockboxKeyUpdate'],
): Promise<void> {
  await api.put(`/lockbox/keys/${keyId}`, body, buildWriteConfig());
}

export async function deleteLockboxKey(
  api: ApiClient,
  keyId: string,
): Promise<void> {
  await api.delete(`/lockbox/keys/${keyId}`, buildWriteConfig());
}

export async function createLockboxDoc(
  api: ApiClient,
  form: FormData,
  transfer: Transfer,
): Promise<void> {
  await api.post('/lockbox/docs', form, {
    ...buildTransferConfig(transfer),
    // Android's HTTP client refuses a multipart body under axios's default content type.
    headers: {
      ...buildWriteConfig().headers,
      'Content-Type': 'multipart/form-data',
    },
    onUploadProgress: forwardProgress(transfer),
  });
}

export function fetchCiphertext(
  api: ApiClient,
  docId: string,
  transfer: Transfer,
): Promise<Uint8Array> {
  return fetchBytes(api, {
    url: `/lockbox/docs/${docId}/ciphertext`,
    ...buildTransferConfig(transfer),
    onDownloadProgress: forwardProgress(transfer),
  });
}

export async function updateLockboxDoc(
  api: ApiClient,
  docId: string,
  body: Schemas['LockboxDocUpdate'],
): Promise<void> {
  await api.put(`/lockbox/docs/${docId}`, body, buildWriteConfig());
}

export async function deleteLockboxDoc(
  api: ApiClient,
  docId: string,
): Promise<void> {
  await api.delete(`/lockbox/docs/${docId}`, buildWriteConfig());
}

export async function createShareLink(
  api: ApiClient,
  docId: string,
): Promise<Schemas['ShareLinkCreated']> {
  const {data} = await api.post<Schemas['ShareLinkCreated']>(
    `/lockbox/docs/${docId}/links`,
    {},
    buildWriteConfig(),
  );
  return data;
}

export async function revokeShareLink(
  api: ApiClient,
  linkId: string,
): Promise<void> {
  await api.post(`/lockbox/links/${linkId}/revoke`, {}, buildWriteConfig());
}
