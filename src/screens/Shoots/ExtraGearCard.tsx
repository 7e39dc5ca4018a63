import {useNavigation} from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {useTranslation} from 'react-i18next';
import {Button, ListRow, RowCard} from '../../components';
import type {Shoot} from '../../domain/shoots';
import {RouteName} from '../../navigation/routeNames';
import {useExtraGear} from './useExtraGear';

export function ExtraGearCard({shoot}: {shoot: Shoot}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {extraItems, scanExtraGear, returnAll} = useExtraGear(shoot);
  const count = extraItems.length;
  return (
    <RowCard>
      {count > 0 ? (
        <ListRow
          title={t('shoots.extraGear.title')}
          subtitle={t('shoots.extraGear.outCount', {count})}
          action={
            <Button
              isCompact
              variant="secondary"
              label={t('shoots.extraGear.returnAll')}
              onPress={returnAll}
            />
          }
          onPress={() =>
            navigation.navigate(RouteName.ExtraGear, {shootId: shoot.id})
          }
        />
      ) : (
        <ListRow
          title={t('shoots.extraGear.title')}
          subtitle={t('shoots.extraGear.nothingOut')}
          action={
            <Button
              isCompact
              variant="secondary"
              icon={ScanLine}
              label={t('common.add')}
              accessibilityLabel={t('shoots.extraGear.add')}
              onPress={scanExtraGear}
            />
          }
        />
      )}
    </RowCard>
  );
}
