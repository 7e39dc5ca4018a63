import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Nfc from 'lucide-react-native/icons/nfc';
import Wrench from 'lucide-react-native/icons/wrench';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  ButtonRow,
  Card,
  ItemStatusPill,
  ItemThumbnail,
  LabelledValue,
  Pill,
  Text,
} from '../../components';
import {usePhotoSource} from '../../components/Photo';
import type {Item} from '../../domain/records';
import {useIsNarrow, useIsNfcSupported} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {createStyles, spacing} from '../../theme';
import {PhotoViewer} from '../Photos/PhotoViewer';

const PHOTO_SIZE = 120;
const PHOTO_BORDER_WIDTH = 6;
// The photo rises this far above the card.
const PHOTO_OFFSET = 66;
// Below this width, three buttons with icons do not fit in one row.
const MIN_WIDTH_FOR_BUTTON_ICONS = 375;

export function ItemSummaryCard({item}: {item: Item}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isNfcSupported = useIsNfcSupported();
  const isNarrow = useIsNarrow(MIN_WIDTH_FOR_BUTTON_ICONS);
  const photoSource = usePhotoSource(item);
  const itemId = item.id;
  const thumbnail = <ItemThumbnail item={item} size={PHOTO_SIZE} />;

  return (
    <View>
      <View style={styles.photoFrame}>
        {photoSource ? (
          <PhotoViewer title={item.name} source={photoSource}>
            {thumbnail}
          </PhotoViewer>
        ) : (
          thumbnail
        )}
      </View>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Text role="heading" variant="headline" align="center">
            {item.name}
          </Text>
          <View style={styles.pills}>
            <ItemStatusPill item={item} />
            {!!item.nfcUid && (
              <Pill
                tone="info"
                icon={Nfc}
                label={t('inventory.detail.nfcLinked')}
              />
            )}
          </View>
        </View>
        <View style={styles.values}>
          <LabelledValue label={t('common.assetTag')} value={item.assetTag} />
          <LabelledValue
            label={t('inventory.fields.serial')}
            value={item.serial}
          />
          <LabelledValue
            label={t('inventory.fields.location')}
            value={item.location}
          />
        </View>
        <ButtonRow>
          <Button
            isCompact
            variant="secondary"
            icon={isNarrow ? undefined : FileText}
            label={t('inventory.detail.note')}
            onPress={() =>
              navigation.navigate(RouteName.ItemNotes, {
                itemId,
                isWriting: true,
              })
            }
          />
          {isNfcSupported && (
            <Button
              isCompact
              variant="secondary"
              icon={isNarrow ? undefined : Nfc}
              label={t('inventory.detail.writeTag')}
              onPress={() => navigation.navigate(RouteName.NfcWrite, {itemId})}
            />
          )}
          <Button
            isCompact
            variant="secondary"
            icon={isNarrow ? undefined : Wrench}
            label={t('inventory.detail.repair')}
            onPress={() => navigation.navigate(RouteName.RepairEdit, {itemId})}
          />
        </ButtonRow>
      </Card>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  photoFrame: {
    zIndex: 1,
    alignSelf: 'center',
    padding: PHOTO_BORDER_WIDTH,
    borderRadius: 40,
    backgroundColor: colors.card,
  },
  card: {
    marginTop: PHOTO_OFFSET - PHOTO_SIZE - 2 * PHOTO_BORDER_WIDTH,
    paddingTop: PHOTO_SIZE + 2 * PHOTO_BORDER_WIDTH - PHOTO_OFFSET + spacing.xs,
  },
  heading: {gap: 6},
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  values: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
}));
