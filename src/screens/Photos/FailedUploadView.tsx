import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  ButtonRow,
  ItemPickerSheet,
  Notice,
  showErrorToast,
  useConfirm,
} from '../../components';
import {useDevice, useSession} from '../../hooks';
import {dequeuePhoto, redirectPhoto} from '../../sync/photos/photoQueue';
import {
  type PhotoUpload,
  photoUploadActions,
} from '../../sync/photos/photoUploads.slice';
import {spacing} from '../../theme';
import {getErrorText} from '../../utils/errors';

/** Explains an upload that was refused or that failed too often, and offers fixes. */
export function FailedUploadView({upload}: {upload: PhotoUpload}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {files} = useDevice();
  const {persistedStore, store} = useSession();
  const [isChoosingItem, setIsChoosingItem] = useState(false);
  const isRecordMissing = upload.errorCode === 'not_found';

  const discardUpload = async () => {
    const isConfirmed = await confirm({
      title: t('inventory.photo.discard.title'),
      message: t('inventory.photo.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dequeuePhoto(persistedStore, files, upload).catch(showErrorToast);
    }
  };

  return (
    <View style={styles.failure}>
      <Notice
        tone="danger"
        text={
          isRecordMissing
            ? t(`inventory.photo.recordMissing.${upload.collection}`)
            : getErrorText({code: upload.errorCode})
        }
      />
      <ButtonRow>
        {isRecordMissing ? (
          <Button
            isCompact
            label={t('inventory.photo.chooseItem')}
            onPress={() => setIsChoosingItem(true)}
          />
        ) : (
          <Button
            isCompact
            label={t('common.tryAgain')}
            onPress={() =>
              store.dispatch(photoUploadActions.retryUpload(upload.id))
            }
          />
        )}
        <Button
          isCompact
          variant="secondary"
          label={t('common.discard.confirm')}
          onPress={discardUpload}
        />
      </ButtonRow>
      {isChoosingItem && (
        <ItemPickerSheet
          title={t('inventory.photo.chooseItemTitle')}
          onSelect={item =>
            redirectPhoto(persistedStore, files, upload, item).catch(
              showErrorToast,
            )
          }
          onClose={() => setIsChoosingItem(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {gap: spacing.md, paddingBottom: spacing.md},
});
