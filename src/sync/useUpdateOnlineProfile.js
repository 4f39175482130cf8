import { useCallback } from 'react';

import { useServices } from '../services/ServicesContext.js';

import { useSync } from './SyncProvider.js';

/** Returns a function that writes online-only profile fields, and rejects when offline. */
export function useUpdateOnlineProfile() {
  const { profileRepository } = useServices();
  const { userId, engine } = useSync();
  return useCallback(
    async (fields) => {
      // A profile from Onboarding may still be in the outbox.
      await engine.flushOutbox();
      await profileRepository.updateOnlineFields(userId, fields);
      await engine.pullChanges(['profiles']);
    },
    [engine, profileRepository, userId],
  );
}
