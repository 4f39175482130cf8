import { PlanDetailScreen } from './PlanDetailScreen.js';
import { PlanGeneratorScreen } from './PlanGeneratorScreen.js';
import { PlanPreviewScreen } from './PlanPreviewScreen.js';

export const planRoutes = {
  PlanGenerator: () => PlanGeneratorScreen,
  PlanPreview: () => PlanPreviewScreen,
  PlanDetail: () => PlanDetailScreen,
};
