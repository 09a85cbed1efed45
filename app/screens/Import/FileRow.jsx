import { sum } from 'd3-array';
import { memo } from 'react';

import { Icon } from '../../components/common/Icon';
import { IconBadge } from '../../components/common/IconBadge';
import { ListRow } from '../../components/common/ListRow';
import { isImportable } from '../../domain/importPreview';
import { getReportFrequency } from '../../domain/reportCalendar';
import { formatDateRange } from '../../utils/formatDates';
import { formatCount, formatQuantity } from '../../utils/formatNumbers';

const FREQUENCY_LABELS = { daily: 'Daily', weekly: 'Weekly', monthly: 'Monthly', yearly: 'Yearly' };

function describeReports(reports) {
  const newReports = reports.filter((report) => !report.isSkipped);
  const skippedCount = reports.length - newReports.length;
  const kind =
    reports.length === 1
      ? `${FREQUENCY_LABELS[getReportFrequency(reports[0])]} report`
      : formatQuantity(reports.length, 'report');
  if (newReports.length === 0) {
    return `${reports.length === 1 ? formatDateRange(reports[0]) : kind} · Skipped: already loaded from Apple`;
  }
  const rowText = formatQuantity(
    sum(newReports, (report) => report.rowCount),
    'row',
  );
  return [kind, rowText, skippedCount > 0 && `${formatCount(skippedCount)} skipped`]
    .filter(Boolean)
    .join(' · ');
}

/** One picked file: what it holds, why it is skipped, or what is wrong with it. */
export const FileRow = memo(function FileRow({ filePreview }) {
  const { file, reports, errorMessage } = filePreview;
  if (errorMessage) {
    return (
      <ListRow
        leading={<IconBadge icon="alert-triangle" tone="negative" />}
        title={file.name}
        isFileName
        subtitle={errorMessage}
        subtitleColor="negative"
      />
    );
  }
  const willImport = isImportable(filePreview);
  return (
    <ListRow
      leading={<IconBadge icon="file-text" tone={willImport ? 'accent' : 'neutral'} />}
      title={file.name}
      isFileName
      subtitle={describeReports(reports)}
      trailing={willImport && <Icon name="check-circle" color="accentText" />}
    />
  );
});
