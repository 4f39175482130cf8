import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useSync } from './SyncProvider.js';

/**
 * Like useState, for a JSON value that belongs to this account on this phone and survives a
 * restart. It is undefined until set, and setting undefined removes it.
 */
export function useLocalValue(name) {
  const { store } = useSync();
  const value = useStore(store.state, (state) => state.values[name]);
  const setValue = useCallback(
    (next) => store.setValue(name, typeof next === 'function' ? next(store.getValue(name)) : next),
    [store, name],
  );
  return [value, setValue];
}
