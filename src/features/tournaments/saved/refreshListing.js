import { getSavedTournamentUpdate } from '@baulkline/domain';

import { getScopedId } from '../../../sync/syncedCollections.js';

import { getSavedRecords, SAVED_TOURNAMENTS, updateSavedRecord } from './savedRecords.js';

/**
 * Reads a listing, and updates the player's saved copy if it differs. Resolves to
 * `{ listing, update }`: `listing` is null when hidden, and `update` null when nothing was written.
 */
export async function refreshListing(tournamentId, { repository, userId, store, engine }) {
  const recordId = getScopedId(userId, tournamentId);
  // The rules show a withdrawn listing only once the saved record is on the server.
  if (store.getEntry(SAVED_TOURNAMENTS, recordId)?.isPending) {
    await engine.flushOutbox();
  }
  const listing = await repository.fetchTournament(tournamentId);

  function getUpdate() {
    const record = getSavedRecords(store)[recordId];
    return record && listing ? getSavedTournamentUpdate(record, listing) : null;
  }

  // Pulling first keeps this write from undoing a change or a removal made on another phone.
  const update =
    getUpdate() && (await engine.pullChanges([SAVED_TOURNAMENTS])) ? getUpdate() : null;
  if (update) {
    await updateSavedRecord({ store, engine }, recordId, update);
  }
  return { listing, update };
}
