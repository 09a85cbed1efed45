/** A report that cannot be read. Its message is shown to the user. */
export class ReportFileError extends Error {
  constructor(message) {
    super(message);
    this.name = 'ReportFileError';
  }
}

const MAX_QUOTED_LENGTH = 40;

export function createLineError(lineNumber, problem) {
  return new ReportFileError(`Line ${lineNumber}: ${problem}`);
}

export function quoteCell(text) {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}
