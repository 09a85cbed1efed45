const FILE_NAME_PATTERN = /(?:^|[^a-z])S_[DWMY]_(\d+)_(\d{8}|\d{6}|\d{4})(?!\d)/i;

/**
 * Reads Apple's file name, such as `S_D_80012345_20261005.txt`. `dateDigits` is YYYYMMDD, YYYYMM
 * or YYYY. Both properties are undefined for any other name.
 */
export function parseReportFileName(fileName) {
  const [, vendorNumber, dateDigits] = FILE_NAME_PATTERN.exec(fileName) ?? [];
  return { vendorNumber, dateDigits };
}
