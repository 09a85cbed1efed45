import { useHistoryExport } from '../../hooks/useHistoryExport';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';
import { TaskProgress } from '../common/TaskProgress';

/** Confirms an action that deletes the live history, and offers to export it first. */
export function DeleteHistorySheet({ message, onCancel, ...sheetProps }) {
  const historyExport = useHistoryExport();
  const isExporting = historyExport.progress !== null;
  return (
    <ConfirmSheet
      {...sheetProps}
      message={`${message} Apple can’t resend days older than a year, so export your history first if you want to keep them.`}
      isConfirmDisabled={isExporting}
      onCancel={() => {
        historyExport.cancelExport();
        onCancel();
      }}
    >
      {historyExport.errorText && <Notice tone="negative">{historyExport.errorText}</Notice>}
      {isExporting && <TaskProgress title="Exporting" progress={historyExport.progress} />}
      <Button
        label="Export history"
        icon="share"
        isBusy={isExporting}
        onPress={historyExport.startExport}
      />
    </ConfirmSheet>
  );
}
