import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PersonType} from '../../domain/records';

export type CartMode = 'checkout' | 'return';

export type ReturnCondition = 'undamaged' | 'damaged' | 'missing';

export interface Cart {
  mode: CartMode;
  /** What the user scanned or chose, newest first. A case stands for its contents too. */
  itemIds: string[];
  /** The holder whom the user agreed to take an item over from, by item id. */
  expectedHolderIds: Record<string, string>;
  /** Only for items that are not simply undamaged, by item id. */
  returnNotes: Record<string, {condition: ReturnCondition; issue: string}>;
  /** Null stands for the signed-in member. */
  assignee: {type: PersonType; id: string} | null;
  shootId: string | null;
  dueAt: string | null;
}

export const EMPTY_CART: Cart = {
  mode: 'checkout',
  itemIds: [],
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
      cart.itemIds = cart.itemIds.filter(id => id !== itemId);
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
