import {type ApiClient, fetchBytes} from './apiClient';
import type {Schemas} from './types';

// A thousand labels take the server longer than an ordinary request.
const DOCUMENT_TIMEOUT_MS = 60_000;

export type ManifestSubject = {shootId: string} | {checkoutId: string};
export type DocumentFormat = 'pdf' | 'csv';

export function fetchLabelsPdf(
  api: ApiClient,
  data: Schemas['LabelsRequest'],
): Promise<Uint8Array> {
  return fetchBytes(api, {
    method: 'POST',
    url: '/labels',
    data,
    timeout: DOCUMENT_TIMEOUT_MS,
  });
}

function getManifestPath(subject: ManifestSubject): string {
  return 'shootId' in subject
    ? `/shoots/${subject.shootId}/manifest`
    : `/checkouts/${subject.checkoutId}/manifest`;
}

export async function fetchManifest(
  api: ApiClient,
  subject: ManifestSubject,
): Promise<Schemas['Manifest']> {
  return (await api.get(getManifestPath(subject))).data;
}

export function fetchManifestFile(
  api: ApiClient,
  subject: ManifestSubject,
  format: DocumentFormat,
): Promise<Uint8Array> {
  return fetchBytes(api, {
    url: `${getManifestPath(subject)}/${format}`,
    timeout: DOCUMENT_TIMEOUT_MS,
  });
}
