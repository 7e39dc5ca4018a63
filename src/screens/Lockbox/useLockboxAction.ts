import {useMutation} from '@tanstack/react-query';
import {showErrorToast} from '../../components';
import {useSession} from '../../hooks';

/** Runs a request that needs a connection, shows its failure, and pulls its result. */
export function useLockboxAction(action: () => Promise<unknown>): {
  runAction: () => void;
  isRunning: boolean;
} {
  const {engine} = useSession();
  const {mutate, isPending} = useMutation({
    mutationFn: action,
    onSuccess: () => engine.pull(),
    onError: showErrorToast,
  });
  return {runAction: () => mutate(), isRunning: isPending};
}
