import ImageIcon from 'lucide-react-native/icons/image';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  ButtonRow,
  ListRow,
  Notice,
  PendingPill,
  RowCard,
  SectionHeader,
  showErrorToast,
  useConfirm,
} from '../../components';
import {PhotoTile} from '../../components/items/ItemThumbnail';
import {useAppSelector, useDevice, useSession} from '../../hooks';
import {dequeuePhoto} from '../../sync/photos/photoQueue';
import {
  type PhotoUpload,
  photoUploadActions,
} from '../../sync/photos/photoUploads.slice';
import {spacing} from '../../theme';
import {formatDateTime} from '../../utils/dates';
import {getErrorText} from '../../utils/errors';

/** The photo queue, for the Sync screen. It renders nothing while the queue is empty. */
export function PhotoUploadsSection() {
  const {t} = useTranslation();
  const uploads = useAppSelector(state => state.photoUploads);
  if (uploads.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('inventory.photo.uploads')} />
      <RowCard>
        {uploads.map(upload => (
          <PhotoUploadRow key={upload.id} upload={upload} />
        ))}
      </RowCard>
    </>
  );
}

function PhotoUploadRow({upload}: {upload: PhotoUpload}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {files} = useDevice();
  const {persistedStore, store} = useSession();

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
    <View>
      <ListRow
        title={t(
          upload.file ? 'inventory.photo.upload' : 'inventory.photo.removal',
          {name: upload.subject},
        )}
        subtitle={formatDateTime(upload.createdAt)}
        leading={<PhotoTile source={upload.file} icon={ImageIcon} />}
        trailing={!upload.errorCode && <PendingPill />}
      />
      {!!upload.errorCode && (
        <View style={styles.failure}>
          <Notice tone="danger" text={getErrorText({code: upload.errorCode})} />
          <ButtonRow>
            <Button
              isCompact
              label={t('common.tryAgain')}
              onPress={() =>
                store.dispatch(photoUploadActions.retryUpload(upload.id))
              }
            />
            <Button
              isCompact
              variant="secondary"
              label={t('common.discard.confirm')}
              onPress={discardUpload}
            />
          </ButtonRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {gap: spacing.md, paddingBottom: spacing.md},
});
