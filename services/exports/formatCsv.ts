import Papa from 'papaparse';

export type CsvRow = (string | number | null)[];

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';

/** The default pattern of papaparse misses multi-line text, leading spaces and full-width signs. */
const FORMULA_PREFIX = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** Writes RFC 4180 text. A field that would start a formula gets a leading apostrophe. */
export function formatCsv(columnNames: string[], rows: CsvRow[]): string {
  const text = Papa.unparse([columnNames, ...rows], {
    newline: LINE_BREAK,
    escapeFormulae: FORMULA_PREFIX,
  });
  return BYTE_ORDER_MARK + text + LINE_BREAK;
}
