import {useMutation} from '@tanstack/react-query';
import {showErrorToast, useConfirm} from '../../components';
import type {Confirmation} from '../../components/ConfirmProvider';
import {useSession} from '../../hooks';

/**
 * Runs a request that needs a connection, shows its failure, and pulls its result.
 * With `confirmation`, the action is destructive and asks first.
 */
export function useLockboxAction(
  action: () => Promise<unknown>,
  confirmation?: Confirmation,
): {runAction: () => void; isRunning: boolean} {
  const {engine} = useSession();
  const confirm = useConfirm();
  const {mutate, isPending} = useMutation({
    mutationFn: action,
    onSuccess: () => engine.pull(),
    onError: showErrorToast,
  });

  function runAction() {
    if (confirmation) {
      confirm({...confirmation, isDestructive: true}).then(
        isConfirmed => isConfirmed && mutate(),
      );
    } else {
      mutate();
    }
  }

  return {runAction, isRunning: isPending};
}
