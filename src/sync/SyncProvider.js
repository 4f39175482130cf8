import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services/ServicesContext.js';

import { createLocalStore } from './createLocalStore.js';
import { createSyncEngine } from './createSyncEngine.js';

const SyncContext = createContext(null);

function subscribeToSyncTriggers(engine, network) {
  const unsubscribeFromNetwork = network.state.subscribe(({ isOnline }) => {
    if (isOnline) {
      engine.synchronize();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      engine.synchronize();
    }
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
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
    let unsubscribe = () => {};
    engine.load().then(() => {
      if (isMounted) {
        setSync({ userId, store, engine });
        unsubscribe = subscribeToSyncTriggers(engine, network);
        engine.synchronize();
      }
    }, setLoadError);
    return () => {
      isMounted = false;
      unsubscribe();
      engine.stop();
    };
  }, [storage, syncRemote, network, userId]);

  if (loadError) {
    throw loadError;
  }
  return sync ? <SyncContext value={sync}>{children}</SyncContext> : fallback;
}

/** Returns `{ userId, store, engine }` for the signed-in account. */
export function useSync() {
  return useContext(SyncContext);
}
