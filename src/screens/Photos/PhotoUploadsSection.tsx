import ImageIcon from 'lucide-react-native/icons/image';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListRow, PendingPill, RowCard, SectionHeader} from '../../components';
import {PhotoTile} from '../../components/items/ItemThumbnail';
import {useAppSelector} from '../../hooks';
import {formatDateTime} from '../../utils/dates';
import {FailedUploadView} from './FailedUploadView';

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
          <View key={upload.id}>
            <ListRow
              title={t(
                upload.file
                  ? 'inventory.photo.upload'
                  : 'inventory.photo.removal',
                {name: upload.subject},
              )}
              subtitle={formatDateTime(upload.createdAt)}
              leading={<PhotoTile source={upload.file} icon={ImageIcon} />}
              trailing={!upload.errorCode && <PendingPill />}
            />
            {!!upload.errorCode && <FailedUploadView upload={upload} />}
          </View>
        ))}
      </RowCard>
    </>
  );
}
