import type {AxiosRequestConfig} from 'axios';
import {api, FILE_TIMEOUT_MS} from './client';

export async function downloadFile(
  fileName: string,
  request: AxiosRequestConfig,
): Promise<void> {
  const response = await api.request<Blob>({
    ...request,
    responseType: 'blob',
    timeout: FILE_TIMEOUT_MS,
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(response.data);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
