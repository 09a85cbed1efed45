import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { IOSConfig } from 'expo/config-plugins';
import plist from 'plist';

import { ROOT_DIRECTORY, runExpo } from './runExpo';

const { getBuildConfigurationsForListId, getPbxproj, unquote } = IOSConfig.XcodeUtils;

const PREBUILD_INPUTS = ['app.config.js', 'assets', 'package.json', 'plugins', 'targets'];

function readTarget(xcodeProject, name, { iosDirectory, sourceDirectory }) {
  const readPlist = (...segments) => plist.parse(readFileSync(join(...segments), 'utf8'));
  const [id, target] = IOSConfig.Target.findNativeTargetByName(xcodeProject, name);
  const configurations = getBuildConfigurationsForListId(
    xcodeProject,
    target.buildConfigurationList,
  );

  /** Returns a build setting, which must be the same in Debug and Release. */
  function getSetting(key) {
    const values = new Set(configurations.map(([, { buildSettings }]) => buildSettings[key]));
    if (values.size !== 1) throw new Error(`${key} differs between configurations of ${name}.`);
    return unquote(String([...values][0]));
  }

  return {
    ...target,
    id,
    sourceDirectory,
    getSetting,
    infoPlist: readPlist(iosDirectory, getSetting('INFOPLIST_FILE')),
    entitlements: readPlist(iosDirectory, getSetting('CODE_SIGN_ENTITLEMENTS')),
    privacyManifest: readPlist(sourceDirectory, 'PrivacyInfo.xcprivacy'),
  };
}

/**
 * Generates the Xcode project in `projectDirectory`, and returns its objects and its two targets.
 * It works on a copy, because prebuild replaces any existing ios/ directory.
 */
export function prebuildProject(projectDirectory) {
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(ROOT_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(join(ROOT_DIRECTORY, 'node_modules'), join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--platform', 'ios', '--no-install'], projectDirectory);

  const xcodeProject = getPbxproj(projectDirectory);
  const iosDirectory = join(projectDirectory, 'ios');
  return {
    objects: xcodeProject.hash.project.objects,
    app: readTarget(xcodeProject, 'Takings', {
      iosDirectory,
      sourceDirectory: join(iosDirectory, 'Takings'),
    }),
    widget: readTarget(xcodeProject, 'TakingsWidget', {
      iosDirectory,
      sourceDirectory: join(projectDirectory, 'targets/widget'),
    }),
  };
}
