import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { colors } from '../theme/tokens.js';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.textPrimary,
    border: colors.border,
  },
};
const DOCUMENT_TITLE = { formatter: () => 'Baulkline' };
// iOS 26 swipes back from anywhere by default, which takes over a drag on a chart or a slider.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/**
 * A stack that starts at the first of `routes`. Each route is a function that returns its screen,
 * so that inline requires evaluate a screen's modules when it first opens.
 */
export function StackContainer({ routes }) {
  return (
    <NavigationContainer theme={THEME} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(routes).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
