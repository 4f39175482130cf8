import { createContext, useContext, useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext.js';
import { subscribeToForeground } from '../services/subscribeToForeground.js';

import { createLocalStore } from './createLocalStore.js';
import { createSyncEngine } from './createSyncEngine.js';

const SyncContext = createContext(null);

function subscribeToSyncTriggers(engine, network) {
  const unsubscribeFromNetwork = network.state.subscribe(({ isOnline }) => {
    if (isOnline) {
      engine.synchronize();
    }
  });
  const unsubscribeFromForeground = subscribeToForeground(engine.synchronize);
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromForeground();
  };
}

/** Loads the account's local data, renders `children` from it, and syncs while mounted. */
export function SyncProvider({ userId, fallback, children }) {
  const { storage, syncRemote, network } = useServices();
  const [sync, setSync] = useState(null);
  const [loadError, setLoadError] = useState(null);

  useEffect(() => {
    const store = createLocalStore({ storage, userId });
    const engine = createSyncEngine({ store, remote: syncRemote });
    let isMounted = true;
    engine.load().then(() => isMounted && setSync({ userId, store, engine }), setLoadError);
    return () => {
      isMounted = false;
      engine.stop();
    };
  }, [storage, syncRemote, userId]);

  // An effect of its own keeps the first requests from delaying the first screen.
  useEffect(() => {
    if (!sync) {
      return undefined;
    }
    sync.engine.synchronize();
    return subscribeToSyncTriggers(sync.engine, network);
  }, [sync, network]);

  if (loadError) {
    throw loadError;
  }
  return sync ? <SyncContext value={sync}>{children}</SyncContext> : fallback;
}

/** Returns `{ userId, store, engine }` for the signed-in account. */
export function useSync() {
  return useContext(SyncContext);
}
