import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { TaskProgress } from '../../components/common/TaskProgress';
import { formatQuantity } from '../../utils/formatNumbers';

/** The next action for the stage of `flow`, which comes from `useImport`. */
export function ImportFooter({ flow, fileCount }) {
  if (flow.stage === 'idle' || flow.stage === 'done') {
    return <Button label="Choose files" icon="file-plus" onPress={flow.chooseFiles} />;
  }
  const cancelButton = <Button label="Cancel" variant="secondary" onPress={flow.cancelImport} />;
  if (flow.stage !== 'previewing') {
    return (
      <>
        <TaskProgress
          title={flow.stage === 'reading' ? 'Reading files' : 'Importing'}
          progress={flow.progress}
        />
        {cancelButton}
      </>
    );
  }
  return (
    <ButtonRow>
      {cancelButton}
      {fileCount > 0 ? (
        <Button
          label={`Import ${formatQuantity(fileCount, 'file')}`}
          onPress={flow.importPreviewedFiles}
        />
      ) : (
        <Button label="Choose files" onPress={flow.chooseFiles} />
      )}
    </ButtonRow>
  );
}
