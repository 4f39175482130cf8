import Papa from 'papaparse';

import { findColumn } from './importVocabulary.js';

export const MAX_IMPORT_ROWS = 500;
export const REQUIRED_IMPORT_COLUMNS = ['name', 'country', 'city', 'startDate', 'level'];
export const OPTIONAL_IMPORT_COLUMNS = ['endDate', 'venue', 'format', 'entryFeeText', 'infoUrl'];

// Room for 500 rows with every field at its limit.
const MAX_TEXT_LENGTH = 500_000;
const MAX_COLUMN_COUNT = 200;
const DELIMITERS = ['\t', ';', ','];
const MAX_TITLE_ROWS = 20;
const MIN_HEADER_MATCHES = 3;
// A note such as "(£)" or "(dd/mm/yyyy)". A month-first note stays, so its header is refused.
const HEADER_NOTE = /\((?!m+\W?d)[^()]*\)$/i;
const INVISIBLE_CHARACTERS = /[\0\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const CODE_FENCE = /^```\w*$/gm;

function cleanCell(cell) {
  return cell.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Papa Parse treats a cell as quoted exactly when its first character is a quote. */
function alignQuotes(text, delimiter) {
  const paddedQuote = new RegExp(`(^|${delimiter}) +"(?!")`, 'gm');
  const inCell = `[^"\\n${delimiter}]`;
  // A spreadsheet copies the name `"Golden Cue" Open` without escaping its quotes.
  const literalQuote = new RegExp(`(^|${delimiter})(?="${inCell}+" *(?! )${inCell})`, 'gm');
  return text.replace(paddedQuote, '$1"').replace(literalQuote, '$1 ');
}

function mapColumns(cells) {
  return cells
    .slice(0, MAX_COLUMN_COUNT)
    .map((cell) => findColumn(cleanCell(cell).replace(HEADER_NOTE, '')));
}

function countMatches(cells) {
  return new Set(mapColumns(cells).filter(Boolean)).size;
}

/** Splits `text` by `delimiter`, and takes the top row that names most columns as the header. */
function splitTable(text, delimiter) {
  const { data, errors } = Papa.parse(alignQuotes(text, delimiter), { delimiter, newline: '\n' });
  const rows = data
    .map((cells, index) => ({ row: index + 1, cells }))
    .filter(({ cells }) => cells.some((cell) => cell.trim() !== ''));
  const matchCounts = rows.slice(0, MAX_TITLE_ROWS + 1).map(({ cells }) => countMatches(cells));
  const matchCount = Math.max(0, ...matchCounts);
  const [header, ...bodyRows] = rows.slice(matchCounts.indexOf(matchCount));
  return { delimiter, matchCount, header, bodyRows, quoteError: errors[0] };
}

function listHeaderErrors({ row, cells }, columns) {
  const missing = REQUIRED_IMPORT_COLUMNS.filter((column) => !columns.includes(column));
  const repeated = columns.flatMap((column, index) =>
    column && columns.indexOf(column) < index ? { column, value: cleanCell(cells[index]) } : [],
  );
  return [
    ...missing.map((column) => ({ row, column, reason: 'missing-column' })),
    ...repeated.map((details) => ({ row, reason: 'repeated-column', ...details })),
  ];
}

function listTableErrors({ header, bodyRows, quoteError }, columns) {
  if (quoteError) {
    return [{ row: quoteError.row + 1, reason: 'unclosed-quote' }];
  }
  if (bodyRows.length > MAX_IMPORT_ROWS) {
    const { row } = bodyRows[MAX_IMPORT_ROWS];
    return [{ row, reason: 'too-many-rows', limit: MAX_IMPORT_ROWS }];
  }
  const headerErrors = listHeaderErrors(header, columns);
  return headerErrors.length === 0 && bodyRows.length === 0
    ? [{ row: header.row, reason: 'no-rows' }]
    : headerErrors;
}

/**
 * An unquoted comma or semicolon in a cell shifts the later cells, even when the last is empty.
 * Empty extra cells are harmless after tabs, or when every row has them.
 */
function createExtraCellCheck({ delimiter, header, bodyRows }) {
  const isPaddingHarmless =
    delimiter === '\t' ||
    (bodyRows.length > 1 && new Set(bodyRows.map(({ cells }) => cells.length)).size === 1);
  return (cells) =>
    cells.slice(header.cells.length).some((cell) => !isPaddingHarmless || cell.trim() !== '');
}

function refuseTable(errors) {
  return { rows: [], ignoredHeaders: [], errors };
}

/**
 * Returns `{ rows, ignoredHeaders, errors }`. A row is `{ row, values, hasExtraCells }`, with the
 * text of its cells by listing field. `errors` concern the whole table, which then has no rows.
 */
export function readPastedTable(pastedText) {
  if (pastedText.length > MAX_TEXT_LENGTH) {
    return refuseTable([{ row: 1, reason: 'text-too-long', limit: MAX_TEXT_LENGTH }]);
  }
  const text = pastedText
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\r\n?/g, '\n')
    .replace(CODE_FENCE, '');
  const [table] = DELIMITERS.map((delimiter) => splitTable(text, delimiter)).sort(
    (first, second) => second.matchCount - first.matchCount,
  );
  if (table.matchCount < MIN_HEADER_MATCHES) {
    return refuseTable([{ row: 1, reason: 'missing-header' }]);
  }
  const headerText = table.header.cells.join();
  table.bodyRows = table.bodyRows.filter(({ cells }) => cells.join() !== headerText);
  const columns = mapColumns(table.header.cells);
  const errors = listTableErrors(table, columns);
  if (errors.length > 0) {
    return refuseTable(errors);
  }
  const hasExtraCells = createExtraCellCheck(table);
  const readValues = (cells) =>
    Object.fromEntries(
      columns.flatMap((column, index) => (column ? [[column, cleanCell(cells[index] ?? '')]] : [])),
    );
  return {
    rows: table.bodyRows.map(({ row, cells }) => ({
      row,
      values: readValues(cells),
      hasExtraCells: hasExtraCells(cells),
    })),
    ignoredHeaders: table.header.cells
      .map(cleanCell)
      .filter((cell, index) => cell !== '' && !columns[index]),
    errors,
  };
}
