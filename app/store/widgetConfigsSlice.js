import { createSlice } from '@reduxjs/toolkit';

export const widgetConfigsSlice = createSlice({
  name: 'widgetConfigs',
  initialState: [],
  reducers: { setWidgetConfigs: (state, { payload }) => payload },
});

export const { setWidgetConfigs } = widgetConfigsSlice.actions;

export const selectWidgetConfigs = (state) => state.widgetConfigs;
