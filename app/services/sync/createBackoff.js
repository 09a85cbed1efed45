import { sleep } from '../../utils/async';

const INITIAL_DELAY_MS = 30_000;
const MAX_DELAY_MS = 300_000;
// These pauses add up to more than the hour over which Apple counts its quota.
const MAX_CONSECUTIVE_PAUSES = 16;

/**
 * Returns `runWithBackoff(request)`. A 429 on any request pauses all of them, then it is retried.
 * `onPause` receives the epoch milliseconds at which the pause ends, then null when it has.
 */
export function createBackoff({ signal, onPause }) {
  let pause = null;
  let pauseCount = 0;
  let consecutivePauseCount = 0;

  function startPause(error) {
    if (consecutivePauseCount >= MAX_CONSECUTIVE_PAUSES) throw error;
    const delayMs =
      error.retryAfterMs ?? Math.min(INITIAL_DELAY_MS * 2 ** consecutivePauseCount, MAX_DELAY_MS);
    pauseCount += 1;
    consecutivePauseCount += 1;
    onPause(Date.now() + delayMs);
    pause = sleep(delayMs, signal).finally(() => onPause(null));
  }

  return async function runWithBackoff(request) {
    for (;;) {
      await pause;
      // A response to a request sent before the latest pause says nothing about the limit now.
      const pauseCountAtStart = pauseCount;
      try {
        const result = await request();
        if (pauseCount === pauseCountAtStart) consecutivePauseCount = 0;
        return result;
      } catch (error) {
        if (error.kind !== 'rateLimited') throw error;
        if (pauseCount === pauseCountAtStart) startPause(error);
      }
    }
  };
}
