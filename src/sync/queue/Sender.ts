import type {AppStore} from '../../core/store';
import type {ApiClient} from '../../services/apiClient';
import {Backoff} from '../../utils/Backoff';
import {coalesceRuns} from '../../utils/coalesceRuns';
import {syncStatusActions} from '../syncStatus.slice';
import {findBlockers} from './dependencies';
import {hasExhaustedAttempts, type PendingOp} from './PendingOp';
import {queueActions} from './queue.slice';
import {sendOperation} from './sendOperation';

export interface SenderOptions {
  api: ApiClient;
  store: AppStore;
  isStored(operation: PendingOp): boolean;
  /** Called when the server has answered an operation, which makes a pull due. */
  onResponse(): void;
}

/** Sends the queue in order, one operation at a time. */
export class Sender {
  private readonly backoff = new Backoff();
  private isStopped = false;
  // Set while the server has asked for a pause, so that other triggers use up no attempts.
  private isBackingOff = false;

  constructor(private readonly options: SenderOptions) {}

  readonly sendQueue = coalesceRuns(async () => {
    let operation = this.getNextOperation();
    while (operation && (await this.send(operation))) {
      operation = this.getNextOperation();
    }
  });

  /** Sends at once, even during a back-off. */
  readonly resume = (): Promise<void> => {
    this.isBackingOff = false;
    return this.sendQueue();
  };

  stop(): void {
    this.isStopped = true;
    this.backoff.reset();
  }

  private getNextOperation(): PendingOp | undefined {
    if (this.isStopped || this.isBackingOff) {
      return undefined;
    }
    const {queue} = this.options.store.getState();
    const blockers = findBlockers(queue);
    const operation = queue.find(
      ({id, status}) => status === 'queued' && !blockers.has(id),
    );
    const canSend =
      operation &&
      this.options.isStored(operation) &&
      !hasExhaustedAttempts(operation);
    return canSend ? operation : undefined;
  }

  /** Returns whether the queue can continue. */
  private async send(operation: PendingOp): Promise<boolean> {
    const {api, store, onResponse} = this.options;
    const result = await sendOperation(api, operation);
    if (this.isStopped) {
      return false;
    }

    if (result.outcome === 'acknowledged' || result.outcome === 'rejected') {
      const {outcome: status, rejection} = result;
      store.dispatch(
        queueActions.recordResponse({id: operation.id, status, rejection}),
      );
      this.backoff.reset();
      onResponse();
      return true;
    }

    if (result.outcome === 'unreachable') {
      store.dispatch(syncStatusActions.setConnection('offline'));
    }
    if (result.outcome === 'serverError') {
      store.dispatch(queueActions.countAttempt(operation));
    }
    // After the last attempt nothing is left to retry, and the user's Retry must not be delayed.
    if (this.getNextOperation()) {
      this.isBackingOff = result.outcome !== 'unreachable';
      this.backoff.scheduleRetry(this.resume);
    } else {
      this.backoff.reset();
    }
    return false;
  }
}
