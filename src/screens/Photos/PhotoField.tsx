import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet, View} from 'react-native';
import {
  ActionSheet,
  Button,
  Card,
  ListRow,
  Notice,
  showErrorToast,
} from '../../components';
import {PhotoTile} from '../../components/items/ItemThumbnail';
import {PermissionDeniedError} from '../../device/pickers';
import {useDevice} from '../../hooks';
import {spacing} from '../../theme';
import type {PhotoDraft} from './usePhotoDraft';

type PickerSource = 'camera' | 'library';

const PREVIEW_SIZE = 72;

export function PhotoField({draft}: {draft: PhotoDraft}) {
  const {t} = useTranslation();
  const {photoPicker} = useDevice();
  const [isChoosing, setIsChoosing] = useState(false);
  const [deniedSource, setDeniedSource] = useState<PickerSource | null>(null);

  const pickPhoto = async (source: PickerSource) => {
    setDeniedSource(null);
    try {
      const file = await photoPicker.pickPhoto(source);
      if (file) {
        draft.setFile(file);
      }
    } catch (error) {
      if (error instanceof PermissionDeniedError) {
        setDeniedSource(source);
      } else {
        showErrorToast({code: 'photo_unreadable'});
      }
    }
  };

  return (
    <Card style={styles.card}>
      <ListRow
        title={t(
          draft.source ? 'inventory.photo.change' : 'inventory.photo.add',
        )}
        subtitle={t('inventory.photo.hint')}
        leading={
          <PhotoTile source={draft.source} icon={Camera} size={PREVIEW_SIZE} />
        }
        onPress={() => setIsChoosing(true)}
      />
      {deniedSource && (
        <View style={styles.denial}>
          <Notice
            tone="warning"
            text={t(`inventory.photo.denied.${deniedSource}`)}
          />
          <Button
            isCompact
            variant="secondary"
            label={t('common.openSettings')}
            onPress={() => Linking.openSettings()}
          />
        </View>
      )}
      {isChoosing && (
        <ActionSheet
          title={t('inventory.photo.title')}
          actions={[
            {
              icon: Camera,
              label: t('inventory.photo.take'),
              onPress: () => pickPhoto('camera'),
            },
            {
              icon: Images,
              label: t('inventory.photo.choose'),
              onPress: () => pickPhoto('library'),
            },
            !!draft.source && {
              icon: Trash,
              label: t('inventory.photo.remove'),
              isDestructive: true,
              onPress: () => draft.setFile(null),
            },
          ]}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xs, gap: 0},
  denial: {gap: spacing.sm, paddingBottom: spacing.md},
});
