import {useNavigation} from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import {useTranslation} from 'react-i18next';
import {IconTile, ListRow, PendingPill} from '../../components';
import {expandCases, type Kit, listKitShoots} from '../../domain/kits';
import {
  useDataSelector,
  useIsNarrow,
  useIsPending,
  useToday,
} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {KitStatePill} from './KitStatePill';

export function KitRow({kit}: {kit: Kit}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const isPending = useIsPending(kit.id);
  const itemCount = useDataSelector(
    data => expandCases(data.items, kit.itemIds).length,
  );
  const nextShoot = useDataSelector(
    data => listKitShoots(data, kit.id, today)[0],
  );
  return (
    <ListRow
      title={kit.name}
      subtitle={[t('common.itemCount', {count: itemCount}), nextShoot?.name]}
      leading={!isNarrow && <IconTile icon={Briefcase} />}
      trailing={
        isPending ? (
          <PendingPill />
        ) : (
          itemCount > 0 && <KitStatePill state={kit.state} />
        )
      }
      onPress={() => navigation.navigate(RouteName.KitEdit, {kitId: kit.id})}
    />
  );
}
