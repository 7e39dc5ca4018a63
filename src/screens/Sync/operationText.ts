import type {TFunction} from 'i18next';
import {getOperationDefinition} from '../../sync/operations/registry';
import type {PendingOp} from '../../sync/queue/PendingOp';

export function getOperationTitle(t: TFunction, operation: PendingOp): string {
  return getOperationDefinition(operation).getTitle(
    t,
    operation.payload,
    operation.subject,
  );
}
