import {createSlice} from '@reduxjs/toolkit';

export const stocktakeSlice = createSlice({
  name: 'stocktake',
  initialState: {},
  reducers: {},
});
