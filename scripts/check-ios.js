// Checks the iOS project and the production bundle offline, with no Mac and no Xcode.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { BUNDLE_CHECKS } from './ios/bundleChecks';
import { exportBundle } from './ios/exportBundle';
import { prebuildProject } from './ios/prebuildProject';
import { PROJECT_CHECKS } from './ios/projectChecks';

function runChecks(checks, subject) {
  for (const [title, check] of Object.entries(checks)) {
    try {
      check(subject);
      console.log(`ok    ${title}`);
    } catch (error) {
      console.log(`FAIL  ${title}\n${error.message.replace(/^/gm, '        ')}`);
      process.exitCode = 1;
    }
  }
}

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'takings-ios-'));
try {
  runChecks(PROJECT_CHECKS, prebuildProject(join(temporaryDirectory, 'project')));

  const bundle = exportBundle(join(temporaryDirectory, 'export'));
  runChecks(BUNDLE_CHECKS, bundle);
  const format = bundle.isBytecode ? 'Hermes bytecode' : 'JavaScript (no Hermes compiler here)';
  console.log(`${format}: ${(bundle.bytes.length / 1e6).toFixed(2)} MB`);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
