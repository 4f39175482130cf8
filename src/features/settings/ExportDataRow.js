import { getToday } from '@baulkline/domain';
import Download from 'lucide-react-native/icons/download';

import { ListRow } from '../../components/ListRow.js';
import { Spinner } from '../../components/Spinner.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useServices } from '../../services/ServicesContext.js';
import { useSync } from '../../sync/SyncProvider.js';
import { listDrafts } from '../auth/listDrafts.js';
import { useAuthState } from '../auth/useAuthState.js';

import { serializeDataExport } from './serializeDataExport.js';

function useExportData() {
  const { accountRepository, fileSharing } = useServices();
  const { account } = useAuthState();
  const { store, engine } = useSync();
  return useToastAction(async () => {
    await engine.flushOutbox();
    // The outbox is read first, so a write that syncs during the download is not missed by both.
    const pendingEntries = store.listPendingEntries();
    const text = serializeDataExport({
      account,
      pendingEntries,
      collections: await accountRepository.fetchUserRecords(account.userId),
      drafts: listDrafts(store),
      exportedAt: Date.now(),
    });
    await fileSharing.shareJsonFile({ fileName: `baulkline-${getToday()}.json`, text });
  });
}

export function ExportDataRow() {
  const { t } = useTranslation();
  const exportData = useExportData();
  return (
    <ListRow
      icon={Download}
      title={t('settings.export.title')}
      subtitle={t('settings.export.hint')}
      trailing={exportData.isPending ? <Spinner /> : undefined}
      onPress={exportData.run}
    />
  );
}
