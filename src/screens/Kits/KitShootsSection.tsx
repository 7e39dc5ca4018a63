import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {RowCard, SectionHeader} from '../../components';
import {listKitShoots} from '../../domain/kits';
import {useCollection, useToday} from '../../hooks';
import {ShootRow} from '../Shoots/ShootRow';

const MAX_SHOOT_COUNT = 5;

export function KitShootsSection({kitId}: {kitId: string}) {
  const {t} = useTranslation();
  const shoots = useCollection('shoots');
  const shootKits = useCollection('shootKits');
  const today = useToday();
  const kitShoots = useMemo(
    () => listKitShoots({shoots, shootKits}, kitId, today),
    [shoots, shootKits, kitId, today],
  );
  if (kitShoots.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('kits.nextShoots')} />
      <RowCard>
        {kitShoots.slice(0, MAX_SHOOT_COUNT).map(shoot => (
          <ShootRow key={shoot.id} shoot={shoot} />
        ))}
      </RowCard>
    </>
  );
}
