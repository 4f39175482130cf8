import { coachRoutes } from '../features/coach/coachRoutes.js';
import { drillRoutes } from '../features/drills/drillRoutes.js';
import { RestoreScreen } from '../features/home/RestoreScreen.js';
import { listingRoutes } from '../features/listings/listingRoutes.js';
import { mindsetRoutes } from '../features/mindset/mindsetRoutes.js';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen.js';
import { planRoutes } from '../features/plans/planRoutes.js';
import { progressRoutes } from '../features/progress/progressRoutes.js';
import { sessionRoutes } from '../features/sessions/sessionRoutes.js';
import { settingsRoutes } from '../features/settings/settingsRoutes.js';
import { tournamentRoutes } from '../features/tournaments/tournamentRoutes.js';
import { useProfile } from '../sync/useRecords.js';
import { useIsRestored } from '../sync/useSyncStatus.js';

import { HomeTabs } from './HomeTabs.js';
import { StackContainer } from './StackContainer.js';

const ACCOUNT_ROUTES = {
  Home: () => HomeTabs,
  ...coachRoutes,
  ...planRoutes,
  ...sessionRoutes,
  ...drillRoutes,
  ...progressRoutes,
  ...tournamentRoutes,
  ...listingRoutes,
  ...mindsetRoutes,
  ...settingsRoutes,
};

export function AccountNavigator() {
  const isRestored = useIsRestored();
  const hasProfile = useProfile() !== null;
  // Until the first pull completes, a missing profile may only be missing from this phone.
  if (!isRestored) {
    return <StackContainer key="restore" routes={{ Restore: () => RestoreScreen }} />;
  }
  if (!hasProfile) {
    return <StackContainer key="onboarding" routes={{ Onboarding: () => OnboardingScreen }} />;
  }
  return <StackContainer key="account" routes={ACCOUNT_ROUTES} />;
}
