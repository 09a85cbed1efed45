import Papa from 'papaparse';

import { DIMENSIONS } from './breakdown';
import { METRICS } from './metrics';

// A spreadsheet reads the file as UTF-8 only if it starts with this mark.
const BYTE_ORDER_MARK = '\uFEFF';
// papaparse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Writes a breakdown as CSV. Text that looks like a formula is escaped, and numbers stay numbers. */
export function formatBreakdownCsv({ metric, dimension, currency, items }, figures) {
  const { label, unit } = METRICS[metric];
  const hasDetail = dimension === 'product';
  const fields = [
    DIMENSIONS[dimension].columnTitle,
    ...(hasDetail ? ['Type'] : []),
    unit === 'money' ? `${label} (${currency})` : label,
    'Share (%)',
    'From',
    'To',
    'Coverage',
  ];
  const data = items.map(({ name, detail, value, share }) => [
    name,
    ...(hasDetail ? [detail] : []),
    Number(value.toFixed(2)),
    share === null ? '' : Number((share * 100).toFixed(1)),
    figures.range.startDate,
    figures.range.endDate,
    figures.isPartial ? 'Partial' : 'Complete',
  ]);
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}
