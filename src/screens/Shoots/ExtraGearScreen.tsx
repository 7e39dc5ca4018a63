import {useNavigation} from '@react-navigation/native';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  HeaderButton,
  ItemRow,
  ListScreen,
  MissingRecordScreen,
  SyncPill,
} from '../../components';
import type {Shoot} from '../../domain/shoots';
import {useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {buildSection} from '../../utils/listSections';
import {useExtraGear} from './useExtraGear';

export function ExtraGearScreen({route}: ScreenProps<RouteName.ExtraGear>) {
  const {t} = useTranslation();
  const shoot = useRecord('shoots', route.params.shootId);
  return shoot ? (
    <ExtraGearList shoot={shoot} />
  ) : (
    <MissingRecordScreen title={t('shoots.extraGear.title')} />
  );
}

function ExtraGearList({shoot}: {shoot: Shoot}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {extraItems, scanExtraGear, returnAll} = useExtraGear(shoot);
  return (
    <ListScreen
      title={t('shoots.extraGear.title')}
      actions={
        <>
          <SyncPill isHiddenWhenSynced />
          <HeaderButton
            icon={Plus}
            label={t('shoots.extraGear.add')}
            onPress={scanExtraGear}
          />
        </>
      }
      rows={buildSection(shoot.name, extraItems)}
      renderRow={item => <ItemRow item={item} />}
      emptyState={
        <EmptyState
          icon={PackageCheck}
          title={t('shoots.extraGear.nothingOut')}
          hint={t('shoots.extraGear.emptyHint')}
          action={{label: t('shoots.extraGear.add'), onPress: scanExtraGear}}
        />
      }
      footer={
        extraItems.length > 0 && (
          <Button
            label={t('shoots.extraGear.returnAll')}
            onPress={async () => (await returnAll()) && navigation.goBack()}
          />
        )
      }
    />
  );
}
