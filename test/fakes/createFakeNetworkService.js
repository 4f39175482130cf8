import { createStore } from 'zustand/vanilla';

export function createFakeNetworkService() {
  return { state: createStore(() => ({ isOnline: true })) };
}
