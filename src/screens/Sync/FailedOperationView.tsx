import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  Notice,
  showErrorToast,
  useConfirm,
} from '../../components';
import {findItemByCode} from '../../domain/inventory';
import type {Item} from '../../domain/records';
import {useDataSelector, useDevice, useIsAdmin, useSession} from '../../hooks';
import {SCREENS} from '../../navigation/screens';
import {openScreen} from '../../navigation/tabs';
import {isOperationOf} from '../../sync/operations/defineOperation';
import {createItem} from '../../sync/operations/items.operations';
import {redirectPhoto} from '../../sync/photos/photoQueue';
import {selectPhotoUpload} from '../../sync/photos/photoUploads.slice';
import type {PendingOp} from '../../sync/queue/PendingOp';
import {getErrorText} from '../../utils/errors';

/** Explains an operation that was refused as a whole or that failed too often, and offers fixes. */
export function FailedOperationView({operation}: {operation: PendingOp}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isAdmin = useIsAdmin();
  const {files} = useDevice();
  const {
    engine: {queue},
    persistedStore,
    store,
  } = useSession();
  const {id, rejection} = operation;

  const newItem =
    rejection?.code === 'asset_tag_used' && isOperationOf(operation, createItem)
      ? operation.payload
      : undefined;
  const existingItem = useDataSelector(
    data => newItem && findItemByCode(data.items, newItem.assetTag),
  );
  const editor =
    rejection &&
    SCREENS.find(
      screen =>
        (isAdmin || !screen.isAdminOnly) &&
        screen.getParamsToReopen?.(operation),
    );

  const redirectToItem = async (newItemId: string, item: Item) => {
    const upload = selectPhotoUpload(store.getState(), newItemId);
    if (upload?.file) {
      await redirectPhoto(persistedStore, files, upload, item);
    }
    await queue.redirectOperations(id, newItemId, item.id);
  };

  const discardOperation = async () => {
    if (
      await confirm({
        title: t('sync.discard.title'),
        message: t('sync.discard.message'),
        confirmLabel: t('sync.discard.confirm'),
        isDestructive: true,
      })
    ) {
      await queue.discardOperation(id).catch(showErrorToast);
    }
  };

  return (
    <>
      <Notice
        tone="danger"
        text={
          rejection
            ? getErrorText(rejection)
            : t('sync.failedRepeatedly', {count: operation.attempts})
        }
      />
      {newItem && existingItem && (
        <Button
          isCompact
          label={t('sync.useExistingItem', {name: existingItem.name})}
          onPress={() =>
            redirectToItem(newItem.id, existingItem).catch(showErrorToast)
          }
        />
      )}
      <ButtonRow>
        {editor && (
          <Button
            isCompact
            variant={existingItem ? 'secondary' : 'primary'}
            label={t('common.edit')}
            onPress={() =>
              openScreen(
                navigation,
                editor.name,
                editor.getParamsToReopen?.(operation),
              )
            }
          />
        )}
        {!existingItem && (
          <Button
            isCompact
            variant={editor ? 'secondary' : 'primary'}
            label={t('sync.retry')}
            onPress={() => queue.retryOperation(id).catch(showErrorToast)}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          label={t('sync.discard.action')}
          onPress={discardOperation}
        />
      </ButtonRow>
    </>
  );
}
