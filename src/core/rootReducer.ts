import {combineSlices} from '@reduxjs/toolkit';
import {cartSlice} from '../screens/Cart/cart.slice';
import {pushSlice} from '../screens/Notifications/push.slice';
import {stocktakeSlice} from '../screens/Stocktake/stocktake.slice';
import {photoUploadsSlice} from '../sync/photos/photoUploads.slice';
import {queueSlice} from '../sync/queue/queue.slice';
import {syncStatusSlice} from '../sync/syncStatus.slice';

export const rootReducer = combineSlices(
  cartSlice,
  photoUploadsSlice,
  pushSlice,
  queueSlice,
  stocktakeSlice,
  syncStatusSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
