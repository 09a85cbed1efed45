// Reads numbers as Apple or a spreadsheet wrote them. One decimal separator applies to a whole file.
import { createLineError, quoteCell } from './ReportFileError';

/** Matches a number that a spreadsheet has shortened, such as 1.23E+05. */
export const EXPONENT_PATTERN = /^-?\d[.,]\d+E[+-]\d+$/;

const MAX_MAGNITUDE = 1e12;
const CURRENCY_SIGN_PATTERN = /[$€£¥]/g;
const SPELLINGS = [
  { decimalSeparator: '.', pattern: /^[-+]?(\d*|[1-9]\d{0,2}([,'’\s]\d{3})+)(\.\d+)?$/ },
  { decimalSeparator: ',', pattern: /^[-+]?(\d*|[1-9]\d{0,2}([.'’\s]\d{3})+)(,\d+)?$/ },
];

/** Returns the value of `text` in `spelling`, or NaN. Parentheses mean a negative number. */
function parseNumber(text, { decimalSeparator, pattern }) {
  const signedText = text
    .replace(CURRENCY_SIGN_PATTERN, '')
    .trim()
    .replace(/^\((.*)\)$/, '-$1')
    .replace('−', '-');
  if (!/\d/.test(signedText) || !pattern.test(signedText)) return NaN;
  const [integerPart, fractionPart = '0'] = signedText.split(decimalSeparator);
  const value = Number(`${integerPart.replace(/[^-\d]/g, '')}.${fractionPart}`);
  return Math.abs(value) < MAX_MAGNITUDE ? value : NaN;
}

function describeUnreadableNumber(text) {
  if (EXPONENT_PATTERN.test(text))
    return 'was rounded by a spreadsheet. Save it without an exponent.';
  const isOtherSpelling = SPELLINGS.some((spelling) => !Number.isNaN(parseNumber(text, spelling)));
  return isOtherSpelling
    ? 'has another decimal separator than the lines above.'
    : 'isn’t a number.';
}

/**
 * @param occurrences Map from each distinct cell text to its first `{ lineNumber, column }`.
 * @returns Map from cell text to value.
 */
export function resolveNumbers(occurrences) {
  const createError = (text, problem) => {
    const { lineNumber, column } = occurrences.get(text);
    const subject = text === '' ? `${column} is empty.` : `${column} ${quoteCell(text)} ${problem}`;
    return createLineError(lineNumber, subject);
  };

  const texts = [...occurrences.keys()];
  let spellings = SPELLINGS;
  for (const text of texts) {
    const canParse = (spelling) => !Number.isNaN(parseNumber(text, spelling));
    if (!spellings.some(canParse)) {
      throw createError(text, describeUnreadableNumber(text));
    }
    spellings = spellings.filter(canParse);
  }

  const [spelling, otherSpelling] = spellings;
  const ambiguousText =
    otherSpelling &&
    texts.find((text) => parseNumber(text, spelling) !== parseNumber(text, otherSpelling));
  if (ambiguousText) {
    throw createError(
      ambiguousText,
      'is ambiguous: it could have decimals or thousands. Save numbers without thousands separators.',
    );
  }
  return new Map(texts.map((text) => [text, parseNumber(text, spelling)]));
}
