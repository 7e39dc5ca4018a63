import type {FileStore} from '../../device/files';
import {type ApiClient, REQUEST_TIMEOUT_MS} from '../../services/apiClient';
import type {PhotoUpload} from './photoUploads.slice';

// A photo can take minutes on a weak signal, so only a pause in its progress counts.
export const INACTIVITY_TIMEOUT_MS = 2 * REQUEST_TIMEOUT_MS;

/** Rejects with ApiError, or with another error if the file cannot be read. */
export async function sendPhoto(
  api: ApiClient,
  files: FileStore,
  upload: PhotoUpload,
): Promise<void> {
  const url = `/${upload.collection}/${upload.recordId}/photo`;
  const headers = {
    'Idempotency-Key': upload.id,
    'Occurred-At': upload.createdAt,
  };
  if (!upload.file) {
    await api.delete(url, {headers});
    return;
  }

  const form = new FormData();
  await files.appendUploadPart(form, 'file', upload.file);
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const restartTimer = () => {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), INACTIVITY_TIMEOUT_MS);
  };
  restartTimer();
  try {
    await api.putForm(url, form, {
      headers,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: restartTimer,
    });
  } finally {
    clearTimeout(timer);
  }
}
