import { useEffect, useRef, useState } from 'react';

import { throttle } from '../utils/throttle';

const PROGRESS_INTERVAL_MS = 150;

/**
 * Runs one long task at a time. `runTask(task)` calls `task({ signal, onProgress })`; `progress` is
 * null when none is running. Unmounting cancels it.
 */
export function useCancellableTask() {
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(task) {
    controllerRef.current = new AbortController();
    setProgress({ completedCount: 0, totalCount: 0 });
    try {
      return await task({
        signal: controllerRef.current.signal,
        onProgress: throttle(setProgress, PROGRESS_INTERVAL_MS),
      });
    } finally {
      setProgress(null);
    }
  }

  return { progress, runTask, cancelTask: () => controllerRef.current?.abort() };
}
