import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text.js';
import { colors, radii, spacing } from '../../theme/tokens.js';

export function QuestionBubble({ text, isUnsent }) {
  return (
    <View style={[styles.bubble, isUnsent && styles.unsent]}>
      <Text selectable>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.surfaceSelected,
    backgroundColor: colors.surfaceSelected,
  },
  unsent: { borderColor: colors.danger, backgroundColor: colors.surface },
});
