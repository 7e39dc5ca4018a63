import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LocalFile} from '../../device/files';
import {MAX_ATTEMPT_COUNT} from '../queue/PendingOp';

export interface PhotoTarget {
  collection: 'items' | 'tickets';
  recordId: string;
}

/** A record has at most one. Changing this shape needs a migration in core/store. */
export interface PhotoUpload extends PhotoTarget {
  /** Also the clientOpId. */
  id: string;
  /** Null removes the record's photo. Removals share this queue to stay in order with uploads. */
  file: LocalFile | null;
  /** The item's name, as it was when the user acted. */
  subject: string;
  createdAt: string;
  attempts: number;
  /** While this is set, the upload waits for Retry or Discard. */
  errorCode: string | null;
}

interface State {
  photoUploads: PhotoUpload[];
}

function changeUpload(
  uploads: PhotoUpload[],
  uploadId: string,
  changes: Partial<PhotoUpload>,
): PhotoUpload[] {
  return uploads.map(upload =>
    upload.id === uploadId ? {...upload, ...changes} : upload,
  );
}

export const photoUploadsSlice = createSlice({
  name: 'photoUploads',
  initialState: [] as PhotoUpload[],
  reducers: {
    setUpload: (uploads, {payload: upload}: PayloadAction<PhotoUpload>) => [
      ...uploads.filter(({recordId}) => recordId !== upload.recordId),
      upload,
    ],
    removeUpload: (uploads, {payload: uploadId}: PayloadAction<string>) =>
      uploads.filter(({id}) => id !== uploadId),
    countAttempt: (
      uploads,
      {payload: {id, attempts}}: PayloadAction<PhotoUpload>,
    ) =>
      changeUpload(uploads, id, {
        attempts: attempts + 1,
        errorCode: attempts + 1 < MAX_ATTEMPT_COUNT ? null : 'server_error',
      }),
    rejectUpload: (
      uploads,
      {
        payload: {id, errorCode},
      }: PayloadAction<{id: string; errorCode: string}>,
    ) => changeUpload(uploads, id, {errorCode}),
    retryUpload: (uploads, {payload: uploadId}: PayloadAction<string>) =>
      changeUpload(uploads, uploadId, {attempts: 0, errorCode: null}),
  },
});

export const photoUploadActions = photoUploadsSlice.actions;

export function selectPhotoUpload(
  {photoUploads}: State,
  recordId: string,
): PhotoUpload | undefined {
  return photoUploads.find(upload => upload.recordId === recordId);
}

export function selectPendingPhotoCount({photoUploads}: State): number {
  return photoUploads.filter(upload => !upload.errorCode).length;
}

export function selectFailedPhotoCount({photoUploads}: State): number {
  return photoUploads.filter(upload => upload.errorCode).length;
}
