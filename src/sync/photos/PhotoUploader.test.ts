import {configureStore} from '@reduxjs/toolkit';
import {
  type AxiosAdapter,
  AxiosError,
  type AxiosProgressEvent,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {PersistedStore} from '../../core/store';
import type {FileStore} from '../../device/files';
import {createApiClient} from '../../services/apiClient';
import {MAX_ATTEMPT_COUNT} from '../queue/PendingOp';
import {PhotoUploader} from './PhotoUploader';
import {type PhotoUpload, photoUploadsSlice} from './photoUploads.slice';
import {INACTIVITY_TIMEOUT_MS} from './sendPhoto';

const HOUR_MS = 3_600_000;
const UPLOAD: PhotoUpload = {
  id: 'upload-1',
  collection: 'items',
  recordId: 'item-1',
  file: {
    uri: 'file:///photo.jpg',
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    byteCount: 1,
  },
  subject: 'Tripod',
  createdAt: '2027-01-10T08:00:00.000Z',
  attempts: 0,
  errorCode: null,
};

let stopUploader: () => void;

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  stopUploader();
  jest.useRealTimers();
});

const respondWithStatus =
  (status: number, data: object = {}): AxiosAdapter =>
  async config => {
    const response = {status, statusText: '', headers: {}, data, config};
    throw new AxiosError('Request failed', undefined, config, null, response);
  };

const waitForAbort: AxiosAdapter = ({signal}) =>
  new Promise((_resolve, reject) =>
    signal?.addEventListener?.('abort', () => reject(new CanceledError())),
  );

async function startUploader(adapter: AxiosAdapter, upload = UPLOAD) {
  const requests: InternalAxiosRequestConfig[] = [];
  const api = createApiClient('');
  api.defaults.adapter = config => {
    requests.push(config);
    return adapter(config);
  };
  const store = configureStore({
    reducer: {
      photoUploads: photoUploadsSlice.reducer,
      queue: (queue = []) => queue,
      syncStatus: (syncStatus = {}) => syncStatus,
    },
    preloadedState: {photoUploads: [upload]},
  });
  stopUploader = new PhotoUploader({
    api,
    files: {appendUploadPart: jest.fn()} as unknown as FileStore,
    persistedStore: {store, flush: jest.fn()} as unknown as PersistedStore,
    pull: jest.fn(),
    reportError: jest.fn(),
  }).start();
  await jest.advanceTimersByTimeAsync(0);
  return {requests, getUploads: () => store.getState().photoUploads};
}

test('an upload without progress is aborted at the inactivity timeout', async () => {
  const {requests} = await startUploader(waitForAbort);

  await jest.advanceTimersByTimeAsync(INACTIVITY_TIMEOUT_MS);

  expect(requests[0]?.signal?.aborted).toBe(true);
});

test('progress restarts the inactivity timeout', async () => {
  const {requests} = await startUploader(waitForAbort);
  await jest.advanceTimersByTimeAsync(INACTIVITY_TIMEOUT_MS - 1);

  requests[0]?.onUploadProgress?.({loaded: 1} as AxiosProgressEvent);
  await jest.advanceTimersByTimeAsync(INACTIVITY_TIMEOUT_MS - 1);

  expect(requests[0]?.signal?.aborted).toBe(false);
});

test('timeouts are retried without counting as attempts', async () => {
  const {requests, getUploads} = await startUploader(waitForAbort);

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(requests.length).toBeGreaterThan(MAX_ATTEMPT_COUNT);
  expect(getUploads()).toEqual([UPLOAD]);
});

test('an upload stops and needs attention after five server errors', async () => {
  const {requests, getUploads} = await startUploader(respondWithStatus(503));

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(requests).toHaveLength(5);
  expect(getUploads()).toMatchObject([{errorCode: 'server_error'}]);
});

test("the removal of a deleted record's photo leaves the queue", async () => {
  const {getUploads} = await startUploader(
    respondWithStatus(404, {code: 'not_found'}),
    {...UPLOAD, file: null},
  );

  expect(getUploads()).toEqual([]);
});
