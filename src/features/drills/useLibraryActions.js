import { createLibraryDrillFields, findCatalogDrill } from '@baulkline/domain';

import { useToast } from '../../components/ToastProvider.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useLanguage } from '../../i18n/useLocale.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { playHaptic } from '../../services/haptics.js';
import { getScopedId } from '../../sync/syncedCollections.js';
import { useSync } from '../../sync/SyncProvider.js';

/** Returns `addDrill(drill)` for a catalogue drill, and `removeDrill(drill)`, which offers undo. */
export function useLibraryActions() {
  const { t } = useTranslation();
  const { userId, engine } = useSync();
  const language = useLanguage();
  const showToast = useToast();
  const saveRecord = (record) => engine.saveRecords([{ collection: 'drills', record }]);

  const add = useToastAction(async (drill) => {
    const fields = createLibraryDrillFields(findCatalogDrill(drill.id), language);
    await saveRecord({ ...fields, id: getScopedId(userId, drill.id) });
    playHaptic('success');
    showToast({ message: t('drills.added') });
  });

  const restore = useToastAction(saveRecord);

  const remove = useToastAction(async ({ record }) => {
    await saveRecord({ id: record.id, isDeleted: true });
    showToast({
      message: t(record.catalogId ? 'drills.removed' : 'drills.deleted'),
      action: { label: t('common.undo'), onPress: () => restore.run(record) },
    });
  });

  return { addDrill: add.run, removeDrill: remove.run };
}
