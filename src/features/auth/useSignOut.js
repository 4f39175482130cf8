import { useDialog } from '../../components/DialogProvider.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { withTimeout } from '../../services/withTimeout.js';
import { useSync } from '../../sync/SyncProvider.js';
import { useRemovePushToken } from '../tournaments/device/usePushRegistration.js';

import { listDrafts } from './listDrafts.js';
import { useEraseAndSignOut } from './useEraseAndSignOut.js';

/** An action that flushes the outbox, asks before anything would be lost, and signs out. */
export function useSignOut() {
  const { t } = useTranslation();
  const dialog = useDialog();
  const { store, engine } = useSync();
  const eraseAndSignOut = useEraseAndSignOut();
  const removePushToken = useRemovePushToken();

  function describeUnsavedWork() {
    const pendingCount = store.listPendingEntries().length;
    return [
      pendingCount > 0 && t('settings.signOutWarning.pending', { count: pendingCount }),
      listDrafts(store).length > 0 && t('settings.signOutWarning.drafts'),
    ].filter(Boolean);
  }

  return useToastAction(async () => {
    // A write that misses the timeout is still pending, so the dialog reports it.
    await withTimeout(engine.flushOutbox()).catch(() => {});
    const warnings = describeUnsavedWork();
    const shouldSignOut =
      warnings.length === 0 ||
      (await dialog.confirm({
        title: t('settings.signOutWarning.title'),
        message: [...warnings, t('settings.signOutWarning.consequence')].join(' '),
        confirmLabel: t('settings.signOutWarning.confirm'),
        cancelLabel: t('settings.signOutWarning.cancel'),
        isDestructive: true,
      }));
    if (shouldSignOut) {
      // Signing out must also work offline, where the token stays in the profile.
      await removePushToken().catch(() => {});
      await eraseAndSignOut();
    }
  });
}
