import type {PersistedStore} from '../../core/store';
import type {FileStore} from '../../device/files';
import type {Item} from '../../domain/records';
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

/** Makes `upload` the photo of `item`, in place of the record that it was queued for. */
export function redirectPhoto(
  persistedStore: PersistedStore,
  files: FileStore,
  upload: PhotoUpload,
  item: Item,
): Promise<void> {
  // Both changes reach the storage in the write that enqueuePhoto waits for.
  persistedStore.store.dispatch(photoUploadActions.removeUpload(upload.id));
  return enqueuePhoto(persistedStore, files, {
    collection: 'items',
    recordId: item.id,
    file: upload.file,
    subject: item.name,
  });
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
