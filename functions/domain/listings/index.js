export * from './listings.js';
export * from './listingSchema.js';
export * from './parseTournamentRows.js';
export {
  MAX_IMPORT_ROWS,
  OPTIONAL_IMPORT_COLUMNS,
  REQUIRED_IMPORT_COLUMNS,
} from './readPastedTable.js';
