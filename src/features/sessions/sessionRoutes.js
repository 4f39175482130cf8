import { SessionDetailScreen } from './SessionDetailScreen.js';
import { SessionEditorScreen } from './SessionEditorScreen.js';
import { SessionLoggerScreen } from './SessionLoggerScreen.js';

export const sessionRoutes = {
  SessionLogger: () => SessionLoggerScreen,
  SessionDetail: () => SessionDetailScreen,
  SessionEditor: () => SessionEditorScreen,
};
