import { isPersonalBestBreak } from '@baulkline/domain';
import Trophy from 'lucide-react-native/icons/trophy';

import { useToast } from '../../components/ToastProvider.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { playHaptic } from '../../services/haptics.js';
import { useSync } from '../../sync/SyncProvider.js';

import { createSaveSessionChanges } from './sessionChanges.js';

/** Returns a function that stores a new or edited session and confirms it with a toast. */
export function useSaveSession() {
  const { t } = useTranslation();
  const { store, engine } = useSync();
  const showToast = useToast();
  const getSessionsById = () => store.state.getState().records.loggedSessions;

  return async function saveSession(session) {
    const previousBreak = getSessionsById()[session.id]?.highestBreak ?? 0;
    await engine.saveRecords(createSaveSessionChanges(store, session));
    const sessionsById = getSessionsById();
    const isNewBest =
      session.highestBreak > previousBreak &&
      isPersonalBestBreak(sessionsById[session.id], Object.values(sessionsById));
    playHaptic('success');
    showToast(
      isNewBest
        ? { message: t('sessions.savedWithBest', { points: session.highestBreak }), icon: Trophy }
        : { message: t('sessions.saved') },
    );
  };
}
