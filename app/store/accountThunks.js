import { connectAccount, disconnectAccount, openAccount, switchMode } from '../services/account';
import { NewerSchemaError } from '../services/database/openDatabase';
import { listWidgetConfigs } from '../services/database/widgetConfigs';
import { loadSettings } from '../services/settings';

import { reportsApi } from './reportsApi';
import { mergeSession, showErrorToast } from './sessionSlice';
import { mergeSettings } from './settingsSlice';
import { updateReminder } from './settingsThunks';
import { endSync } from './syncSlice';
import { requestRefresh, refreshIfStale } from './syncThunks';
import { setWidgetConfigs } from './widgetConfigsSlice';

export const startApp = () => async (dispatch, getState, services) => {
  try {
    const { settings, hasCredential } = await openAccount(services);
    dispatch(setWidgetConfigs(await services.storage.read('settings', listWidgetConfigs)));
    dispatch(mergeSettings(settings));
    dispatch(mergeSession({ status: 'ready', hasCredential }));
    // A restored backup has the setting, but not the scheduled notification.
    if (settings.isReminderOn && (await services.reminders.hasPermission()))
      await dispatch(updateReminder({}));
  } catch (error) {
    dispatch(
      mergeSession({ status: error instanceof NewerSchemaError ? 'newerSchema' : 'failed' }),
    );
  }
};

/** Runs a change of key or mode, then shows whatever state it left. Resolves to whether it worked. */
const applyAccountChange = (change) => async (dispatch, getState, services) => {
  let isApplied = true;
  try {
    await change(services);
  } catch (error) {
    isApplied = false;
    dispatch(
      showErrorToast(
        error instanceof NewerSchemaError
          ? 'Your history is from a newer version. Update Takings to open it.'
          : 'That change couldn’t be saved. Free up some storage and try again.',
      ),
    );
  }
  const settings = await loadSettings(services);
  const hasCredential = (await services.keychain.getCredential()) !== null;
  dispatch(endSync());
  dispatch(mergeSession({ hasCredential }));
  dispatch(mergeSettings(settings));
  dispatch(reportsApi.util.resetApiState());
  return isApplied;
};

export const enterDemoMode = () => async (dispatch) => {
  if (await dispatch(applyAccountChange((services) => switchMode(services, 'demo')))) {
    await dispatch(requestRefresh());
  }
};

export const enterLiveMode = () => async (dispatch) => {
  if (await dispatch(applyAccountChange((services) => switchMode(services, 'live')))) {
    await dispatch(refreshIfStale());
  }
};

/** A plain thunk, because createAsyncThunk would put `credential` in an action. */
export const connectKey = (credential) =>
  applyAccountChange((services) => connectAccount(services, credential));

export const removeKey = () => applyAccountChange(disconnectAccount);
