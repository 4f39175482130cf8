import { useServices } from '../../services/ServicesContext.js';
import { useSync } from '../../sync/SyncProvider.js';

/** Returns a function that erases the account's data from the phone and signs out. */
export function useEraseAndSignOut() {
  const { auth, fileSharing } = useServices();
  const { store, engine } = useSync();
  return async function eraseAndSignOut() {
    fileSharing.deleteSharedFiles();
    await store.clear();
    engine.stop();
    await auth.signOut();
  };
}
