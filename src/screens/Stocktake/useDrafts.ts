import {useMemo} from 'react';
import {useAppSelector, useCollection} from '../../hooks';
import {type StocktakeDraft} from './stocktake.slice';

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
