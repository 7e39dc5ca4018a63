import type {ApiClient} from './apiClient';

export async function fetchQuotePdf(
  api: ApiClient,
  quoteId: string,
  language: string,
): Promise<Uint8Array> {
  const response = await api.get<ArrayBuffer>(`/quotes/${quoteId}/pdf`, {
    params: {language},
    responseType: 'arraybuffer',
  });
  return new Uint8Array(response.data);
}
