import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { ExportCard } from './ExportCard';
import { FileRow } from './FileRow';
import { HistoryCard } from './HistoryCard';
import { PreviewCard } from './PreviewCard';
import { useImport } from './useImport';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { ListCard, ListCardItem } from '../../components/common/Card';
import { Columns, Stack } from '../../components/common/Columns';
import { IconBadge } from '../../components/common/IconBadge';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { SampleDataBanner } from '../../components/common/SampleDataBanner';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { TaskProgress } from '../../components/common/TaskProgress';
import { LoadHistoryBanner } from '../../components/figures/LoadHistoryBanner';
import { SyncStatus } from '../../components/figures/SyncStatus';
import { useTheme } from '../../context/ThemeContext';
import { summarizeImport } from '../../domain/importPreview';
import { selectIsDemo } from '../../store/settingsSlice';
import { formatCount, formatQuantity } from '../../utils/formatNumbers';

function ResultBanner({ importedCount, attemptedCount }) {
  return importedCount === attemptedCount ? (
    <Banner
      tone="accent"
      icon="check-circle"
      title={`Imported ${formatQuantity(importedCount, 'file')}`}
    />
  ) : (
    <Banner
      tone="warning"
      icon="alert-triangle"
      title={`Imported ${formatCount(importedCount)} of ${formatQuantity(attemptedCount, 'file')}`}
      text="The others changed nothing. Choose them again to finish."
    />
  );
}

function ImportFooter({ flow, fileCount }) {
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

function ImportContent({ isDemo }) {
  const { isNarrow } = useTheme();
  const flow = useImport();
  const { stage, filePreviews } = flow;
  const summary = useMemo(() => summarizeImport(filePreviews), [filePreviews]);
  const isActive = stage !== 'idle' && stage !== 'done';
  const hasPreview = stage === 'previewing' || stage === 'importing';

  const listProps = {
    data: filePreviews,
    keyExtractor: (_, index) => String(index),
    renderItem: ({ item, index }) => (
      <ListCardItem index={index} itemCount={filePreviews.length}>
        <FileRow filePreview={item} />
      </ListCardItem>
    ),
  };

  return (
    <Screen
      isTab
      isFullWidth
      header={<TabHeader title="Import" subtitle="Add reports you downloaded earlier" />}
      footer={<ImportFooter flow={flow} fileCount={summary.fileCount} />}
      listProps={listProps}
    >
      <SampleDataBanner />
      {isDemo && <Notice>Imports go into the demo, and are discarded when you leave it.</Notice>}
      <SyncStatus />
      {stage === 'done' && <ResultBanner {...flow} />}
      {!isActive && <LoadHistoryBanner />}
      <Columns>
        {!(isNarrow && hasPreview) && <HistoryCard />}
        <Stack>
          {hasPreview && <PreviewCard summary={summary} />}
          {stage === 'idle' && (
            <ListCard>
              <ListRow
                leading={<IconBadge icon="archive" />}
                title="Keep every day"
                subtitle="Apple deletes daily reports after a year. Add Sales summary reports that you saved, as .txt or .gz, and Takings keeps them."
              />
            </ListCard>
          )}
          {!isActive && !isDemo && <ExportCard />}
        </Stack>
      </Columns>
    </Screen>
  );
}

export function ImportScreen() {
  const isDemo = useSelector(selectIsDemo);
  // The key discards a preview or stops an import when the mode, and so the database, changes.
  return <ImportContent key={String(isDemo)} isDemo={isDemo} />;
}
