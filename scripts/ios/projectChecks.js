// Each check takes the result of `prebuildProject`, and throws if it fails.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

const isSwiftFile = (name) => name.endsWith('.swift');

export const PROJECT_CHECKS = {
  'the widget target is a WidgetKit extension for iOS 17'({ widget }) {
    const { NSExtensionPointIdentifier } = widget.infoPlist.NSExtension;
    assert.equal(NSExtensionPointIdentifier, 'com.apple.widgetkit-extension');
    assert.equal(widget.getSetting('IPHONEOS_DEPLOYMENT_TARGET'), '17.0');
  },

  'the app depends on the widget target'({ objects, app, widget }) {
    assert.deepEqual(
      app.dependencies.map(({ value }) => objects.PBXTargetDependency[value].target),
      [widget.id],
    );
  },

  // A synchronized group compiles every file in its directory, except those it lists.
  'the widget target compiles every Swift file in targets/widget'({ objects, widget }) {
    const [{ value: groupId }] = widget.fileSystemSynchronizedGroups;
    const group = objects.PBXFileSystemSynchronizedRootGroup[groupId];
    const excludedNames = group.exceptions.flatMap(
      ({ value }) =>
        objects.PBXFileSystemSynchronizedBuildFileExceptionSet[value].membershipExceptions,
    );
    assert.equal(group.path, basename(widget.sourceDirectory));
    assert.notDeepEqual(readdirSync(widget.sourceDirectory).filter(isSwiftFile), []);
    assert.deepEqual(excludedNames.filter(isSwiftFile), []);
  },

  'both targets have the app group that SnapshotStore.swift derives'({ app, widget }) {
    const components = widget.getSetting('PRODUCT_BUNDLE_IDENTIFIER').split('.');
    const expectedGroups = [`group.${components.slice(0, -1).join('.')}`];
    assert.deepEqual(app.entitlements[APP_GROUPS_KEY], expectedGroups);
    assert.deepEqual(widget.entitlements[APP_GROUPS_KEY], expectedGroups);
  },

  'the widget has no other entitlement'({ widget }) {
    assert.deepEqual(Object.keys(widget.entitlements), [APP_GROUPS_KEY]);
  },

  'the app has no push entitlement, nor any other'({ app }) {
    assert.deepEqual(Object.keys(app.entitlements), [APP_GROUPS_KEY]);
  },

  'the background task identifier is permitted'({ app }) {
    assert.deepEqual(app.infoPlist.BGTaskSchedulerPermittedIdentifiers, [
      'com.expo.modules.backgroundtask.processing',
    ]);
  },

  'the only background mode is processing'({ app }) {
    assert.deepEqual(app.infoPlist.UIBackgroundModes, ['processing']);
  },

  'neither target has a permission string'({ app, widget }) {
    const keys = Object.keys({ ...app.infoPlist, ...widget.infoPlist });
    assert.deepEqual(
      keys.filter((key) => key.endsWith('UsageDescription')),
      [],
    );
  },

  'both privacy manifests declare no collected data and no tracking'({ app, widget }) {
    for (const { privacyManifest } of [app, widget]) {
      assert.equal(privacyManifest.NSPrivacyTracking, false);
      assert.deepEqual(privacyManifest.NSPrivacyTrackingDomains, []);
      assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
    }
  },

  'iPad has all four orientations and Split View'({ app }) {
    assert.equal(app.getSetting('TARGETED_DEVICE_FAMILY'), '1,2');
    assert.equal(app.infoPlist.UIRequiresFullScreen, false);
    assert.deepEqual(app.infoPlist['UISupportedInterfaceOrientations~ipad'].toSorted(), [
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  },

  'the app adopts the scene life cycle that Xcode 27 requires'({ app }) {
    assert.ok(app.infoPlist.UIApplicationSceneManifest, 'UIApplicationSceneManifest is missing.');
  },

  'the app opens takings:// links'({ app }) {
    const schemes = app.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
    assert.ok(schemes.includes('takings'), `CFBundleURLSchemes is [${schemes}].`);
  },
};
