import { widgetConfigSchema } from '../domain/widgets/widgetConfig';
import {
  deleteWidgetConfig,
  listWidgetConfigs,
  upsertWidgetConfig,
} from '../services/database/widgetConfigs';
import { publishSnapshots } from '../services/widgets/publishSnapshots';

import { showErrorToast } from './sessionSlice';
import { setWidgetConfigs } from './widgetConfigsSlice';

/** Runs `write(connection, services)`, then rebuilds the snapshots. Resolves to whether it worked. */
const changeConfigs = (write) => async (dispatch, getState, services) => {
  try {
    await services.storage.write('settings', (connection) => write(connection, services));
    dispatch(setWidgetConfigs(await services.storage.read('settings', listWidgetConfigs)));
    await publishSnapshots(services);
    return true;
  } catch {
    dispatch(showErrorToast('The widget couldn’t be saved. Try again.'));
    return false;
  }
};

/** Saves `config`, as a new one if it has no id. */
export const saveWidget = (config) =>
  changeConfigs((connection, { createId }) =>
    upsertWidgetConfig(
      connection,
      widgetConfigSchema.validateSync({ ...config, id: config.id ?? createId() }),
    ),
  );

export const deleteWidget = (id) =>
  changeConfigs((connection) => deleteWidgetConfig(connection, id));
