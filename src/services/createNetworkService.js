import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import { subscribeToForeground } from './subscribeToForeground.js';

/** Returns `{ state }`, a zustand store of `{ isOnline }` that changes only when the value does. */
export function createNetworkService() {
  const state = createStore(() => ({ isOnline: true }));

  // The reachability test would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    // null means unknown, not offline.
    const isOnline = isConnected !== false;
    if (isOnline !== state.getState().isOnline) {
      state.setState({ isOnline });
    }
  });
  // NetInfo misses changes that happen in the background.
  subscribeToForeground(() => NetInfo.refresh());

  return { state };
}
