import {useNavigation} from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  IconTile,
  ListRow,
  RowCard,
  SectionHeader,
} from '../../components';
import {useCurrentMember} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {openScreen} from '../../navigation/tabs';
import {spacing} from '../../theme';
import {useOpenCart} from '../Cart/useOpenCart';
import {HeldItemRow} from '../Crew/HeldItemRow';
import {useHeldItems} from '../Crew/useHeldItems';

const PREVIEW_COUNT = 2;

export function HeldItemsSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {replaceCart} = useOpenCart();
  const heldItems = useHeldItems(useCurrentMember().id);

  if (heldItems.length === 0) {
    return (
      <>
        <SectionHeader title={t('home.withMe')} />
        <RowCard>
          <ListRow
            title={t('home.nothingHeld.title')}
            subtitle={t('home.nothingHeld.hint')}
            leading={<IconTile icon={ScanLine} />}
            onPress={() => navigation.navigate(RouteName.Scanner)}
          />
        </RowCard>
      </>
    );
  }

  return (
    <>
      <SectionHeader
        title={t('home.withMe')}
        action={{
          label: t('common.seeAll'),
          onPress: () =>
            openScreen(navigation, RouteName.Checkouts, {filter: 'mine'}),
        }}
      />
      <RowCard>
        {heldItems.slice(0, PREVIEW_COUNT).map(item => (
          <HeldItemRow key={item.id} item={item} />
        ))}
        <View style={styles.action}>
          <Button
            isCompact
            variant="secondary"
            icon={Undo2}
            label={t('home.returnMyGear')}
            onPress={() =>
              replaceCart({
                mode: 'return',
                itemIds: heldItems.map(item => item.id),
              })
            }
          />
        </View>
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({action: {paddingVertical: spacing.md}});
