import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {PillProps} from '../components/Pill';
import {isOverdue} from '../domain/checkouts';
import {isParcelLate} from '../domain/parcels';
import {useCollection, useNow, useSyncCounts, useToday} from '../hooks';
import {isUnresolved} from '../sync/effects/repairEffects';
import type {Tone} from '../theme';
import {formatNumber} from '../utils/numbers';
import {RouteName} from './routeNames';
import type {SectionName} from './sections';

function buildBadge(
  count: number,
  tone: Tone,
  label = formatNumber(count),
): PillProps | undefined {
  return count > 0 ? {tone, label} : undefined;
}

/** Returns the counts that the side menu shows beside its sections. */
export function useSectionBadges(): Partial<Record<SectionName, PillProps>> {
  const {t} = useTranslation();
  const now = useNow();
  const today = useToday();
  const checkouts = useCollection('checkouts');
  const tickets = useCollection('tickets');
  const parcels = useCollection('parcels');
  const notifications = useCollection('notifications');
  const {attentionCount} = useSyncCounts();

  return useMemo(() => {
    const overdueCount = checkouts
      .getAll()
      .filter(checkout => isOverdue(checkout, now)).length;
    const lateCount = parcels
      .getAll()
      .filter(parcel => isParcelLate(parcel, today)).length;
    return {
      [RouteName.Checkouts]: buildBadge(
        overdueCount,
        'danger',
        t('navigation.overdueCount', {count: overdueCount}),
      ),
      [RouteName.Repairs]: buildBadge(
        tickets.getAll().filter(isUnresolved).length,
        'warning',
      ),
      [RouteName.Parcels]: buildBadge(
        lateCount,
        'danger',
        t('navigation.lateCount', {count: lateCount}),
      ),
      [RouteName.Notifications]: buildBadge(
        notifications.getAll().filter(({readAt}) => !readAt).length,
        'info',
      ),
      [RouteName.Sync]: buildBadge(attentionCount, 'danger'),
    };
  }, [
    attentionCount,
    checkouts,
    notifications,
    now,
    parcels,
    t,
    tickets,
    today,
  ]);
}
