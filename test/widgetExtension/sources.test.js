import { ExtensionStorage } from '@bacons/apple-targets';

import { FAMILIES } from '../../app/domain/widgets/widgetConfig';
import { widgetStore } from '../../app/services/device/widgetStore';

import { listNodeTexts, parseSwiftFiles, SWIFT_FILE_NAMES } from './swiftSources';

jest.mock('@bacons/apple-targets');
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.config') }));

const WIDGET_FAMILIES = {
  small: 'systemSmall',
  medium: 'systemMedium',
  large: 'systemLarge',
  circular: 'accessoryCircular',
  rectangular: 'accessoryRectangular',
  inline: 'accessoryInline',
};

let rootNodes;

beforeAll(async () => {
  rootNodes = await parseSwiftFiles();
});

function listAllNodeTexts(nodeType) {
  return Object.values(rootNodes).flatMap((rootNode) => listNodeTexts(rootNode, nodeType));
}

function findIdentifiers(pattern) {
  const identifiers = listAllNodeTexts(['simple_identifier', 'type_identifier']);
  return identifiers.filter((identifier) => pattern.test(identifier));
}

function getStructText(name) {
  return listAllNodeTexts('class_declaration').find((text) => text.includes(`struct ${name}:`));
}

test.each(SWIFT_FILE_NAMES)('%s parses without errors', (name) => {
  expect(listNodeTexts(rootNodes[name], 'ERROR')).toEqual([]);
  expect(rootNodes[name].hasError).toBe(false);
});

test('the extension reads the key that the app writes', () => {
  widgetStore.saveSnapshots('[]');

  const [key] = ExtensionStorage.prototype.set.mock.lastCall;
  const { text } = rootNodes['SnapshotStore.swift'];
  expect(text).toContain(`let snapshotsKey = "${key}"`);
  expect(text).toContain('.string(forKey: snapshotsKey)');
});

test('the extension imports only Foundation and the widget frameworks', () => {
  expect(new Set(listAllNodeTexts('import_declaration'))).toEqual(
    new Set(['import AppIntents', 'import Foundation', 'import SwiftUI', 'import WidgetKit']),
  );
});

test('the extension has no network code', () => {
  expect(findIdentifiers(/URLSession|URLRequest|URLConnection|AsyncImage|^contentsOf$/)).toEqual(
    [],
  );
});

test('the extension has no keychain code', () => {
  expect(findIdentifiers(/^k?Sec[A-Z]/)).toEqual([]);
});

test('the extension formats no number or date', () => {
  expect(findIdentifiers(/Formatter$|^format(ted)?$|^specifier$/)).toEqual([]);
});

test('the extension sets one widgetURL', () => {
  expect(findIdentifiers(/^widgetURL$/)).toHaveLength(1);
});

describe.each(Object.entries(FAMILIES))('the %s family', (family, { label }) => {
  test('has a widget in the bundle', () => {
    expect(getStructText('TakingsWidgets')).toContain(`${label}Widget()`);
  });

  test('pairs its intent with its WidgetFamily', () => {
    expect(getStructText(`${label}Widget`)).toContain(
      `intent: ${label}StyleIntent.self, widgetFamily: .${WIDGET_FAMILIES[family]}`,
    );
  });

  test('loads the snapshots of that family', () => {
    expect(getStructText(`${label}StyleIntent`)).toContain(`family: SnapshotFamily = .${family}`);
  });

  test('has a "Style" picker that lists only its own styles', () => {
    const providerName = `${label}StyleOptionsProvider`;
    expect(getStructText(`${label}StyleIntent`)).toContain(
      `@Parameter(title: "Style", optionsProvider: ${providerName}())`,
    );
    expect(getStructText(providerName)).toContain(`listStyles(family: .${family})`);
  });
});
