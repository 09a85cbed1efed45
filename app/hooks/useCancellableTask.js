import { useEffect, useRef, useState } from 'react';

/**
 * Runs one long task at a time. `run(task)` calls `task({ signal, onProgress })`; `progress` is
 * null when none is running. Unmounting cancels it.
 */
export function useCancellableTask() {
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function run(task) {
    controllerRef.current = new AbortController();
    setProgress({ completedCount: 0, totalCount: 0 });
    try {
      return await task({ signal: controllerRef.current.signal, onProgress: setProgress });
    } finally {
      setProgress(null);
    }
  }

  return { progress, run, cancel: () => controllerRef.current?.abort() };
}
