import { DrillCatalogScreen } from './DrillCatalogScreen.js';
import { DrillDetailScreen } from './DrillDetailScreen.js';
import { DrillFormScreen } from './DrillFormScreen.js';
import { DrillLibraryScreen } from './DrillLibraryScreen.js';

export const drillRoutes = {
  DrillLibrary: () => DrillLibraryScreen,
  DrillCatalog: () => DrillCatalogScreen,
  DrillDetail: () => DrillDetailScreen,
  DrillForm: () => DrillFormScreen,
};
