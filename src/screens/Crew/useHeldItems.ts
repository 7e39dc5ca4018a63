import {useMemo} from 'react';
import {listHeldItems} from '../../domain/heldItems';
import type {Item} from '../../domain/records';
import {useCollection} from '../../hooks';

export function useHeldItems(personId: string): Item[] {
  const items = useCollection('items');
  const checkouts = useCollection('checkouts');
  return useMemo(
    () => listHeldItems({items, checkouts}, personId),
    [items, checkouts, personId],
  );
}
