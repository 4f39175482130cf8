import { useStore } from 'zustand';

import { useServices } from '../../services/ServicesContext.js';

/**
 * Returns `{ isLoaded, account, hasSignInExpired }`. `account` is
 * `{ userId, email, isEmailVerified, hasPassword }`, or null when signed out.
 */
export function useAuthState() {
  return useStore(useServices().auth.state);
}
