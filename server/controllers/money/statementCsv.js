import { stringify } from 'csv-stringify';

import { AMOUNT_COLUMNS, TEXT_COLUMNS } from './statement.js';

const SPREADSHEET_SAFE = {
  // Without the byte order mark, Excel reads Arabic as Latin-1.
  bom: true,
  record_delimiter: 'windows',
  quoted_string: true,
  escape_formulas: true,
  // An amount's minus sign is no formula.
  cast: { object: ({ decimal }) => ({ value: decimal, escape_formulas: false }) },
};

/** The stages of a pipeline that writes a statement as CSV. */
export function statementAsCsv({ provider: { currency }, lines, t }) {
  async function* records() {
    yield [...TEXT_COLUMNS, ...AMOUNT_COLUMNS, 'currency'].map((name) => t(`statement.${name}`));
    for await (const line of lines) {
      yield [
        ...TEXT_COLUMNS.map((column) => line[column]),
        ...AMOUNT_COLUMNS.map((column) => line[column] && { decimal: line[column] }),
        currency,
      ];
    }
  }
  return [records(), stringify(SPREADSHEET_SAFE)];
}
