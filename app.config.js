const { version } = require('./package.json');

const bundleIdentifier = process.env.TAKINGS_BUNDLE_ID ?? 'com.takings.app';
// targets/widget/SnapshotStore.swift derives the same name from the extension's bundle ID.
const appGroup = `group.${bundleIdentifier}`;

module.exports = {
  name: 'Takings',
  slug: 'takings',
  scheme: 'takings',
  version,
  platforms: ['ios'],
  // iPhone only: an iPad app that supports Split View gets every orientation.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  extra: { appGroup },
  ios: {
    bundleIdentifier,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    icon: {
      light: './assets/icon/light.png',
      dark: './assets/icon/dark.png',
      tinted: './assets/icon/tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [appGroup] },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          // The app's own defaults, and those that it shares with its widget extension.
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
  },
  plugins: [
    // Mods run in reverse order, so these two come first to remove what the other plugins add.
    './plugins/withLocalNotificationsOnly',
    './plugins/withoutBackgroundFetch',
    '@bacons/apple-targets',
    'expo-background-task',
    // An app built with Xcode 27 crashes at launch unless it adopts the scene life cycle.
    // JavaScript then starts with the scene, so a background task runs only in a suspended app.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        // These are the theme's background colours, so that the first screen replaces it unnoticed.
        backgroundColor: '#F8FAFC',
        image: './assets/icon/splash.png',
        imageWidth: 120,
        dark: { backgroundColor: '#0B0F14', image: './assets/icon/splash.png' },
      },
    ],
  ],
};
