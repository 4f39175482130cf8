import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useTranslation } from '../i18n/useTranslation.js';

import { useDialog } from './DialogProvider.js';

/**
 * Asks before the back button or swipe leaves a screen with unsaved input.
 * `onBack` runs instead of the confirmation, and `dialogOptions` replaces its texts.
 * Returns `allowLeaving`, to call after saving and before navigating.
 */
export function useDiscardGuard(hasUnsavedInput, { onBack, ...dialogOptions } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (onBack && !isLeavingAllowedRef.current) {
      onBack();
      return;
    }
    const shouldLeave =
      isLeavingAllowedRef.current ||
      (await dialog.confirm({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
        ...dialogOptions,
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
