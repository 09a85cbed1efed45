const FILE_NAME_PATTERN = /(?:^|[^a-z])S_[DWMY]_(\d+)_(\d{8}|\d{6}|\d{4})(?!\d)/i;
const EXPORT_NAME_PATTERN = /takings-history-\d{4}-\d\d-\d\d-([0-9a-f]{4})\b/;
// Enough of the vendor's digest to tell two accounts apart, and too little to recover the number.
const VENDOR_TAG_LENGTH = 4;

/**
 * Reads Apple's file name, such as `S_D_80012345_20261005.txt`. `dateDigits` is YYYYMMDD, YYYYMM
 * or YYYY. Both properties are undefined for any other name.
 */
export function parseReportFileName(fileName) {
  const [, vendorNumber, dateDigits] = FILE_NAME_PATTERN.exec(fileName) ?? [];
  return { vendorNumber, dateDigits };
}

export function formatExportFileName({ date, vendorHash, partIndex, partCount }) {
  const suffix = partCount > 1 ? `-part-${partIndex + 1}-of-${partCount}` : '';
  return `takings-history-${date}-${vendorHash.slice(0, VENDOR_TAG_LENGTH)}${suffix}.txt.gz`;
}

/** Returns whether `fileName` is that of an export from a vendor other than `vendorHash`. */
export function isOtherVendorExport(fileName, vendorHash) {
  const vendorTag = EXPORT_NAME_PATTERN.exec(fileName)?.[1];
  return vendorTag !== undefined && !vendorHash.startsWith(vendorTag);
}
