import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, Notice, showErrorToast} from '../../components';
import {useEnqueue, useRecord, useSession} from '../../hooks';
import type {Schemas} from '../../services/types';
import {
  createCheckout,
  handOverItems,
} from '../../sync/operations/checkouts.operations';
import {isOperationOf} from '../../sync/operations/defineOperation';
import type {PendingOp} from '../../sync/queue/PendingOp';
import {generateId} from '../../utils/ids';

export function RejectedLineView({
  operation,
  line,
}: {
  operation: PendingOp;
  line: Schemas['RejectedLine'];
}) {
  const {t} = useTranslation();
  const {account, engine} = useSession();
  const item = useRecord('items', line.itemId);
  // The last line of a refused checkout takes its position and id, so that what waits for it can go.
  const replacesOperation =
    operation.status === 'rejected' && operation.rejection?.lines?.length === 1;
  const enqueue = useEnqueue(replacesOperation ? operation.id : undefined);

  const checkout =
    isOperationOf(operation, createCheckout) ||
    isOperationOf(operation, handOverItems)
      ? operation.payload
      : undefined;
  const expectedHolderId = item?.holderId ?? line.holderId;
  const itemName = item?.name ?? t('sync.deletedItem');
  const dismissLine = () =>
    engine.queue.dismissLine(operation.id, line.itemId).catch(showErrorToast);

  const renderTakeOver = () => {
    if (
      !checkout ||
      !expectedHolderId ||
      expectedHolderId === checkout.assigneeId
    ) {
      return null;
    }
    const takeOver = async () => {
      const id = replacesOperation ? checkout.id : generateId();
      const isStored = await enqueue(
        handOverItems({
          ...checkout,
          id,
          itemIds: [line.itemId],
          expectedHolderId,
        }),
      );
      if (isStored && !replacesOperation) {
        await dismissLine();
      }
    };
    const label = t(
      checkout.assigneeId === account.profile.id
        ? 'sync.iHaveIt'
        : 'cart.handOver',
    );
    return (
      <Button
        isCompact
        label={label}
        accessibilityLabel={`${label}: ${itemName}`}
        onPress={takeOver}
      />
    );
  };

  return (
    <>
      <Notice
        tone="danger"
        title={itemName}
        text={t(`sync.lineReasons.${line.reason}`, {name: line.holderName})}
      />
      <ButtonRow>
        {renderTakeOver()}
        <Button
          isCompact
          variant="secondary"
          label={t('sync.dismiss')}
          accessibilityLabel={`${t('sync.dismiss')}: ${itemName}`}
          onPress={dismissLine}
        />
      </ButtonRow>
    </>
  );
}
