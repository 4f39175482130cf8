import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme/tokens.js';
import { Text } from '../Text.js';

/** A label above the plot. `fraction` (0 to 1) moves it across without leaving the chart. */
export function ChartReadout({ text, fraction }) {
  return (
    <View style={styles.track}>
      <View style={{ flex: fraction }} />
      <Text variant="captionStrong" style={styles.label}>
        {text}
      </Text>
      <View style={{ flex: 1 - fraction }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', top: 0, left: 0, right: 0, flexDirection: 'row' },
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: colors.surfaceSelected,
  },
});
