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
const SCREEN_OPTIONS = { headerShown: false };

/** A stack of `routes` (screen components by route name) that starts at the first one. */
export function StackContainer({ routes }) {
  return (
    <NavigationContainer theme={THEME} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(routes).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
