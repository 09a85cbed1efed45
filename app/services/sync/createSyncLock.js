import pLimit from 'p-limit';

/** Allows one sync at a time, in the foreground or the background, and lets a change stop it. */
export function createSyncLock() {
  const enqueue = pLimit(1);
  let activeSync = null;

  function abortSync() {
    activeSync?.controller.abort();
    activeSync = null;
  }

  return {
    abortSync,

    /** Runs `task(signal)`. If a sync is already running, returns its promise instead. */
    runSync(task) {
      if (activeSync) return activeSync.promise;
      const controller = new AbortController();
      const promise = enqueue(task, controller.signal).finally(() => {
        if (activeSync?.controller === controller) activeSync = null;
      });
      activeSync = { controller, promise };
      return promise;
    },

    /** Aborts the running sync, waits for it to end, and runs `task` before any later sync. */
    runExclusive(task) {
      abortSync();
      return enqueue(task);
    },
  };
}
