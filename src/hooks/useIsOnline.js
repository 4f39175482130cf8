import { useStore } from 'zustand';

import { useServices } from '../services/ServicesContext.js';

export function useIsOnline() {
  return useStore(useServices().network.state, (state) => state.isOnline);
}
