export const SAVED_TOURNAMENTS = 'savedTournaments';

/** Returns the saved records by id, as they are now rather than at the last render. */
export function getSavedRecords(store) {
  return store.state.getState().records[SAVED_TOURNAMENTS];
}

export function writeSavedRecord(engine, record) {
  return engine.saveRecords([{ collection: SAVED_TOURNAMENTS, record }]);
}

/** Does nothing for a record that has been removed, which a partial write would bring back. */
export async function updateSavedRecord({ store, engine }, recordId, fields) {
  const record = getSavedRecords(store)[recordId];
  if (record) {
    await writeSavedRecord(engine, { ...record, ...fields });
  }
}
