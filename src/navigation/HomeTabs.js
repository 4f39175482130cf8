import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { TabBar } from './TabBar.js';
import { CoachScreen } from '../features/coach/CoachScreen.js';
import { PlansScreen } from '../features/plans/PlansScreen.js';
import { ProgressScreen } from '../features/progress/ProgressScreen.js';

const Tabs = createBottomTabNavigator();

const TABS = {
  Coach: { component: CoachScreen, icon: MessageCircle },
  Plans: { component: PlansScreen, icon: CalendarDays },
  Progress: { component: ProgressScreen, icon: ChartLine },
};
const SCREEN_OPTIONS = { headerShown: false };

function renderTabBar({ state, navigation }) {
  return <TabBar tabs={TABS} state={state} navigation={navigation} />;
}

export function HomeTabs() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      {Object.entries(TABS).map(([name, { component }]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
