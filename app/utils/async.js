export class AbortError extends Error {
  constructor() {
    super('The operation was aborted by its signal.');
    this.name = 'AbortError';
  }
}

/** React Native's AbortSignal has no `throwIfAborted` method. */
export function throwIfAborted(signal) {
  if (signal?.aborted) throw new AbortError();
}

/** Resolves after `durationMs`, or rejects with AbortError as soon as `signal` aborts. */
export function sleep(durationMs, signal) {
  return new Promise((resolve, reject) => {
    throwIfAborted(signal);
    const handleAbort = () => {
      clearTimeout(timer);
      reject(new AbortError());
    };
    const timer = setTimeout(() => {
      signal?.removeEventListener('abort', handleAbort);
      resolve();
    }, durationMs);
    signal?.addEventListener('abort', handleAbort);
  });
}

/** Lets pending touches and renders run in the middle of long work. */
export function yieldToEventLoop(signal) {
  return sleep(0, signal);
}
