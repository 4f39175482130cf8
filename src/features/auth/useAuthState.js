import { useStore } from 'zustand';

import { useServices } from '../../services/ServicesContext.js';

/** Returns `{ isLoaded, account }`; `account` is `{ userId, email, isEmailVerified }` or null. */
export function useAuthState() {
  return useStore(useServices().auth.state);
}
