import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface SyncStatus {
  /** `failing` means that the server answers, but with errors. */
  connection: 'connecting' | 'online' | 'offline' | 'failing';
  lastSyncedAt: string | null;
  /** The progress of a full pull, from 0 to 1. */
  fullPullProgress: number | null;
  isStorageFull: boolean;
}

const initialState: SyncStatus = {
  connection: 'connecting',
  lastSyncedAt: null,
  fullPullProgress: null,
  isStorageFull: false,
};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    setConnection(status, action: PayloadAction<SyncStatus['connection']>) {
      status.connection = action.payload;
    },
    setLastSyncedAt(status, action: PayloadAction<string | null>) {
      status.lastSyncedAt = action.payload;
    },
    setFullPullProgress(status, action: PayloadAction<number | null>) {
      status.fullPullProgress = action.payload;
    },
    setStorageFull(status, action: PayloadAction<boolean>) {
      status.isStorageFull = action.payload;
    },
  },
});

export const syncStatusActions = syncStatusSlice.actions;
