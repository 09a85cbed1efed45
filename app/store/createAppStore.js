import { configureStore } from '@reduxjs/toolkit';

import { reportsApi } from './reportsApi';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { syncSlice } from './syncSlice';
import { widgetConfigsSlice } from './widgetConfigsSlice';

/** Thunks receive `services` as their third argument. The credential never enters the store. */
export function createAppStore(services) {
  return configureStore({
    reducer: {
      session: sessionSlice.reducer,
      settings: settingsSlice.reducer,
      sync: syncSlice.reducer,
      widgetConfigs: widgetConfigsSlice.reducer,
      reports: reportsApi.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks walk every chart series on each of a sync's hundreds of actions.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(reportsApi.middleware),
  });
}
