import {configureStore, type Store} from '@reduxjs/toolkit';
import {
  createMigrate,
  getStoredState,
  type MigrationManifest,
  type PersistedState,
  persistReducer,
  persistStore,
} from 'redux-persist';
import type {KeyValueStorage} from '../device/storage';
import {syncStatusActions} from '../sync/syncStatus.slice';
import {rootReducer, type RootState} from './rootReducer';

export type AppStore = Store<RootState>;

/** The stored format's version. To change a persisted slice, increase it and add a migration. */
const STORE_VERSION = 1;
const MIGRATIONS: MigrationManifest = {};

const STORE_KEY = 'store';

export class StorageError extends Error {
  constructor(
    readonly code: 'storage_full' | 'storage_unreadable' | 'storage_too_new',
    detail: unknown,
  ) {
    super(`${code}: ${String(detail)}`);
    this.name = 'StorageError';
  }
}

export interface PersistedStore {
  store: AppStore;
  /** Resolves when the current state is stored, and rejects with StorageError otherwise. */
  flush(): Promise<void>;
  /** Runs `write`. Until `writerName` next succeeds, a failure shows as a full storage. */
  runStorageWrite(writerName: string, write: () => void): void;
  close(): void;
}

/** Rejects with StorageError if the stored state is unreadable, and leaves it untouched. */
export async function openStore(
  storage: KeyValueStorage,
): Promise<PersistedStore> {
  const writeErrors = new Map<string, unknown>();
  const config = {
    key: STORE_KEY,
    keyPrefix: '',
    version: STORE_VERSION,
    blacklist: ['syncStatus'],
    // After a timeout, redux-persist would overwrite the stored state with the initial one.
    timeout: 0,
    storage: {
      getItem: async (key: string) => storage.getString(key),
      setItem: async (key: string, value: string) =>
        runStorageWrite(STORE_KEY, () => storage.setString(key, value)),
      removeItem: async (key: string) => storage.removeKey(key),
    },
  };

  // It would do the same after a read error, so the state is read before it starts.
  const storedState = await readStoredState(() => getStoredState(config));
  const store = configureStore({
    reducer: persistReducer(
      {...config, getStoredState: async () => storedState},
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({serializableCheck: false, immutableCheck: false}),
  });
  const persistor = await new Promise<ReturnType<typeof persistStore>>(
    resolve => {
      const result = persistStore(store, null, () => resolve(result));
    },
  );

  function runStorageWrite(writerName: string, write: () => void): void {
    try {
      write();
      writeErrors.delete(writerName);
    } catch (error) {
      writeErrors.set(writerName, error);
    }
    // redux-persist writes from inside its reducer, where dispatching is forbidden.
    Promise.resolve().then(() =>
      store.dispatch(syncStatusActions.setStorageFull(writeErrors.size > 0)),
    );
  }

  return {
    store,
    runStorageWrite,
    async flush() {
      // This also resolves when the write failed.
      await persistor.flush();
      if (writeErrors.has(STORE_KEY)) {
        throw new StorageError('storage_full', writeErrors.get(STORE_KEY));
      }
    },
    close() {
      persistor.flush();
      persistor.pause();
    },
  };
}

async function readStoredState(
  read: () => Promise<object | undefined>,
): Promise<PersistedState> {
  let state: PersistedState;
  try {
    state = (await read()) as PersistedState;
    if (!state || state._persist.version <= STORE_VERSION) {
      return await createMigrate(MIGRATIONS)(state, STORE_VERSION);
    }
  } catch (error) {
    throw new StorageError('storage_unreadable', error);
  }
  throw new StorageError(
    'storage_too_new',
    `version ${state._persist.version} is above ${STORE_VERSION}`,
  );
}

/** Moves an unreadable state to a dated key, where support can still recover it. */
export function archiveStoredState(storage: KeyValueStorage): void {
  const value = storage.getString(STORE_KEY);
  if (value !== undefined) {
    storage.setString(
      `${STORE_KEY}-unreadable-${new Date().toISOString()}`,
      value,
    );
    storage.removeKey(STORE_KEY);
  }
}
