import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {MissingRecordScreen} from '../../components';
import {getKitProgress} from '../../domain/kitProgress';
import {useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {KitTransfer} from './KitTransfer';
import {useKitData} from './useKitData';

/** One kit on one shoot: its list, to pick up or to return. */
export function ShootKitScreen({route}: ScreenProps<RouteName.ShootKit>) {
  const {t} = useTranslation();
  const {shootId, kitId, action} = route.params;
  const data = useKitData();
  const shoot = useRecord('shoots', shootId);
  const kit = data.kits.get(kitId);
  const progress = useMemo(
    () => kit && getKitProgress(data, shootId, kit),
    [data, shootId, kit],
  );
  if (!shoot || !progress) {
    return <MissingRecordScreen title={t('kits.kit')} />;
  }
  const defaultAction = progress.outItems.length > 0 ? 'return' : 'pickUp';
  return (
    <KitTransfer
      shoot={shoot}
      progress={progress}
      initialAction={
        action === 'pickUp' || action === 'return' ? action : defaultAction
      }
    />
  );
}
