import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT_DIRECTORY, runExpo } from './runExpo';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

/** Exports the production bundle to `outputDirectory`, and returns it with its source map. */
export function exportBundle(outputDirectory) {
  // React Native's Hermes compiler for Linux is an x86-64 binary.
  const isBytecode = process.platform !== 'linux' || process.arch === 'x64';
  const options = ['--platform', 'ios', '--source-maps', '--output-dir', outputDirectory];
  runExpo(['export', ...options, ...(isBytecode ? [] : ['--no-bytecode'])], ROOT_DIRECTORY);

  const { fileMetadata } = readJson(join(outputDirectory, 'metadata.json'));
  const bundlePath = join(outputDirectory, fileMetadata.ios.bundle);
  return { isBytecode, bytes: readFileSync(bundlePath), sourceMap: readJson(`${bundlePath}.map`) };
}
