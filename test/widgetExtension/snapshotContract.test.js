import { createWidgetConfig, FAMILIES } from '../../app/domain/widgets/widgetConfig';
import { enterDemoMode } from '../../app/store/accountThunks';
import { saveWidget } from '../../app/store/widgetThunks';
import { launchApp, launchConnected, launchSynced, launchWithReports } from '../support/launchApp';
import { createDailyReport, YESTERDAY } from '../support/reportData';

import { decodeAsSwift } from './decodeAsSwift';
import { parseSwiftFiles, readSchema } from './swiftSources';

const LAYOUTS = Object.entries(FAMILIES).flatMap(([family, { isLockScreen }]) => [
  { family, style: 'summary' },
  ...(isLockScreen ? [] : ['periodic', 'accumulative']).map((series) => ({
    family,
    style: 'chart',
    series,
  })),
]);

async function launchDemo() {
  const app = await launchApp();
  await app.dispatch(enterDemoMode());
  return app;
}

const launchWithRefund = () => launchWithReports([createDailyReport(YESTERDAY, { units: -3 })]);

// `expected` shows that the scenario reached the state that it names.
const SCENARIOS = {
  complete: { launch: launchSynced, expected: { partial: false, message: null } },
  'one-day': {
    launch: launchSynced,
    config: { period: 'yesterday', series: 'periodic' },
    expected: { shortPeriodText: '1d' },
  },
  partial: { launch: launchSynced, config: { period: 'last60Days' }, expected: { partial: true } },
  negative: { launch: launchWithRefund, expected: { valueText: expect.stringMatching(/^[-−]/) } },
  unavailable: {
    launch: launchSynced,
    config: { metric: 'rating', series: 'periodic' },
    expected: { message: { shortText: 'Unavailable' } },
  },
  'missing-app': {
    launch: launchSynced,
    config: { scope: 'REMOVED' },
    expected: { message: { shortText: 'No app' } },
  },
  'no-data': { launch: launchConnected, expected: { message: { shortText: 'No data' } } },
  sample: { launch: launchDemo, expected: { status: { text: expect.stringContaining('Sample') } } },
};

/** Saves a widget of every layout in `scenario`, and returns what the widget store then holds. */
async function publishScenario({ launch, config }) {
  const app = await launch();
  for (const layout of LAYOUTS) {
    await app.dispatch(saveWidget(createWidgetConfig({ ...layout, ...config })));
  }
  return JSON.parse(app.device.snapshotsJson);
}

let schema;

beforeAll(async () => {
  schema = readSchema((await parseSwiftFiles())['Snapshot.swift']);
});

test.each(Object.keys(SCENARIOS))('Swift decodes the %s snapshot of every layout', async (name) => {
  const snapshots = await publishScenario(SCENARIOS[name]);

  expect(snapshots).toMatchObject(LAYOUTS.map(() => SCENARIOS[name].expected));
  expect(decodeAsSwift(snapshots, '[Snapshot]', schema).errors).toEqual([]);
});

test('Swift declares no enum case or optional that the app never writes', async () => {
  const snapshots = [];
  for (const name of ['one-day', 'partial', 'unavailable']) {
    snapshots.push(...(await publishScenario(SCENARIOS[name])));
  }

  const enumCases = Object.entries(schema.enums).flatMap(([type, cases]) =>
    cases.map((name) => `${type}.${name}`),
  );
  const optionalFields = Object.entries(schema.structs).flatMap(([type, fields]) =>
    Object.keys(fields)
      .filter((name) => fields[name].endsWith('?'))
      .map((name) => `${type}.${name}`),
  );
  expect(decodeAsSwift(snapshots, '[Snapshot]', schema).variants).toEqual(
    new Set([...enumCases, ...optionalFields]),
  );
});

test.each([
  ['a number for a Bool', { partial: 1 }, '$.partial is 1, expected Bool.'],
  ['null for a Double', { staleAt: null }, '$.staleAt is null, expected Double.'],
  ['an omitted key', { url: undefined }, '$.url is undefined, expected String.'],
  ['an extra key', { total: 1 }, '$.total is not a field of Snapshot.'],
  ['an unknown case', { style: 'pie' }, '$.style is "pie", expected SnapshotStyle.'],
])('the contract check reports %s', async (_, changes, expectedError) => {
  const [snapshot] = await publishScenario(SCENARIOS['no-data']);

  expect(decodeAsSwift({ ...snapshot, ...changes }, 'Snapshot', schema).errors).toEqual([
    expectedError,
  ]);
});
