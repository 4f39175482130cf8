import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tints } from '../theme/tokens.js';

import { Touchable } from './Touchable.js';

/** `isList` tightens the spacing for ListRow children. With `onPress` the card is a control. */
export function Card({ isSelected, isList, style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, isList && styles.list, isSelected && styles.selected, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  list: { gap: 0, paddingVertical: spacing.sm },
  selected: { borderColor: colors.accent, backgroundColor: tints.accent },
});
