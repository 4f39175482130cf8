import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from './DialogProvider.js';

/**
 * Asks before the back button or swipe leaves a screen with unsaved input.
 * Returns `allowLeaving`, to call after saving and before navigating.
 */
export function useDiscardGuard(hasUnsavedInput) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowedRef.current ||
      (await dialog.confirm({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
