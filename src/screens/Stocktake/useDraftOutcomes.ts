import {useMemo} from 'react';
import {
  classifyItems,
  getExpectedItems,
  groupIdsByOutcome,
} from '../../domain/stocktakes';
import {useAppDispatch, useCollection} from '../../hooks';
import {stocktakeActions, type StocktakeDraft} from './stocktake.slice';

/** The outcomes follow the replica, so an item that goes out during the count is not missing. */
export function useDraftOutcomes({
  id,
  name,
  caseId,
  countedIds,
}: StocktakeDraft) {
  const items = useCollection('items');
  const dispatch = useAppDispatch();
  const expectedItems = useMemo(
    () => getExpectedItems(items, {name, caseId}),
    [items, name, caseId],
  );
  const outcomes = useMemo(
    () => classifyItems(items, expectedItems, countedIds),
    [items, expectedItems, countedIds],
  );
  const groups = useMemo(() => groupIdsByOutcome(outcomes), [outcomes]);
  const setCounted = (itemIds: string[], isCounted: boolean) => {
    dispatch(stocktakeActions.setCounted({id, itemIds, isCounted}));
  };
  return {items, expectedItems, outcomes, groups, setCounted};
}
