import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  isRunning: false,
  /** `{ completedCount, totalCount }`, once the requests are planned. */
  progress: null,
  /** Epoch milliseconds at which a rate limit pause ends. */
  pausedUntil: null,
  /** `{ kind, detail }` of the last sync's failure. */
  error: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    startSync: () => ({ ...initialState, isRunning: true }),
    setSyncProgress: (state, { payload }) => ({ ...state, progress: payload }),
    setSyncPause: (state, { payload }) => ({ ...state, pausedUntil: payload }),
    endSync: (state, { payload = null }) => ({ ...initialState, error: payload }),
  },
});

export const { startSync, setSyncProgress, setSyncPause, endSync } = syncSlice.actions;

export const selectIsSyncing = (state) => state.sync.isRunning;
