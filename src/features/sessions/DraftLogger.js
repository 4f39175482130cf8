import { isDraftEmpty } from '@baulkline/domain';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';

import { IconButton } from '../../components/IconButton.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { SessionForm } from './form/SessionForm.js';
import { ScoringView } from './scoring/ScoringView.js';
import { useConfirmDiscardDraft } from './useConfirmDiscardDraft.js';
import { useDraftEditor } from './useDraftEditor.js';
import { useSaveSession } from './useSaveSession.js';

/** Shows one draft in either of its two views: scoring at the table, or the form that saves it. */
export function DraftLogger({ initialDraft }) {
  const { t } = useTranslation();
  const today = useToday();
  const saveSession = useSaveSession();
  const confirmDiscard = useConfirmDiscardDraft();
  const { removeDraftAndClose, ...editor } = useDraftEditor(initialDraft);
  const { draft } = editor;

  if (draft.scoringIndex !== null) {
    return <ScoringView {...editor} />;
  }

  async function saveDraft(fields) {
    await saveSession({ ...fields, id: draft.id, plannedSessionId: draft.plannedSessionId });
    await removeDraftAndClose();
  }

  async function discardDraft() {
    if (await confirmDiscard()) {
      await removeDraftAndClose();
    }
  }

  const discardButton = !isDraftEmpty(draft) && (
    <IconButton icon={Trash2} label={t('sessions.draft.discard')} onPress={discardDraft} />
  );
  return (
    <SessionForm
      header={
        <ScreenHeader
          title={t('sessions.title')}
          backIcon={X}
          backLabel={t('common.close')}
          trailing={discardButton}
        />
      }
      values={draft.values}
      maxDate={today}
      saveLabel={t('sessions.save')}
      updateValues={editor.updateValues}
      onScore={editor.selectResult}
      onSave={saveDraft}
    />
  );
}
