import { sort } from 'd3-array';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { isImportable } from '../../domain/importPreview';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { confirmImport, previewImport } from '../../store/importThunks';
import { showErrorToast } from '../../store/sessionSlice';
import { AbortError } from '../../utils/async';

const IDLE_STATE = { stage: 'idle', files: [], filePreviews: [] };

/**
 * The import flow. `stage` goes 'idle', 'reading', 'previewing', 'importing', 'done'. When done,
 * `filePreviews` holds the files that failed, and `importedCount` of `attemptedCount` were stored.
 */
export function useImport() {
  const dispatch = useDispatch();
  const services = useServices();
  const task = useCancellableTask();
  const [state, setState] = useState(IDLE_STATE);
  const { files, filePreviews } = state;

  useEffect(() => () => files.forEach((file) => file.deleteCopy()), [files]);

  function handleFailure(error) {
    setState(IDLE_STATE);
    if (!(error instanceof AbortError))
      dispatch(showErrorToast('The import couldn’t be finished. Try again.'));
  }

  async function chooseFiles() {
    // The earlier copies are deleted first, because a new copy may get the same path.
    setState(IDLE_STATE);
    const pickedFiles = await services.files.pickFiles({ multiple: true });
    if (pickedFiles.length === 0) return;
    setState({ stage: 'reading', files: pickedFiles, filePreviews: [] });
    const previews = await task.runTask((options) => dispatch(previewImport(pickedFiles, options)));
    // Files with errors come first, so that they are seen among hundreds.
    setState({
      stage: 'previewing',
      files: pickedFiles,
      filePreviews: sort(previews, (preview) => !preview.errorMessage),
    });
  }

  async function importPreviewedFiles() {
    const importableFiles = filePreviews.filter(isImportable).map((preview) => preview.file);
    setState({ ...state, stage: 'importing' });
    const { importedCount, failures } = await task.runTask((options) =>
      dispatch(confirmImport(importableFiles, options)),
    );
    setState({
      stage: 'done',
      files: [],
      filePreviews: [...failures, ...filePreviews.filter((preview) => preview.errorMessage)],
      importedCount,
      attemptedCount: importableFiles.length,
    });
  }

  return {
    ...state,
    progress: task.progress,
    chooseFiles: () => chooseFiles().catch(handleFailure),
    importPreviewedFiles: () => importPreviewedFiles().catch(handleFailure),
    cancelImport: () => (task.progress ? task.cancelTask() : setState(IDLE_STATE)),
  };
}
