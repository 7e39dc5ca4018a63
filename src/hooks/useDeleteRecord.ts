import {useTranslation} from 'react-i18next';
import {type Confirmation, useConfirm} from '../components/ConfirmProvider';
import type {OperationRequest} from '../sync/operations/defineOperation';
import {useEnqueue} from './useEnqueue';

export type DeletionPrompt = Pick<Confirmation, 'title' | 'message'>;

/** Returns a function that asks before it queues a deletion, and resolves with whether it did. */
export function useDeleteRecord(
  rejectedOperationId?: string,
): (request: OperationRequest, prompt: DeletionPrompt) => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const enqueue = useEnqueue(rejectedOperationId);
  return async (request, prompt) => {
    const isConfirmed = await confirm({
      ...prompt,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    return isConfirmed && enqueue(request);
  };
}
