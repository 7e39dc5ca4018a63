import {type ApiClient, fetchBytes} from './apiClient';

export function fetchQuotePdf(
  api: ApiClient,
  quoteId: string,
  language: string,
): Promise<Uint8Array> {
  return fetchBytes(api, {url: `/quotes/${quoteId}/pdf`, params: {language}});
}
