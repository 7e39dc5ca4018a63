import {shallowEqual} from 'react-redux';
import type {PersistedStore} from '../../core/store';
import type {FileStore} from '../../device/files';
import type {ApiClient} from '../../services/apiClient';
import {ApiError} from '../../services/ApiError';
import {Backoff} from '../../utils/Backoff';
import {coalesceRuns} from '../../utils/coalesceRuns';
import {getOperationDefinition} from '../operations/registry';
import type {PendingOp} from '../queue/PendingOp';
import {dequeuePhoto} from './photoQueue';
import {type PhotoUpload, photoUploadActions} from './photoUploads.slice';
import {sendPhoto} from './sendPhoto';

export interface PhotoUploaderOptions {
  api: ApiClient;
  files: FileStore;
  persistedStore: PersistedStore;
  pull(): Promise<void>;
  reportError(error: unknown): void;
}

function getUncreatedIds(queue: readonly PendingOp[]): string[] {
  return queue
    .filter(({status}) => status === 'queued' || status === 'rejected')
    .flatMap(
      operation =>
        getOperationDefinition(operation).getCreatedIds?.(operation.payload) ??
        [],
    );
}

/** Sends photos one at a time, apart from the operation queue, so that they never delay it. */
export class PhotoUploader {
  private readonly backoff = new Backoff();
  private isStopped = false;
  // Set while the server has asked for a pause, so that other triggers use up no attempts.
  private isBackingOff = false;

  constructor(private readonly options: PhotoUploaderOptions) {}

  /** Sends now, and after each pull or change to either queue. Returns a function that stops it. */
  start(): () => void {
    const {store} = this.options.persistedStore;
    const selectTriggers = () => {
      const {photoUploads, queue, syncStatus} = store.getState();
      return [photoUploads, queue, syncStatus.lastSyncedAt];
    };
    let triggers = selectTriggers();
    const unsubscribe = store.subscribe(() => {
      if (!shallowEqual(triggers, selectTriggers())) {
        triggers = selectTriggers();
        this.sendUploads();
      }
    });
    this.sendUploads();
    return () => {
      unsubscribe();
      this.isStopped = true;
      this.backoff.reset();
    };
  }

  private readonly sendUploads = coalesceRuns(async () => {
    let upload = this.getNextUpload();
    while (upload && (await this.send(upload))) {
      upload = this.getNextUpload();
    }
  });

  private getNextUpload(): PhotoUpload | undefined {
    const {photoUploads, queue} = this.options.persistedStore.store.getState();
    if (this.isStopped || this.isBackingOff || photoUploads.length === 0) {
      return undefined;
    }
    const uncreatedIds = getUncreatedIds(queue);
    return photoUploads.find(
      ({errorCode, recordId}) => !errorCode && !uncreatedIds.includes(recordId),
    );
  }

  /** Returns whether the next upload can follow at once. */
  private async send(upload: PhotoUpload): Promise<boolean> {
    const {api, files, persistedStore, pull, reportError} = this.options;
    try {
      await sendPhoto(api, files, upload);
    } catch (error) {
      // Deleting a record also removes its photo.
      const isAlreadyRemoved =
        !upload.file && error instanceof ApiError && error.code === 'not_found';
      if (!isAlreadyRemoved) {
        return !this.isStopped && this.handleFailure(upload, error);
      }
    }
    this.backoff.reset();
    // The screens show the local file until the replica has the new photoUrl.
    await pull();
    if (!this.isStopped) {
      await dequeuePhoto(persistedStore, files, upload).catch(reportError);
    }
    return true;
  }

  /** Returns whether the next upload can follow at once. */
  private handleFailure(upload: PhotoUpload, error: unknown): boolean {
    const {dispatch} = this.options.persistedStore.store;
    const rejectUpload = (errorCode: string) =>
      dispatch(photoUploadActions.rejectUpload({id: upload.id, errorCode}));

    if (!(error instanceof ApiError)) {
      rejectUpload('photo_unreadable');
      return true;
    }
    const {status} = error;
    if (status !== null && status < 500 && status !== 401 && status !== 429) {
      rejectUpload(status === 413 ? 'photo_too_large' : error.code);
      return true;
    }

    this.isBackingOff = status !== null;
    if (status !== null && status >= 500) {
      dispatch(photoUploadActions.countAttempt(upload));
    }
    this.backoff.scheduleRetry(() => {
      this.isBackingOff = false;
      this.sendUploads();
    });
    return false;
  }
}
