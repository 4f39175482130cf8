import { SessionLoggerScreen } from './SessionLoggerScreen.js';

export const sessionRoutes = { SessionLogger: SessionLoggerScreen };
