import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface PushState {
  /** Identifies this installation to the server. */
  token: string | null;
  /** The unread notifications that this phone has delivered. */
  deliveredIds: string[];
}

const initialState: PushState = {token: null, deliveredIds: []};

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    setToken(state, {payload}: PayloadAction<string>) {
      state.token = payload;
    },
    setDeliveredIds(state, {payload}: PayloadAction<string[]>) {
      state.deliveredIds = payload;
    },
  },
});

export const pushActions = pushSlice.actions;
