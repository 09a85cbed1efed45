import { createSlice } from '@reduxjs/toolkit';

import { parseSettings } from '../domain/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: parseSettings({}),
  reducers: {
    mergeSettings: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { mergeSettings } = settingsSlice.actions;

export const selectSettings = (state) => state.settings;
export const selectIsDemo = (state) => state.settings.mode === 'demo';
