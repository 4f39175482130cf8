import { createTournamentCopy } from '@baulkline/domain';

import { getScopedId } from '../../../sync/syncedCollections.js';
import { useSync } from '../../../sync/SyncProvider.js';
import { useRecord } from '../../../sync/useRecords.js';

import { getSavedRecords, SAVED_TOURNAMENTS, writeSavedRecord } from './savedRecords.js';

/**
 * Returns the tournament's saved `record` (null when it is not saved), its `recordId`, and:
 * - `save(tournament, fields)`, which saves it if needed and applies the optional `fields`;
 * - `remove()`.
 */
export function useSavedTournament(tournamentId) {
  const { userId, store, engine } = useSync();
  const recordId = getScopedId(userId, tournamentId);

  async function save(tournament, fields) {
    const currentRecord = getSavedRecords(store)[recordId];
    const newRecord = {
      id: recordId,
      tournamentId,
      reminder: false,
      calendarEventId: null,
      tournament: createTournamentCopy(tournament),
    };
    if (!currentRecord || fields) {
      await writeSavedRecord(engine, { ...(currentRecord ?? newRecord), ...fields });
    }
  }

  return {
    record: useRecord(SAVED_TOURNAMENTS, recordId),
    recordId,
    save,
    remove: () => writeSavedRecord(engine, { id: recordId, isDeleted: true }),
  };
}
