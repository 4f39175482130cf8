import FileX from 'lucide-react-native/icons/file-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { Button } from '../../components/Button.js';
import { useDialog } from '../../components/DialogProvider.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { useToast } from '../../components/ToastProvider.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useSync } from '../../sync/SyncProvider.js';
import { useRecord } from '../../sync/useRecords.js';

import { createDeleteSessionChanges } from './sessionChanges.js';
import { SessionSummary } from './SessionSummary.js';

export function SessionDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { store, engine } = useSync();
  const dialog = useDialog();
  const showToast = useToast();
  const session = useRecord('loggedSessions', route.params.sessionId);

  const deletion = useToastAction(async () => {
    const shouldReopenPlannedSession = createDeleteSessionChanges(store, session).some(
      ({ record }) => record.status === 'pending',
    );
    const isConfirmed = await dialog.confirm({
      title: t('sessions.detail.deleteTitle'),
      message: shouldReopenPlannedSession
        ? t('sessions.detail.deletePlannedMessage')
        : t('sessions.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // A pull may have changed the plan while the dialog was open, so the changes are rebuilt.
      await engine.saveRecords(createDeleteSessionChanges(store, session));
      showToast({ message: t('sessions.detail.deleted') });
      navigation.goBack();
    }
  });

  if (!session) {
    return (
      <Screen title={t('sessions.detailTitle')}>
        {!deletion.isPending && (
          <EmptyState
            icon={FileX}
            title={t('sessions.detail.missingTitle')}
            message={t('sessions.detail.missingMessage')}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={t('sessions.detailTitle')}
      headerTrailing={
        <IconButton icon={Trash2} label={t('sessions.detail.delete')} onPress={deletion.run} />
      }
      footer={
        <Button
          icon={Pencil}
          label={t('sessions.editTitle')}
          onPress={() => navigation.navigate('SessionEditor', { session })}
        />
      }
    >
      <SessionSummary session={session} />
    </Screen>
  );
}
