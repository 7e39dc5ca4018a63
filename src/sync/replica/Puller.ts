import type {ApiClient} from '../../services/apiClient';
import {ApiError} from '../../services/ApiError';
import {fetchSyncPage} from '../../services/sync.api';
import type {Schemas} from '../../services/types';
import type {Replica, ReplicaSlot} from './ReplicaSlot';
import type {ReplicaStore} from './ReplicaStore';

const MAX_PAGE_SIZE = 5000;
const MIN_PAGE_SIZE = 100;

export interface PullListener {
  /** Called after each change to the replica store, which the listener then saves. */
  onProgress(): void;
  isStopped(): boolean;
}

/** Axios sends asynchronously. A failure of `request` is left to the code that awaits it later. */
function waitUntilSent(request: Promise<unknown>): Promise<void> {
  request.catch(() => undefined);
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** The only writer of the replica. Each page is kept, so an interrupted pull resumes. */
export class Puller {
  private pageSize = MAX_PAGE_SIZE;

  constructor(
    private readonly api: ApiClient,
    private readonly replicas: ReplicaStore,
    private readonly listener: PullListener,
  ) {}

  async pull(): Promise<Replica> {
    const {active, staging} = this.replicas;
    if (!active.replica.isComplete) {
      await this.pullAll(active);
    } else if (!active.replica.cursor || !(await this.pullPages(active))) {
      await this.pullAll(staging);
      this.replicas.swapSlots();
      this.listener.onProgress();
    }
    return this.replicas.active.replica;
  }

  private async pullAll(slot: ReplicaSlot): Promise<void> {
    if (!slot.replica.cursor) {
      slot.clear();
    }
    while (!(await this.pullPages(slot))) {
      slot.clear();
    }
  }

  /** Pulls until `slot` is current. Returns false if the server no longer accepts its cursor. */
  private async pullPages(slot: ReplicaSlot): Promise<boolean> {
    let request = this.fetchPage(slot.replica.cursor);
    let page;
    do {
      page = await request;
      if (page?.hasMore && !this.listener.isStopped()) {
        // The server builds the next page while this one is stored.
        request = this.fetchPage(page.cursor);
        await waitUntilSent(request);
      }
      if (this.listener.isStopped()) {
        throw new Error('The session was closed during a pull');
      }
      if (!page) {
        return false;
      }
      slot.applyPage(page);
      this.listener.onProgress();
    } while (page.hasMore);
    return true;
  }

  private async fetchPage(
    cursor: string | null,
  ): Promise<Schemas['SyncPage'] | null> {
    try {
      const page = await fetchSyncPage(this.api, cursor, this.pageSize);
      this.pageSize = Math.min(this.pageSize * 2, MAX_PAGE_SIZE);
      return page;
    } catch (error) {
      if (error instanceof ApiError && error.code === 'cursor_expired') {
        return null;
      }
      // On a weak signal, a smaller page can arrive within the timeout.
      if (error instanceof ApiError && error.code === 'timeout') {
        this.pageSize = Math.max(Math.floor(this.pageSize / 8), MIN_PAGE_SIZE);
      }
      throw error;
    }
  }
}
