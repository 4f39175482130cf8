import { DrillProgressScreen } from './DrillProgressScreen.js';
import { SessionHistoryScreen } from './SessionHistoryScreen.js';

export const progressRoutes = {
  DrillProgress: () => DrillProgressScreen,
  SessionHistory: () => SessionHistoryScreen,
};
