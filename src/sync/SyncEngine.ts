import {hashKey, type QueryClient} from '@tanstack/react-query';
import type {PersistedStore} from '../core/store';
import type {ApiClient} from '../services/apiClient';
import {ApiError} from '../services/ApiError';
import {Backoff} from '../utils/Backoff';
import {coalesceRuns} from '../utils/coalesceRuns';
import {OperationQueue} from './queue/OperationQueue';
import {queueActions} from './queue/queue.slice';
import {Sender} from './queue/Sender';
import {countRecords} from './replica/collections';
import {Puller} from './replica/Puller';
import type {Replica} from './replica/ReplicaSlot';
import type {ReplicaStore} from './replica/ReplicaStore';
import {syncStatusActions} from './syncStatus.slice';
import {
  applyPendingOps,
  type View,
  type WorkspaceData,
} from './view/applyPendingOps';

export const REPLICA_QUERY_KEY = ['replica'];
// Every mounted hook calls getData, and getQueryData would hash the key each time.
const REPLICA_QUERY_HASH = hashKey(REPLICA_QUERY_KEY);

// Each pull applies the whole queue again, so the responses of a long replay share their pulls.
const LONG_QUEUE_LENGTH = 10;
const REPLAY_PULL_DELAY_MS = 250;

export interface SyncEngineOptions {
  memberId: string;
  api: ApiClient;
  persistedStore: PersistedStore;
  queryClient: QueryClient;
  replicas: ReplicaStore;
  reportError(error: unknown): void;
}

/** Keeps the replica current, sends the queue, and combines the two for the screens. */
export class SyncEngine {
  readonly queue: OperationQueue;
  private readonly sender: Sender;
  private readonly puller: Puller;
  private readonly pullBackoff = new Backoff();
  private view: View | undefined;
  private isStopped = false;

  constructor(private readonly options: SyncEngineOptions) {
    const {api, persistedStore, queryClient, replicas} = options;
    this.queue = new OperationQueue(persistedStore, this.getData, () =>
      this.sender.sendQueue(),
    );
    this.sender = new Sender({
      api,
      store: persistedStore.store,
      isStored: operation => this.queue.isStored(operation),
      onResponse: this.pull,
    });
    this.puller = new Puller(api, replicas, {
      onProgress: () => this.saveProgress(),
      isStopped: () => this.isStopped,
    });
    queryClient.setQueryDefaults(REPLICA_QUERY_KEY, {
      structuralSharing: false,
      gcTime: Infinity,
      staleTime: 0,
      retry: false,
    });
    queryClient.setQueryData(REPLICA_QUERY_KEY, replicas.active.replica);
  }

  readonly getData = (): WorkspaceData => {
    const {memberId, persistedStore, queryClient, replicas} = this.options;
    const replica =
      queryClient.getQueryCache().get<Replica>(REPLICA_QUERY_HASH)?.state
        .data ?? replicas.active.replica;
    const {queue} = persistedStore.store.getState();
    if (this.view?.replica !== replica || this.view.queue !== queue) {
      this.view = applyPendingOps(replica, queue, memberId, this.view);
    }
    return this.view.data;
  };

  /** Calls `listener` whenever the result of getData may have changed. */
  readonly subscribe = (listener: () => void): (() => void) => {
    const unsubscribeFromStore =
      this.options.persistedStore.store.subscribe(listener);
    const unsubscribeFromCache = this.options.queryClient
      .getQueryCache()
      .subscribe(
        ({query}) => query.queryKey[0] === REPLICA_QUERY_KEY[0] && listener(),
      );
    return () => {
      unsubscribeFromStore();
      unsubscribeFromCache();
    };
  };

  /** Pulls the server's changes. A call during a pull causes another pull. Never rejects. */
  readonly pull = coalesceRuns(async () => {
    if (this.isReplayingLongQueue()) {
      await new Promise<void>(resolve =>
        setTimeout(resolve, REPLAY_PULL_DELAY_MS),
      );
    }
    if (this.isStopped) {
      return;
    }
    const {persistedStore, queryClient} = this.options;
    const {store} = persistedStore;
    // Only a pull that starts after an operation's response is sure to hold its result.
    const acknowledgedIds = store
      .getState()
      .queue.flatMap(({id, status}) => (status === 'acknowledged' ? id : []));
    try {
      await queryClient.fetchQuery({
        queryKey: REPLICA_QUERY_KEY,
        queryFn: () => this.puller.pull(),
      });
    } catch (error) {
      this.handlePullFailure(error);
      return;
    }

    this.pullBackoff.reset();
    if (acknowledgedIds.length > 0) {
      store.dispatch(queueActions.settleOperations(acknowledgedIds));
    }
    store.dispatch(syncStatusActions.setConnection('online'));
    store.dispatch(syncStatusActions.setLastSyncedAt(new Date().toISOString()));
    this.sender.sendQueue();
  });

  /** Sends what is queued and pulls, and resolves when both have finished or failed. */
  readonly sync = async (): Promise<void> => {
    await Promise.all([this.sender.sendQueue(), this.pull()]);
  };

  /** Like sync, for the user's own request: it also ends a back-off. */
  readonly syncNow = async (): Promise<void> => {
    await this.sender.resume();
    await this.pull();
  };

  stop(): void {
    this.isStopped = true;
    this.sender.stop();
    this.pullBackoff.reset();
  }

  private isReplayingLongQueue(): boolean {
    const {queue} = this.options.persistedStore.store.getState();
    return (
      queue.some(({status}) => status === 'acknowledged') &&
      queue.filter(({status}) => status === 'queued').length > LONG_QUEUE_LENGTH
    );
  }

  private saveProgress(): void {
    const {persistedStore, queryClient, replicas} = this.options;
    persistedStore.runStorageWrite('replica', () => replicas.save());

    const {active, staging} = replicas;
    const filling = [active.replica, staging.replica].find(
      ({cursor, isComplete}) => cursor && !isComplete,
    );
    const progress = filling
      ? Math.min(countRecords(filling.collections) / filling.totalCount, 1)
      : null;
    persistedStore.store.dispatch(
      syncStatusActions.setFullPullProgress(progress),
    );
    // The first sync shows each page as it arrives. Any other pull shows its result at the end.
    if (!active.replica.isComplete) {
      queryClient.setQueryData(REPLICA_QUERY_KEY, active.replica);
    }
  }

  private handlePullFailure(error: unknown): void {
    if (this.isStopped) {
      return;
    }
    if (!(error instanceof ApiError)) {
      this.options.reportError(error);
    }
    const isOffline = error instanceof ApiError && error.status === null;
    this.options.persistedStore.store.dispatch(
      syncStatusActions.setConnection(isOffline ? 'offline' : 'failing'),
    );
    this.pullBackoff.scheduleRetry(this.pull);
  }
}
