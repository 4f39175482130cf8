import { ListingImportScreen } from './import/ListingImportScreen.js';
import { ListingFormScreen } from './ListingFormScreen.js';
import { MyListingsScreen } from './MyListingsScreen.js';

export const listingRoutes = {
  MyListings: () => MyListingsScreen,
  ListingForm: () => ListingFormScreen,
  ListingImport: () => ListingImportScreen,
};
