import { getRangeKey } from '../dates';

import { createLineError } from './ReportFileError';

/**
 * Returns whether `group` repeats the rows of `earlierGroup`, in any order. Blocks that share most
 * rows but not all are two versions of one report, and nothing says which is right.
 */
function isRepeatOf(group, earlierGroup) {
  const earlierRows = new Set(earlierGroup.rows.map((row) => JSON.stringify(row)));
  const sharedCount = group.rows.filter((row) => earlierRows.has(JSON.stringify(row))).length;
  const [rowCount, earlierRowCount] = [group.rows.length, earlierGroup.rows.length];
  if (sharedCount === rowCount && rowCount === earlierRowCount) return true;
  if (sharedCount <= Math.min(rowCount, earlierRowCount) / 2) return false;
  throw createLineError(
    group.lineNumber,
    `this is another version of the report that starts on line ${earlierGroup.lineNumber}. Keep only one.`,
  );
}

/** Merges `{ rows, lineNumber }` groups into one report for each of their date `ranges`. */
export function mergeGroups(groups, ranges) {
  const reports = new Map();
  groups.forEach((group, index) => {
    const rangeKey = getRangeKey(ranges[index]);
    if (!reports.has(rangeKey)) reports.set(rangeKey, { dateRange: ranges[index], parts: [] });
    const { parts } = reports.get(rangeKey);
    if (!parts.some((part) => isRepeatOf(group, part))) parts.push(group);
  });
  return [...reports.values()].map(({ dateRange, parts }) => ({
    ...dateRange,
    rows: parts.length === 1 ? parts[0].rows : parts.flatMap((part) => part.rows),
  }));
}
