import Papa from 'papaparse';
import { readEntryBatches } from '../history/readEntryBatches';
import type { Ledger } from '../ledger/types';
import { getDecimalMark } from '../money/formatDecimal';
import {
  listNonEntryRows,
  toEntryRow,
  type ExportRow,
  type ExportRowType,
  type GetCategoryName,
} from './exportRows';

const COLUMNS = [
  'date',
  'type',
  'amount',
  'currency',
  'stream',
  'category',
  'note',
  'hours',
  'tax',
  'emergency',
  'alreadyInBalance',
] as const;

type Column = (typeof COLUMNS)[number];

export interface CsvLabels {
  columns: Record<Column, string>;
  types: Record<ExportRowType, string>;
  yes: string;
  getCategoryName: GetCategoryName;
}

const TEXT_COLUMNS: readonly Column[] = ['stream', 'category', 'note'];
/** Without it, Excel reads the file in a legacy code page and corrupts accents. */
const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';
/** Text that a spreadsheet would evaluate as a formula, or convert to a number, date or time. */
const CONVERTIBLE_TEXT = /^\s*[=+\-@]|^[\d\s.,:/%-]+$/;

/** Papa's `escapeFormulae` applies to every column, so it would turn negative amounts into text. */
function escapeText(text: string | undefined): string | undefined {
  return text && CONVERTIBLE_TEXT.test(text) ? `'${text}` : text;
}

function formatCells(
  row: ExportRow,
  currency: string,
  labels: CsvLabels,
  decimalMark: string,
): (string | undefined)[] {
  const formatNumber = (hundredths: number | undefined): string | undefined =>
    hundredths === undefined ? undefined : (hundredths / 100).toFixed(2).replace('.', decimalMark);
  const cells: Record<Column, string | undefined> = {
    date: row.date,
    type: labels.types[row.type],
    amount: formatNumber(row.amountMinor),
    currency,
    stream: escapeText(row.streamName),
    category: escapeText(row.categoryName),
    note: escapeText(row.note),
    hours: formatNumber(row.hoursHundredths),
    tax: formatNumber(row.taxMinor),
    emergency: formatNumber(row.emergencyMinor),
    alreadyInBalance: row.isAlreadyInBalance ? labels.yes : undefined,
  };
  return COLUMNS.map(column => cells[column]);
}

/**
 * Builds the whole history as CSV, earliest first, and yields the completed fraction. Where
 * `localeTag` has a decimal comma, spreadsheets expect that mark and a semicolon delimiter.
 */
export function* generateCsv(
  ledger: Ledger,
  labels: CsvLabels,
  localeTag: string,
): Generator<number, string> {
  const decimalMark = getDecimalMark(localeTag);
  const config = {
    delimiter: decimalMark === ',' ? ';' : ',',
    newline: NEWLINE,
    quotes: COLUMNS.map(column => TEXT_COLUMNS.includes(column)),
  };
  const chunks = [
    BYTE_ORDER_MARK + Papa.unparse([COLUMNS.map(key => labels.columns[key])], config),
  ];
  function writeRows(rows: readonly ExportRow[]): void {
    const cells = rows.map(row => formatCells(row, ledger.settings.currency, labels, decimalMark));
    if (cells.length > 0) chunks.push(Papa.unparse(cells, config));
  }

  const nonEntryRows = listNonEntryRows(ledger);
  for (const [monthIndex, { month }] of ledger.months.entries()) {
    const progress = monthIndex / ledger.months.length;
    const firstChunkIndex = chunks.length;
    for (const { date, entryIds } of ledger.getDays(month)) {
      const laterIndex = nonEntryRows.findIndex(row => row.date > date);
      writeRows(nonEntryRows.splice(0, laterIndex === -1 ? nonEntryRows.length : laterIndex));
      for (const entries of readEntryBatches(ledger, [...entryIds].reverse())) {
        writeRows(entries.map(entry => toEntryRow(ledger, entry, labels.getCategoryName)));
        yield progress;
      }
    }
    // Joining copies every character, so doing it all at the end would take several frames.
    chunks.push(chunks.splice(firstChunkIndex).join(NEWLINE));
  }
  writeRows(nonEntryRows);
  return chunks.join(NEWLINE);
}
