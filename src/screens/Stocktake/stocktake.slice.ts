import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {StocktakeScope} from '../../domain/stocktakes';

/** A count in progress. It stays on this phone until it is finished. */
export interface StocktakeDraft extends StocktakeScope {
  id: string;
  /** Newest first. */
  countedIds: string[];
}

interface StocktakeState {
  drafts: Record<string, StocktakeDraft>;
}

const initialState: StocktakeState = {drafts: {}};

export const stocktakeSlice = createSlice({
  name: 'stocktake',
  initialState,
  reducers: {
    startDraft(state, action: PayloadAction<StocktakeScope & {id: string}>) {
      state.drafts[action.payload.id] = {...action.payload, countedIds: []};
    },
    setCounted(
      state,
      action: PayloadAction<{
        id: string;
        itemIds: string[];
        isCounted: boolean;
      }>,
    ) {
      const {id, itemIds, isCounted} = action.payload;
      const draft = state.drafts[id];
      if (draft) {
        const changedIds = new Set(itemIds);
        const otherIds = draft.countedIds.filter(
          itemId => !changedIds.has(itemId),
        );
        draft.countedIds = isCounted ? [...changedIds, ...otherIds] : otherIds;
      }
    },
    removeDraft(state, {payload: id}: PayloadAction<string>) {
      delete state.drafts[id];
    },
  },
});

export const stocktakeActions = stocktakeSlice.actions;
