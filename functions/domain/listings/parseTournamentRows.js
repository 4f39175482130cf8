import { createImportError } from './importErrors.js';
import { getListingKey } from './listings.js';
import { parseDateCell } from './parseDateCell.js';
import { parseListingRow } from './parseListingRow.js';
import { readPastedTable } from './readPastedTable.js';

function hasMonthFirstDate({ values: { startDate, endDate = '' } }) {
  return [startDate, endDate].some((cell) => parseDateCell(cell).reason === 'month-first-date');
}

/**
 * Reads rows pasted from a spreadsheet. Returns `{ tournaments, errors }`: the valid rows, each
 * once, and an error (see `createImportError`) for every cell or row that was left out.
 */
export function parseTournamentRows(text) {
  const table = readPastedTable(text);
  const errors = [...table.errors];
  const hasMonthFirstDates = table.rows.some(hasMonthFirstDate);
  const entriesByKey = new Map();

  function addTournament(row, tournament) {
    const key = getListingKey(tournament);
    const first = entriesByKey.get(key);
    if (!first) {
      entriesByKey.set(key, { row, tournament });
    } else if (JSON.stringify(first.tournament) !== JSON.stringify(tournament)) {
      errors.push({ row, column: 'name', reason: 'repeated-row', firstRow: first.row });
    }
  }

  for (const { row, values, hasExtraCells } of table.rows) {
    const result = hasExtraCells
      ? { tournament: null, errors: [{ reason: 'extra-cells' }] }
      : parseListingRow(values, { hasMonthFirstDates });
    errors.push(...result.errors.map((error) => ({ row, ...error })));
    if (result.tournament) {
      addTournament(row, result.tournament);
    }
  }
  return {
    tournaments: [...entriesByKey.values()].map(({ tournament }) => tournament),
    errors: errors.map(createImportError),
  };
}

/** Returns the headers of the columns that `parseTournamentRows` does not read. */
export function listIgnoredHeaders(text) {
  return readPastedTable(text).ignoredHeaders;
}
