import {createSlice} from '@reduxjs/toolkit';

export const photoUploadsSlice = createSlice({
  name: 'photoUploads',
  initialState: {},
  reducers: {},
});
