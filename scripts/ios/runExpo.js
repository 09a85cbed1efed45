import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT_DIRECTORY = join(__dirname, '../..');

/** Runs the Expo CLI offline. Its output appears only in the error thrown if it fails. */
export function runExpo(args, projectDirectory) {
  execFileSync('npx', ['expo', ...args], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
