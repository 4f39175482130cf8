import { addCustomItem, removeCustomItem, toggleChecklistItem } from '@baulkline/domain';
import { useMemo } from 'react';

import { useToast } from '../../components/ToastProvider.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { playHaptic } from '../../services/haptics.js';

import { useUpdatePreparation } from './usePreparation.js';

/**
 * Returns `{ toggleItem, addItem, removeItem }`, which keep their identity between renders.
 * Unlike `useToastAction`, they queue a tap that arrives while the previous one is being saved.
 */
export function useChecklistActions(tournamentId) {
  const { t } = useTranslation();
  const showToast = useToast();
  const updatePreparation = useUpdatePreparation(tournamentId);

  return useMemo(() => {
    /** Resolves to whether the change was saved. */
    async function saveChange(getChanges) {
      playHaptic('selection');
      try {
        await updatePreparation(getChanges);
        return true;
      } catch {
        showToast({ message: t('common.failures.storage'), isError: true });
        return false;
      }
    }

    const toggleItem = (itemId) => saveChange((latest) => toggleChecklistItem(latest, itemId));
    const addItem = (item) => saveChange((latest) => addCustomItem(latest, item));

    async function removeItem(item) {
      if (await saveChange((latest) => removeCustomItem(latest, item.text))) {
        const action = { label: t('common.undo'), onPress: () => addItem(item) };
        showToast({ message: t('mindset.checklist.removed'), action });
      }
    }

    return { toggleItem, addItem, removeItem };
  }, [showToast, t, updatePreparation]);
}
