import { SettingsScreen } from './SettingsScreen.js';

export const settingsRoutes = { Settings: SettingsScreen };
