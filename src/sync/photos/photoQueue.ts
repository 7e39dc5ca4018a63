import type {PersistedStore} from '../../core/store';
import type {FileStore} from '../../device/files';
import {generateId} from '../../utils/ids';
import {
  type PhotoUpload,
  photoUploadActions,
  selectPhotoUpload,
} from './photoUploads.slice';

/**
 * Queues a durable file, in place of the record's earlier upload.
 * Rejects with StorageError if the queue cannot be stored; the upload is then still attempted.
 */
export async function enqueuePhoto(
  {store, flush}: PersistedStore,
  files: FileStore,
  content: Pick<PhotoUpload, 'collection' | 'recordId' | 'file' | 'subject'>,
): Promise<void> {
  const previousUpload = selectPhotoUpload(store.getState(), content.recordId);
  store.dispatch(
    photoUploadActions.setUpload({
      ...content,
      id: generateId(),
      createdAt: new Date().toISOString(),
      attempts: 0,
      errorCode: null,
    }),
  );
  await flush();
  if (previousUpload?.file) {
    await files.removeFile(previousUpload.file);
  }
}

/** Removes `upload` from the queue, and deletes its file once that removal is stored. */
export async function dequeuePhoto(
  {store, flush}: PersistedStore,
  files: FileStore,
  upload: PhotoUpload,
): Promise<void> {
  store.dispatch(photoUploadActions.removeUpload(upload.id));
  await flush();
  if (upload.file) {
    await files.removeFile(upload.file);
  }
}
