export * from './buildProgressReport.js';
export * from './calculateSuccessRate.js';
export * from './drillProgress.js';
export * from './groupSessionsByMonth.js';
export * from './listDailyPoints.js';
export {
  filterSessionsByPeriod,
  listRankableCategories,
  summarizeSessions,
} from './summarizeSessions.js';
export * from './weeklyPractice.js';
