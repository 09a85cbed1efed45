const preset = require('jest-expo/ios/jest-preset');

// These ship as ES modules only, so Jest must transform them.
const ES_MODULE_PACKAGES = [
  '@formatjs',
  '@noble',
  '@peculiar',
  '@reduxjs',
  'asn1js',
  'd3-',
  'immer',
  'internmap',
  'jose',
  'p-limit',
  'react-error-boundary',
  'react-redux',
  'yocto-queue',
];

const [presetPattern, ...otherPatterns] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  testTimeout: 120_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    presetPattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ...otherPatterns,
  ],
};
