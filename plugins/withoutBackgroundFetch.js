const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager adds the `fetch` background mode, but the refresh task uses `processing`. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (infoPlistConfig) => {
    const infoPlist = infoPlistConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return infoPlistConfig;
  });
};
