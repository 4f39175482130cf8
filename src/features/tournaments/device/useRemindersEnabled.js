import { useSync } from '../../../sync/SyncProvider.js';
import { useProfile } from '../../../sync/useRecords.js';

/** Like useState, for the profile's switch that silences every reminder. The setter is async. */
export function useRemindersEnabled() {
  const { userId, engine } = useSync();
  const setRemindersEnabled = (areRemindersEnabled) =>
    engine.saveRecords([{ collection: 'profiles', record: { id: userId, areRemindersEnabled } }]);
  return [useProfile().areRemindersEnabled, setRemindersEnabled];
}
