import { useTranslation } from '../../i18n/useTranslation.js';
import { useRecord } from '../../sync/useRecords.js';

/** Returns the planned session's title, or the title of free practice when there is none. */
export function useSessionTitle(plannedSessionId) {
  const { t } = useTranslation();
  return useRecord('plannedSessions', plannedSessionId)?.title ?? t('sessions.freePractice');
}
