export * from './savedTournaments.js';
export * from './searchTournaments.js';
export * from './tournamentDates.js';
export * from './tournamentText.js';
