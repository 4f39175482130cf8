import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trophy from 'lucide-react-native/icons/trophy';
import Wind from 'lucide-react-native/icons/wind';

import { DeferredContent } from '../components/DeferredContent.js';
import { CoachScreen } from '../features/coach/CoachScreen.js';
import { MindsetScreen } from '../features/mindset/MindsetScreen.js';
import { PlansScreen } from '../features/plans/PlansScreen.js';
import { ProgressScreen } from '../features/progress/ProgressScreen.js';
import { SavedTournamentEffects } from '../features/tournaments/SavedTournamentEffects.js';
import { TournamentsScreen } from '../features/tournaments/TournamentsScreen.js';
import { useIdleCount } from '../hooks/useIdleCount.js';

import { TabBar } from './TabBar.js';

const Tabs = createBottomTabNavigator();

const TABS = {
  Coach: { getComponent: () => CoachScreen, icon: MessageCircle },
  Plans: { getComponent: () => PlansScreen, icon: CalendarDays },
  Progress: { getComponent: () => ProgressScreen, icon: ChartLine },
  Tournaments: { getComponent: () => TournamentsScreen, icon: Trophy },
  Mindset: { getComponent: () => MindsetScreen, icon: Wind },
};
const SCREEN_OPTIONS = { headerShown: false };

function renderTabBar({ state, navigation }) {
  return <TabBar tabs={TABS} state={state} navigation={navigation} />;
}

export function HomeTabs() {
  // Launch mounts only the first tab. The others follow in idle time, so that they open at once.
  const lastPreloadedIndex = useIdleCount(Object.keys(TABS).length - 1);
  return (
    <>
      <DeferredContent>
        <SavedTournamentEffects />
      </DeferredContent>
      <Tabs.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
        {Object.entries(TABS).map(([name, { getComponent }], index) => (
          <Tabs.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={{ lazy: index > lastPreloadedIndex }}
          />
        ))}
      </Tabs.Navigator>
    </>
  );
}
