import type {Action} from '@reduxjs/toolkit';
import type {PersistedStore} from '../../core/store';
import type {Collections} from '../../domain/records';
import {generateId} from '../../utils/ids';
import type {OperationRequest} from '../operations/defineOperation';
import {findBlockers, refersToRecord} from './dependencies';
import type {PendingOp} from './PendingOp';
import {queueActions} from './queue.slice';

const DEPENDENCY_DISCARDED = {code: 'dependency_discarded'};

/** The user's commands on the queue. Each rejects with StorageError if it cannot be stored. */
export class OperationQueue {
  private readonly unstoredClientOpIds = new Set<string>();

  constructor(
    private readonly persistedStore: PersistedStore,
    private readonly getData: () => Collections,
    private readonly onSendable: () => void,
  ) {}

  /** Shows `requests` on the screens at once, and resolves when they are stored. */
  readonly enqueue = async (...requests: OperationRequest[]): Promise<void> => {
    const createdAt = new Date().toISOString();
    const operations = requests.map(request => ({
      ...this.buildContent(request),
      id: generateId(),
      createdAt,
    }));
    await this.storeOperations(
      operations,
      [queueActions.addOperations(operations)],
      [queueActions.removeOperations(operations.map(({id}) => id))],
    );
  };

  /** Puts the first request in the position of the rejected operation, and appends the others. */
  async replaceOperation(
    operationId: string,
    ...requests: OperationRequest[]
  ): Promise<void> {
    const operation = this.findOperation(operationId);
    const [replacement, ...otherRequests] = requests;
    if (operation?.status !== 'rejected') {
      await this.enqueue(...requests);
    } else if (replacement) {
      await this.changeOperations([
        {...operation, ...this.buildContent(replacement)},
      ]);
      await this.enqueue(...otherRequests);
    } else {
      await this.discardOperation(operationId);
    }
  }

  async retryOperation(operationId: string): Promise<void> {
    const operation = this.findOperation(operationId);
    if (operation?.status === 'rejected') {
      await this.changeOperations([{...operation, ...buildSendState()}]);
    } else if (operation?.status === 'queued') {
      // It keeps its clientOpId, because one of the failed attempts may have been committed.
      await this.changeOperations([{...operation, attempts: 0}]);
    }
  }

  /** Removes an operation, and rejects those that refer to a record that it would have created. */
  async discardOperation(operationId: string): Promise<void> {
    const {queue} = this.persistedStore.store.getState();
    const index = queue.findIndex(({id}) => id === operationId);
    const operation = queue[index];
    if (operation?.status === 'acknowledged') {
      await this.changeOperations([{...operation, rejection: undefined}]);
    } else if (operation) {
      const hasFailed = ({id, status}: PendingOp) =>
        id === operationId && status !== 'settled';
      const blockers = findBlockers(queue, hasFailed);
      const dependents = queue.filter(({id}) => blockers.has(id));
      await this.storeOperations(
        [],
        [
          queueActions.changeOperations(
            dependents.map(({id}) => ({
              id,
              status: 'rejected',
              rejection: DEPENDENCY_DISCARDED,
            })),
          ),
          queueActions.removeOperations([operationId]),
        ],
        [
          queueActions.insertOperation({operation, index}),
          queueActions.changeOperations(
            dependents.map(({id, status, rejection}) => ({
              id,
              status,
              rejection,
            })),
          ),
        ],
      );
    }
  }

  /** Dismisses one rejected line, and the whole operation with its last line. */
  async dismissLine(operationId: string, itemId: string): Promise<void> {
    const operation = this.findOperation(operationId);
    const lines = operation?.rejection?.lines?.filter(
      line => line.itemId !== itemId,
    );
    if (operation?.rejection && lines?.length) {
      await this.changeOperations([
        {...operation, rejection: {...operation.rejection, lines}},
      ]);
    } else {
      await this.discardOperation(operationId);
    }
  }

  /** Drops the rejected creation of `recordId`, and points later operations at `existingId`. */
  async redirectOperations(
    operationId: string,
    recordId: string,
    existingId: string,
  ): Promise<void> {
    const dependents = this.persistedStore.store
      .getState()
      .queue.filter(({id, status}) => id !== operationId && status === 'queued')
      .filter(operation => refersToRecord(operation, recordId));
    await this.changeOperations(
      dependents.map(operation => ({
        ...operation,
        ...buildSendState(),
        payload: JSON.parse(
          JSON.stringify(operation.payload).replaceAll(recordId, existingId),
        ),
      })),
    );
    await this.discardOperation(operationId);
  }

  isStored(operation: PendingOp): boolean {
    return !this.unstoredClientOpIds.has(operation.clientOpId);
  }

  private findOperation(operationId: string): PendingOp | undefined {
    return this.persistedStore.store
      .getState()
      .queue.find(({id}) => id === operationId);
  }

  private buildContent({type, payload, getSubject}: OperationRequest) {
    return {
      type,
      payload,
      subject: getSubject(this.getData()),
      ...buildSendState(),
    };
  }

  private changeOperations(operations: PendingOp[]): Promise<void> {
    const previousOperations = operations.flatMap(
      ({id}) => this.findOperation(id) ?? [],
    );
    return this.storeOperations(
      operations,
      [queueActions.changeOperations(operations)],
      [queueActions.changeOperations(previousOperations)],
    );
  }

  /** Keeps `operations` from being sent until the write is confirmed, and undoes it otherwise. */
  private async storeOperations(
    operations: PendingOp[],
    actions: Action[],
    undoActions: Action[],
  ): Promise<void> {
    const {store, flush} = this.persistedStore;
    operations.forEach(({clientOpId}) =>
      this.unstoredClientOpIds.add(clientOpId),
    );
    actions.forEach(action => store.dispatch(action));
    try {
      await flush();
    } catch (error) {
      undoActions.forEach(action => store.dispatch(action));
      throw error;
    } finally {
      operations.forEach(({clientOpId}) =>
        this.unstoredClientOpIds.delete(clientOpId),
      );
      this.onSendable();
    }
  }
}

function buildSendState() {
  return {
    clientOpId: generateId(),
    status: 'queued' as const,
    attempts: 0,
    rejection: undefined,
  };
}
