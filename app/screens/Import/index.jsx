import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { ListCardItem } from '../../components/common/Card';
import { Columns } from '../../components/common/Columns';
import { Notice } from '../../components/common/Notice';
import { SampleDataBanner } from '../../components/common/SampleDataBanner';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { TabHeader } from '../../components/common/TabHeader';
import { LoadHistoryBanner } from '../../components/figures/LoadHistoryBanner';
import { SyncStatus } from '../../components/figures/SyncStatus';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { summarizeImport } from '../../domain/importPreview';
import { selectIsDemo } from '../../store/settingsSlice';

import { AddFilesCard } from './AddFilesCard';
import { ExportCard } from './ExportCard';
import { FileRow } from './FileRow';
import { HistoryCard } from './HistoryCard';
import { ImportFooter } from './ImportFooter';
import { PreviewCard } from './PreviewCard';
import { ResultBanner } from './ResultBanner';
import { useImport } from './useImport';

function ImportContent({ isDemo }) {
  const { isNarrow, isWide } = useTheme();
  const flow = useImport();
  const { stage, filePreviews } = flow;
  const summary = useMemo(() => summarizeImport(filePreviews), [filePreviews]);
  const isActive = stage !== 'idle' && stage !== 'done';
  const hasPreview = stage === 'previewing' || stage === 'importing';

  const listProps = {
    data: filePreviews,
    ListFooterComponent: !isActive && !isDemo && <ExportCard />,
    ListFooterComponentStyle: filePreviews.length > 0 && { marginTop: SPACING.gap },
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
      footer={(isActive || !isWide) && <ImportFooter flow={flow} fileCount={summary.fileCount} />}
      listProps={listProps}
    >
      <SampleDataBanner />
      {isDemo && <Notice>Imports go into the demo, and are discarded when you leave it.</Notice>}
      <SyncStatus />
      {stage === 'done' && <ResultBanner {...flow} />}
      {stage === 'idle' && <LoadHistoryBanner />}
      <Columns>
        {!(isNarrow && hasPreview) && <HistoryCard />}
        {hasPreview && <PreviewCard summary={summary} isImporting={stage === 'importing'} />}
        {!isActive && (isWide || stage === 'idle') && (
          <AddFilesCard onChooseFiles={isWide ? flow.chooseFiles : undefined} />
        )}
      </Columns>
      {stage === 'done' && filePreviews.length > 0 && <SectionTitle>Not imported</SectionTitle>}
    </Screen>
  );
}

export function ImportScreen() {
  const isDemo = useSelector(selectIsDemo);
  // The key discards a preview or stops an import when the mode, and so the database, changes.
  return <ImportContent key={String(isDemo)} isDemo={isDemo} />;
}
