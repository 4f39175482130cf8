import { Button } from '../../components/Button.js';
import { ErrorState } from '../../components/ErrorState.js';
import { Column } from '../../components/Layout.js';
import { Logo } from '../../components/Logo.js';
import { Screen } from '../../components/Screen.js';
import { Spinner } from '../../components/Spinner.js';
import { Text } from '../../components/Text.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useSync } from '../../sync/SyncProvider.js';
import { useSyncStatus } from '../../sync/useSyncStatus.js';
import { useSignOut } from '../auth/useSignOut.js';

/** Shown once for each account on a phone, while its history downloads. */
export function RestoreScreen() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const { engine } = useSync();
  const { pulledRecordCount, pullFailureReason } = useSyncStatus();

  if (pullFailureReason) {
    const isOffline = pullFailureReason === 'offline';
    const message =
      pullFailureReason === 'storage' ? t('home.storageFull') : t('home.restoreFailed');
    return (
      <Screen
        footer={<Button variant="link" label={t('home.useAnotherAccount')} onPress={signOut.run} />}
      >
        <ErrorState isOffline={isOffline} message={message} onRetry={() => engine.pullChanges()} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Column gap="xl" justify="center" isFlexible>
        <Logo />
        <Spinner />
        <Text accessibilityLiveRegion="polite" color="textSecondary" isCentered>
          {pulledRecordCount > 0
            ? t('home.restoredCount', { count: pulledRecordCount })
            : t('home.restoring')}
        </Text>
      </Column>
    </Screen>
  );
}
