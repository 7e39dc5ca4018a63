import {useMemo} from 'react';
import {
  type KitData,
  type KitProgress,
  listKitProgress,
} from '../../domain/kitProgress';
import type {Shoot} from '../../domain/shoots';
import {useCollection} from '../../hooks';

export function useKitData(): KitData {
  const items = useCollection('items');
  const checkouts = useCollection('checkouts');
  const kits = useCollection('kits');
  const shootKits = useCollection('shootKits');
  return useMemo(
    () => ({items, checkouts, kits, shootKits}),
    [items, checkouts, kits, shootKits],
  );
}

export function useShootKits(shoot: Shoot): KitProgress[] {
  const data = useKitData();
  return useMemo(() => listKitProgress(data, shoot), [data, shoot]);
}
