import {QueryClient} from '@tanstack/react-query';
import type {DeviceServices} from '../device/DeviceServices';
import {type ApiClient, createApiClient} from '../services/apiClient';
import {ApiError} from '../services/ApiError';
import {refreshToken} from '../services/auth.api';
import {RealtimeConnection} from '../services/RealtimeConnection';
import {ReplicaStore} from '../sync/replica/ReplicaStore';
import {REPLICA_QUERY_KEY, SyncEngine} from '../sync/SyncEngine';
import {syncStatusActions} from '../sync/syncStatus.slice';
import {type Account, getSecretName, openAccountStorages} from './account';
import {type AppStore, openStore, type PersistedStore} from './store';

const PULL_INTERVAL_MS = 60_000;
const TOKEN_REFRESH_INTERVAL_MS = 12 * 60 * 60 * 1000;
const LAST_SYNCED_KEY = 'lastSyncedAt';

export interface SessionOptions {
  account: Account;
  token: string;
  device: Pick<
    DeviceServices,
    'crashReporter' | 'keystore' | 'network' | 'storage'
  >;
  onUnauthorized(error: ApiError): void;
}

/** Everything that belongs to the signed-in account. It has no dependency on React. */
export class Session {
  readonly account: Account;
  readonly api: ApiClient;
  readonly engine: SyncEngine;
  readonly queryClient = createQueryClient();
  readonly realtime: RealtimeConnection;
  readonly store: AppStore;
  private token: string;
  private tokenRefreshedAt = 0;
  private isRevokingToken = false;
  private readonly cleanups: (() => void)[] = [];

  /** Opens the stored data, without any request. Rejects with StorageError if it is unreadable. */
  static async open(options: SessionOptions): Promise<Session> {
    const storages = openAccountStorages(
      options.device.storage,
      options.account,
    );
    const persistedStore = await openStore(storages.state);
    const replicas = new ReplicaStore(storages);
    replicas.load(error => options.device.crashReporter.reportError(error));

    const {store, runStorageWrite} = persistedStore;
    let storedSyncTime = storages.state.getString(LAST_SYNCED_KEY) ?? null;
    store.dispatch(syncStatusActions.setLastSyncedAt(storedSyncTime));
    store.subscribe(() => {
      const {lastSyncedAt} = store.getState().syncStatus;
      if (lastSyncedAt && lastSyncedAt !== storedSyncTime) {
        storedSyncTime = lastSyncedAt;
        runStorageWrite(LAST_SYNCED_KEY, () =>
          storages.state.setString(LAST_SYNCED_KEY, lastSyncedAt),
        );
      }
    });
    return new Session(options, persistedStore, replicas);
  }

  private constructor(
    private readonly options: SessionOptions,
    readonly persistedStore: PersistedStore,
    private readonly replicas: ReplicaStore,
  ) {
    const {account, device, onUnauthorized} = options;
    this.account = account;
    this.token = options.token;
    this.store = persistedStore.store;
    this.api = createApiClient(account.serverUrl, {
      getToken: this.getToken,
      onUnauthorized: error => {
        if (!this.isRevokingToken) {
          onUnauthorized(error);
        }
      },
    });
    this.realtime = new RealtimeConnection(account.serverUrl, this.getToken);
    this.engine = new SyncEngine({
      memberId: account.profile.id,
      api: this.api,
      persistedStore,
      queryClient: this.queryClient,
      replicas,
      reportError: error => device.crashReporter.reportError(error),
    });
  }

  readonly getToken = (): string => this.token;

  /** Replaces the token, as after a renewal or a password change. */
  async setToken(token: string): Promise<void> {
    this.token = token;
    await this.options.device.keystore.setSecret(
      getSecretName(this.account, 'token'),
      token,
    );
  }

  /**
   * Runs a request that revokes the token. A pull can get its 401 before that request's response
   * arrives, and must not end the session.
   */
  async runTokenRevocation(request: () => Promise<void>): Promise<void> {
    this.isRevokingToken = true;
    this.realtime.close();
    try {
      await request();
    } catch (error) {
      this.reconnect();
      throw error;
    } finally {
      this.isRevokingToken = false;
    }
  }

  /** Starts syncing: now, on each event and connection, on a network change, and on a timer. */
  start(): void {
    const timer = setInterval(this.reconnect, PULL_INTERVAL_MS);
    this.cleanups.push(
      () => clearInterval(timer),
      this.options.device.network.onChange(this.reconnect),
      this.realtime.onEvent(eventName => this.handleEvent(eventName)),
      this.realtime.onConnectionChange(isConnected =>
        this.handleConnectionChange(isConnected),
      ),
    );
    this.reconnect();
  }

  readonly reconnect = (): void => {
    this.realtime.open();
    this.engine.sync();
    this.renewToken();
  };

  close(): void {
    this.cleanups.splice(0).forEach(cleanup => cleanup());
    this.engine.stop();
    this.realtime.close();
    this.persistedStore.close();
    this.queryClient.clear();
  }

  /** Erases the workspace's records from the phone. The queue stays. */
  eraseReplica(): void {
    this.replicas.clear();
  }

  /** The keys of on-demand queries start with the entity name of their event, such as `item`. */
  private handleEvent(eventName: string): void {
    this.engine.pull();
    this.queryClient.invalidateQueries({queryKey: eventName.split('.', 1)});
  }

  private handleConnectionChange(isConnected: boolean): void {
    // After a disconnect, this pull finds out whether the phone is offline or signed out.
    this.engine.sync();
    if (isConnected) {
      this.queryClient.invalidateQueries({
        predicate: ({queryKey}) => queryKey[0] !== REPLICA_QUERY_KEY[0],
      });
    }
  }

  private async renewToken(): Promise<void> {
    if (Date.now() - this.tokenRefreshedAt < TOKEN_REFRESH_INTERVAL_MS) {
      return;
    }
    const previousToken = this.token;
    try {
      const token = await refreshToken(this.api);
      const isOpen = this.cleanups.length > 0;
      if (isOpen && this.token === previousToken) {
        await this.setToken(token);
        this.tokenRefreshedAt = Date.now();
      }
    } catch (error) {
      // A failed request is repeated on the next reconnect.
      if (!(error instanceof ApiError)) {
        this.options.device.crashReporter.reportError(error);
      }
    }
  }
}

function createQueryClient(): QueryClient {
  // Only a request shows whether the server is reachable, so queries never pause as offline.
  return new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false},
      mutations: {networkMode: 'always'},
    },
  });
}
