import { parseStatsUrl } from '../domain/links';
import { getScopeName } from '../domain/scopes';
import { listApps } from '../services/database/apps';
import { saveSettings } from '../services/settings';
import { publishSnapshots } from '../services/widgets/publishSnapshots';

import { showErrorToast } from './sessionSlice';
import { mergeSettings } from './settingsSlice';

const SAVE_FAILURE_TEXT = 'That setting couldn’t be saved. Try again.';

/** Shows `changes` at once, and undoes them if they cannot be stored. */
export const updateSettings = (changes) => async (dispatch, getState, services) => {
  const { settings } = getState();
  const previousValues = Object.fromEntries(
    Object.keys(changes).map((name) => [name, settings[name]]),
  );
  dispatch(mergeSettings(changes));
  try {
    await saveSettings(services, changes);
    if (changes.displayCurrency) await publishSnapshots(services);
  } catch {
    dispatch(mergeSettings(previousValues));
    dispatch(showErrorToast(SAVE_FAILURE_TEXT));
  }
};

/** Changes `isReminderOn` or `reminderTime`, and schedules or cancels the notification to match. */
export const updateReminder =
  (changes) =>
  async (dispatch, getState, { reminders }) => {
    const { isReminderOn, reminderTime } = { ...getState().settings, ...changes };
    try {
      await (isReminderOn ? reminders.schedule(reminderTime) : reminders.cancel());
    } catch {
      dispatch(showErrorToast(SAVE_FAILURE_TEXT));
      return;
    }
    await dispatch(updateSettings(changes));
  };

/** Selects a widget link's period and scope. A malformed link or an unknown app changes nothing. */
export const applyStatsLink =
  (url) =>
  async (dispatch, getState, { storage }) => {
    const link = parseStatsUrl(url);
    if (!link) return;
    const apps = await storage.read(getState().settings.mode, listApps);
    if (getScopeName(link.scope, apps) !== null) await dispatch(updateSettings(link));
  };
