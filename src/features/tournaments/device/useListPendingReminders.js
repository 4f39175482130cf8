import { listPendingReminders } from '@baulkline/domain';
import { useCallback } from 'react';

import { useProfile, useRecords } from '../../../sync/useRecords.js';

/** Returns a function that lists the saved records whose reminder should be scheduled now. */
export function useListPendingReminders() {
  const records = useRecords('savedTournaments');
  const { areRemindersEnabled } = useProfile();
  return useCallback(
    () => (areRemindersEnabled ? listPendingReminders(records, Date.now()) : []),
    [areRemindersEnabled, records],
  );
}
