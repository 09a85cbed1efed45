import { useDispatch } from 'react-redux';

import { useCancellableTask } from './useCancellableTask';
import { shareHistory } from '../store/importThunks';
import { showErrorToast, showToast } from '../store/sessionSlice';
import { AbortError } from '../utils/async';

/** Returns `{ progress, start, cancel }` for exporting the live history. */
export function useHistoryExport() {
  const dispatch = useDispatch();
  const { progress, run, cancel } = useCancellableTask();

  async function start() {
    try {
      const fileCount = await run((options) => dispatch(shareHistory(options)));
      if (fileCount === 0) dispatch(showToast('There is no history to export yet.'));
    } catch (error) {
      if (error instanceof AbortError) return;
      dispatch(showErrorToast('The export failed. Free up some storage and try again.'));
    }
  }

  return { progress, start, cancel };
}
