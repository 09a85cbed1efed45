import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { shareHistory } from '../store/importThunks';
import { AbortError } from '../utils/async';

import { useCancellableTask } from './useCancellableTask';

/** Exports the live history. `errorText` says why the last export produced no file. */
export function useHistoryExport() {
  const dispatch = useDispatch();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [errorText, setErrorText] = useState(null);

  async function startExport() {
    setErrorText(null);
    try {
      const fileCount = await runTask((options) => dispatch(shareHistory(options)));
      if (fileCount === 0) setErrorText('There is no history to export yet.');
    } catch (error) {
      if (error instanceof AbortError) return;
      setErrorText('The export failed. Free up some storage and try again.');
    }
  }

  return { progress, errorText, startExport, cancelExport: cancelTask };
}
