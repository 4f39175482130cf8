import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../i18n/useTranslation.js';
import { colors, radii, spacing } from '../theme/tokens.js';

import { LimitedTextScale, Text } from './Text.js';
import { WindowModal } from './WindowModal.js';

/**
 * A bottom sheet, shown while mounted. It covers toasts, and iOS cannot present it while another
 * one is open or closing, so use `useDialog` for a menu that leads to a confirmation.
 */
export function Sheet({ title, footer, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <WindowModal label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: insets.top + spacing.xl }]}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
          <LimitedTextScale>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
          </LimitedTextScale>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && (
            <View style={styles.footer}>
              <LimitedTextScale>{footer}</LimitedTextScale>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </WindowModal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { flexShrink: 0, paddingHorizontal: spacing.screen },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});
