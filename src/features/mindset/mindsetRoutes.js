import { BreathingScreen } from './BreathingScreen.js';
import { CheckInEditorScreen } from './CheckInEditorScreen.js';
import { CheckInHistoryScreen } from './CheckInHistoryScreen.js';
import { MatchPreparationScreen } from './MatchPreparationScreen.js';

export const mindsetRoutes = {
  Breathing: () => BreathingScreen,
  CheckInHistory: () => CheckInHistoryScreen,
  CheckInEditor: () => CheckInEditorScreen,
  MatchPreparation: () => MatchPreparationScreen,
};
