// Each check takes the result of `exportBundle`, and throws if it fails.
import assert from 'node:assert/strict';

import { TEST_CREDENTIAL } from '../../dev/appStoreConnect/testKey';

const TOOLING_PATH_PATTERN = /^\/(dev|e2e|scripts|test)\//;

export const BUNDLE_CHECKS = {
  'the bundle has no module from dev/, e2e/, scripts/ or test/'({ sourceMap: { sources } }) {
    assert.ok(sources.includes('/app/App.jsx'), 'sourceMap.sources lacks "/app/App.jsx".');
    assert.deepEqual(
      sources.filter((source) => TOOLING_PATH_PATTERN.test(source)),
      [],
    );
  },

  'the bundle does not contain the test key'({ bytes }) {
    const base64Lines = TEST_CREDENTIAL.privateKeyPem.split('\n').slice(1, -1);
    assert.deepEqual(
      base64Lines.filter((line) => bytes.includes(line)),
      [],
    );
  },
};
