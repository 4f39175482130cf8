import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon.js';
import { Text } from '../components/Text.js';
import { Touchable } from '../components/Touchable.js';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible.js';
import { useTranslation } from '../i18n/useTranslation.js';
import { colors, fonts, MIN_TOUCH_SIZE, spacing } from '../theme/tokens.js';

function Tab({ name, icon, isSelected, onSelect }) {
  const { t } = useTranslation();
  const color = isSelected ? 'accent' : 'textSecondary';
  const label = t(`home.tabs.${name}`);
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      <Icon icon={icon} size={24} color={color} />
      <Text
        color={color}
        maxFontSizeMultiplier={1.15}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ tabs, state, navigation }) {
  const insets = useSafeAreaInsets();
  if (useIsKeyboardVisible()) {
    return null;
  }
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          name={name}
          icon={tabs[name].icon}
          isSelected={index === state.index}
          onSelect={navigation.navigate}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
  },
  // "Tournaments" is wider than a fifth of a 320-point screen, so a label may overhang its tab.
  label: { fontSize: 11, lineHeight: 15, marginHorizontal: -spacing.md },
  selectedLabel: { fontFamily: fonts.medium },
});
