import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Cart, ReturnCondition} from '../../domain/cart';

const EMPTY_CART: Cart = {
  mode: 'checkout',
  itemIds: [],
  skippedItemIds: [],
  expectedHolderIds: {},
  returnNotes: {},
  assignee: null,
  shootId: null,
  dueAt: null,
};

export const cartSlice = createSlice({
  name: 'cart',
  initialState: EMPTY_CART,
  reducers: {
    addItem(cart, {payload: itemId}: PayloadAction<string>) {
      cart.itemIds = [itemId, ...cart.itemIds.filter(id => id !== itemId)];
    },
    removeItem(cart, {payload: itemId}: PayloadAction<string>) {
      if (cart.itemIds.includes(itemId)) {
        cart.itemIds = cart.itemIds.filter(id => id !== itemId);
      } else {
        cart.skippedItemIds.push(itemId);
      }
      if (cart.itemIds.length === 0) {
        cart.skippedItemIds = [];
      }
      delete cart.expectedHolderIds[itemId];
      delete cart.returnNotes[itemId];
    },
    takeOverItems(cart, action: PayloadAction<Cart['expectedHolderIds']>) {
      Object.assign(cart.expectedHolderIds, action.payload);
    },
    setReturnNote(
      cart,
      action: PayloadAction<{
        itemId: string;
        condition: ReturnCondition;
        issue: string;
      }>,
    ) {
      const {itemId, ...note} = action.payload;
      cart.returnNotes[itemId] = note;
    },
    changeCart: (cart, action: PayloadAction<Partial<Cart>>) => ({
      ...cart,
      ...action.payload,
    }),
    /** Starts a new cart with the given values. */
    resetCart: (_, action: PayloadAction<Partial<Cart>>) => ({
      ...EMPTY_CART,
      ...action.payload,
    }),
  },
});

export const cartActions = cartSlice.actions;
