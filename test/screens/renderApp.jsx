import { act, renderAsync, screen } from '@testing-library/react-native';

import { App } from '../../app/App';

// The preset's mock of this native module leaves fonts loading forever.
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

const FIND_OPTIONS = { timeout: 60_000 };

/** Lets timers, database reads and the renders they cause finish. */
export function advanceTime(durationMs = 500) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function findText(text) {
  return screen.findByText(text, {}, FIND_OPTIONS);
}

/** Launches the whole app on `device`, and waits for its first screen. */
export async function renderApp(device, serviceOverrides) {
  // Time must pass only inside `act`, so the clock no longer advances by itself.
  jest.useFakeTimers({
    now: Date.now(),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const services = { ...device.launch(), ...serviceOverrides };
  await renderAsync(<App services={services} />);
  await advanceTime();
  await advanceTime();
  return services;
}
