import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet } from 'react-native';

import { useTranslation } from '../i18n/useTranslation.js';
import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens.js';

import { IconButton } from './IconButton.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

/** The bar of a pushed screen: back, a centered `title`, and `trailing` controls. */
export function ScreenHeader({ title, trailing, backIcon = ChevronLeft, backLabel, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xs" justify="space-between" style={styles.bar}>
      <IconButton
        icon={backIcon}
        label={backLabel ?? t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      {Boolean(title) && (
        <Text role="heading" variant="heading" isCentered numberOfLines={2} style={styles.title}>
          {title}
        </Text>
      )}
      <Row gap="none" justify="flex-end" style={styles.trailing}>
        {trailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: spacing.sm },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE },
});
