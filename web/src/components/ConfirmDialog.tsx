import {useMutation} from '@tanstack/react-query';
import {getErrorMessage} from '../api/errors';
import {Button} from './Button';
import {ActionRow} from './Card';
import {Dialog} from './Dialog';
import {Notice} from './Notice';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The dialog closes when this resolves, and shows the error if it rejects. */
  onConfirm(): Promise<unknown>;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
}: Confirmation & {onClose(): void}) {
  const mutation = useMutation({mutationFn: onConfirm});
  return (
    <Dialog title={title} onClose={onClose}>
      <p>{message}</p>
      {mutation.isError && (
        <Notice tone="danger">{getErrorMessage(mutation.error)}</Notice>
      )}
      <ActionRow>
        <Button variant="secondary" onClick={onClose}>
          Cancel
        </Button>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={mutation.isPending}
          onClick={() => mutation.mutate(undefined, {onSuccess: onClose})}>
          {confirmLabel}
        </Button>
      </ActionRow>
    </Dialog>
  );
}
