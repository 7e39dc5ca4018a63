import {useMemo} from 'react';
import {
  classifyItems,
  getExpectedItems,
  groupIdsByOutcome,
} from '../../domain/stocktakes';
import {useAppDispatch, useAppSelector, useCollection} from '../../hooks';
import {stocktakeActions, type StocktakeDraft} from './stocktake.slice';

/** Leaves out a draft whose result was queued just before the app was killed. */
export function useDrafts(): StocktakeDraft[] {
  const drafts = useAppSelector(state => state.stocktake.drafts);
  const stocktakes = useCollection('stocktakes');
  return useMemo(
    () => Object.values(drafts).filter(({id}) => !stocktakes.get(id)),
    [drafts, stocktakes],
  );
}

export function useDraft(id: string): StocktakeDraft | undefined {
  return useAppSelector(state => state.stocktake.drafts[id]);
}

/** The outcomes follow the replica, so an item that goes out during the count is not missing. */
export function useCount({id, name, caseId, countedIds}: StocktakeDraft) {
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
