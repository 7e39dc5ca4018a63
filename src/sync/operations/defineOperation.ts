import type {TFunction} from 'i18next';
import type {CollectionName, Collections} from '../../domain/records';
import type {Draft} from '../view/Draft';

export interface HttpRequest {
  method: 'POST' | 'PUT' | 'DELETE';
  path: string;
  body?: object;
}

export interface OperationContext {
  memberId: string;
  occurredAt: string;
  clientOpId: string;
  /** The lines that the server has rejected, if it has answered. */
  rejectedItemIds: ReadonlySet<string>;
}

/** An offline-capable write. Its payload is stored on the phone, so it must be plain JSON. */
export interface OperationDefinition<Payload> {
  /** Stored with each queued operation: renaming it needs a migration. */
  type: string;
  /** The collection that it mainly changes, which decides its icon. */
  collection: CollectionName;
  buildRequest(payload: Payload): HttpRequest;
  /**
   * Predicts the server's result. It must be pure, do nothing about records that are gone, and
   * change nothing if the replica already holds the result.
   */
  apply(draft: Draft, payload: Payload, context: OperationContext): void;
  /** The operation in the user's words, for the Sync screen. */
  getTitle(t: TFunction, payload: Payload, subject: string): string;
  /** The name of what it concerns. It is read once, when the operation is queued. */
  getSubject?(payload: Payload, data: Collections): string | undefined;
  /** If the operation is rejected, later operations that refer to these ids wait. */
  getCreatedIds?(payload: Payload): readonly string[];
}

export interface OperationRequest {
  type: string;
  payload: unknown;
  getSubject(data: Collections): string;
}

export interface Operation<Payload> {
  (payload: Payload): OperationRequest;
  definition: OperationDefinition<Payload>;
}

/** Returns a function that builds a request for `enqueue`, as in `enqueue(createItem(item))`. */
export function defineOperation<Payload>(
  definition: OperationDefinition<Payload>,
): Operation<Payload> {
  const buildRequest = (payload: Payload): OperationRequest => ({
    type: definition.type,
    payload,
    getSubject: data => definition.getSubject?.(payload, data) ?? '',
  });
  return Object.assign(buildRequest, {definition});
}

/** Returns whether `operation` was built by `kind`, which narrows the type of its payload. */
export function isOperationOf<
  Stored extends {type: string; payload: unknown},
  Payload,
>(
  operation: Stored | undefined,
  kind: Operation<Payload>,
): operation is Stored & {payload: Payload} {
  return operation?.type === kind.definition.type;
}
