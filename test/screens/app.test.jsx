import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState, Modal, RefreshControl } from 'react-native';

import * as figureText from '../../app/domain/figureText';
import { TEST_CREDENTIAL } from '../../dev/appStoreConnect/testKey';
import { createTestDevice } from '../support/createTestDevice';
import { launchSynced } from '../support/launchApp';
import { createPickedFile, NOW } from '../support/reportData';

import { advanceTime, findText, renderApp } from './renderApp';

const HOUR_MS = 3_600_000;

async function renderSynced(deviceChanges) {
  const { device } = await launchSynced();
  await renderApp(Object.assign(device, deviceChanges));
  return device;
}

async function press(label) {
  await act(async () => void fireEvent.press(screen.getByLabelText(label)));
  await advanceTime();
}

const getProceedsLabel = () => screen.getByLabelText(/^Proceeds, /).props.accessibilityLabel;

async function pullToRefresh() {
  await act(async () => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime();
}

afterEach(async () => {
  // The app is unmounted by now. Its last timers must run before the fake clock is removed.
  await advanceTime();
  jest.restoreAllMocks();
});

test('pulling to refresh with a revoked key shows the error over the same figures', async () => {
  await renderSynced({ getFailure: () => 'unauthorized' });
  const expectedLabel = getProceedsLabel();
  await pullToRefresh();
  expect(screen.getByText('Key rejected, check IDs')).toBeOnTheScreen();
  expect(getProceedsLabel()).toBe(expectedLabel);
});

test('a rate limit shows the wait', async () => {
  await renderSynced({ getFailure: () => 'rateLimited' });
  await pullToRefresh();
  expect(screen.getByText(/Resuming in 0:(30|29)/)).toBeOnTheScreen();
});

test('returning to the foreground after 6 hours refreshes', async () => {
  const listeners = [];
  AppState.addEventListener.mockImplementation(
    (_, listener) => listeners.push(listener) && { remove() {} },
  );
  const device = await renderSynced();
  jest.setSystemTime(NOW + 7 * HOUR_MS);
  await act(async () => listeners.forEach((listener) => listener('active')));
  await advanceTime();
  expect(device.requestedDates).toContain('2027-01-10');
});

test('coming back online retries a sync that failed offline', async () => {
  const device = await renderSynced({ getFailure: () => 'offline' });
  await pullToRefresh();
  device.getFailure = () => null;
  await act(async () => device.connectivityChanges.emit(true));
  await advanceTime();
  expect(screen.queryByText(/offline/)).toBeNull();
});

describe('while the app stays open', () => {
  test('Pacific midnight keeps the range whole, and says why', async () => {
    jest.setSystemTime(Date.parse('2027-01-12T07:59:40Z'));
    await renderSynced();
    await advanceTime(60_000);
    expect(
      screen.getByText(/hasn’t published yesterday’s report.*run to 10 Jan/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Partial')).toBeNull();
  });

  test('the publication time loads the new day', async () => {
    jest.setSystemTime(Date.parse('2027-01-12T15:59:40Z'));
    await renderSynced();
    await advanceTime(60_000);
    expect(screen.getByText('13 Dec – 11 Jan')).toBeOnTheScreen();
  });
});

test('a reminder tap that launched the app refreshes fresh figures too', async () => {
  const device = await renderSynced({ isLaunchedByReminder: true });
  expect(device.requestedDates).toContain('2027-01-10');
});

test.each(['takings://stats?period=%', 'takings://stats?period=lifetime&scope=REMOVED'])(
  'the link %s opens plain Stats',
  async (url) => {
    const device = await renderSynced();
    await press('Settings');
    await act(async () => device.linkOpens.emit(url));
    await advanceTime();
    expect(screen.getByText('12 Dec – 10 Jan')).toBeOnTheScreen();
  },
);

test('a sync does not re-render the figures for each report', async () => {
  const { device } = await launchSynced({ latencyMs: 40 });
  await renderApp(device);
  const describeComparison = jest.spyOn(figureText, 'describeComparison');
  await press('Load history');
  for (let step = 0; step < 100; step += 1) await advanceTime(40);
  const callsPerRender = 6;
  expect(device.requestedDates.length).toBeGreaterThan(340);
  expect(describeComparison.mock.calls.length / callsPerRender).toBeLessThan(10);
});

test('a list of 200 apps renders only its first rows', async () => {
  const app = await launchSynced();
  const rows = Array.from({ length: 200 }, (_, index) => ({
    ...app.device.listRows('2027-01-01')[0],
    appSku: `APP${index}`,
  }));
  await app.saveReports([{ startDate: '2026-01-01', endDate: '2026-01-01', rows }]);
  await renderApp(app.device);
  await press('Scope: Account');
  expect(screen.getByText('202 apps')).toBeOnTheScreen();
  expect(screen.getAllByText(/^SKU APP/).length).toBeLessThan(30);
});

test('a restored backup shows its figures and asks for the key', async () => {
  await renderSynced({ credential: null });
  expect(screen.getByText('Your key isn’t on this device')).toBeOnTheScreen();
  expect(getProceedsLabel()).toMatch(/^Proceeds, \$\d/);
});

test('a render error shows a recovery screen that leads back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const describeComparison = jest.spyOn(figureText, 'describeComparison').mockImplementation(() => {
    throw new Error('Simulated render error.');
  });
  await renderSynced();
  await findText('Something went wrong');
  describeComparison.mockRestore();
  await press('Try again');
  expect(await findText('12 Dec – 10 Jan')).toBeOnTheScreen();
});

test('the picker’s copy of a key file is deleted', async () => {
  const keyFile = createPickedFile('AuthKey_2X9R4HXF34.p8', TEST_CREDENTIAL.privateKeyPem);
  await renderApp(createTestDevice({ pickedFiles: [keyFile] }));
  await press('Connect account');
  await press('Manual');
  await press('Choose .p8 file');
  expect(keyFile.deleteCopy).toHaveBeenCalled();
});

test('a failed export is shown in the sheet that would delete the history', async () => {
  const { device } = await launchSynced();
  await renderApp(device, { files: { shareFile: () => Promise.reject(new Error('ENOSPC')) } });
  await press('Settings');
  await press('Remove key');
  await press('Export history');
  expect(within(screen.UNSAFE_getByType(Modal)).getByText(/The export failed/)).toBeOnTheScreen();
});

test('a widget tap closes an open sheet', async () => {
  const device = await renderSynced();
  await press('Settings');
  await press('Remove key');
  await act(async () => device.linkOpens.emit('takings://stats'));
  expect(screen.queryByText('Remove key?')).toBeNull();
});
