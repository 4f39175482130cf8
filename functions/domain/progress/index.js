export * from './calculateSuccessRate.js';
export * from './summarizeSessions.js';
