import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    /** 'starting', 'ready', 'newerSchema' or 'failed'. */
    status: 'starting',
    hasCredential: false,
    isOnline: true,
    /** `{ text, isError }` while a toast is shown. */
    toast: null,
    /** How many widget and reminder taps have opened Stats. */
    externalLaunchCount: 0,
  },
  reducers: {
    mergeSession: (state, { payload }) => ({ ...state, ...payload }),
    showToast: (state, { payload }) => ({ ...state, toast: { text: payload, isError: false } }),
    showErrorToast: (state, { payload }) => ({ ...state, toast: { text: payload, isError: true } }),
    countExternalLaunch: (state) => ({
      ...state,
      externalLaunchCount: state.externalLaunchCount + 1,
    }),
    hideToast: (state) => ({ ...state, toast: null }),
  },
});

export const { mergeSession, showToast, showErrorToast, hideToast, countExternalLaunch } =
  sessionSlice.actions;

export const selectHasCredential = (state) => state.session.hasCredential;
