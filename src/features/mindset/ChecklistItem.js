import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../theme/tokens.js';

/** `onRemove` is given only for the player's own items. */
export const ChecklistItem = memo(function ChecklistItem({
  itemId,
  text,
  isChecked,
  onToggle,
  onRemove,
}) {
  const { t } = useTranslation();
  return (
    <Row gap="none">
      <Touchable
        role="checkbox"
        label={text}
        aria-checked={isChecked}
        onPress={() => onToggle(itemId)}
        style={styles.item}
      >
        <View style={[styles.box, isChecked && styles.checkedBox]}>
          {isChecked && <Icon icon={Check} size={18} color="textOnAccent" />}
        </View>
        <Text color={isChecked ? 'textSecondary' : 'textPrimary'}>{text}</Text>
      </Touchable>
      {onRemove && (
        <IconButton
          icon={X}
          size={18}
          color="textSecondary"
          label={t('mindset.checklist.remove', { text })}
          onPress={() => onRemove({ text, isChecked })}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  item: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
});
