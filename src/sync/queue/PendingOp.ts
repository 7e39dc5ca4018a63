import type {Schemas} from '../../services/types';

/** After this many server errors, an operation waits for Retry or Discard. */
export const MAX_ATTEMPT_COUNT = 5;

export interface Rejection {
  /** The server's error code, `lines_rejected` or `dependency_discarded`. */
  code: string;
  field?: string;
  lines?: Schemas['RejectedLine'][];
}

/** A write that is stored on the phone. Changing this shape needs a migration in core/store. */
export interface PendingOp<Payload = unknown> {
  id: string;
  /** Replaced whenever the operation is sent again with other content. */
  clientOpId: string;
  type: string;
  payload: Payload;
  /** The name of what it concerns, as it was when the user acted. */
  subject: string;
  createdAt: string;
  attempts: number;
  /**
   * `queued`: not accepted yet.
   * `acknowledged`: committed, wholly or in part, but not yet seen in the replica.
   * `rejected`: refused as a whole.
   * `settled`: committed in part and in the replica; kept to show its rejected lines.
   */
  status: 'queued' | 'acknowledged' | 'rejected' | 'settled';
  rejection?: Rejection;
}

export function hasExhaustedAttempts(operation: PendingOp): boolean {
  return (
    operation.status === 'queued' && operation.attempts >= MAX_ATTEMPT_COUNT
  );
}

export function needsAttention(operation: PendingOp): boolean {
  return !!operation.rejection || hasExhaustedAttempts(operation);
}

/** Returns whether the screens show the effect of `operation` on top of the replica. */
export function isUnsynced(operation: PendingOp): boolean {
  return operation.status === 'queued' || operation.status === 'acknowledged';
}
