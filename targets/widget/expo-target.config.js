const APP_GROUPS_KEY = 'com.apple.security.application-groups';

// The extension has the app group and nothing else: it cannot reach the keychain item.
module.exports = (config) => ({
  type: 'widget',
  name: 'TakingsWidget',
  displayName: 'Takings',
  bundleIdentifier: '.widget',
  deploymentTarget: '17.0',
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
