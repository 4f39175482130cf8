import { useEffect, useEffectEvent } from 'react';

import { useToastAction } from '../../../components/useToastAction.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useServices } from '../../../services/ServicesContext.js';
import { useLocalValue } from '../../../sync/useLocalValue.js';
import { useProfile } from '../../../sync/useRecords.js';
import { useUpdateOnlineProfile } from '../../../sync/useUpdateOnlineProfile.js';

import { useListPendingReminders } from './useListPendingReminders.js';
import { usePermission } from './usePermission.js';

const STORED_TOKEN = 'storedPushToken';

/** Stores the device token once notifications are allowed, and asks once on a new phone. */
export function usePushRegistration() {
  const { push } = useServices();
  const isOnline = useIsOnline();
  const updateOnlineProfile = useUpdateOnlineProfile();
  const listPendingReminders = useListPendingReminders();
  const { status, ensureGranted } = usePermission('push');
  // Comparing with the profile's token would make two phones overwrite it on every launch.
  const [storedToken, setStoredToken] = useLocalValue(STORED_TOKEN);
  const [hasOfferedRestore, setHasOfferedRestore] = useLocalValue('hasOfferedReminderRestore');

  // Reminders work without a token, so a failure only waits for the next launch or reconnection.
  const storeToken = useAsyncAction(async () => {
    const pushToken = await push.register();
    if (pushToken && pushToken !== storedToken) {
      await updateOnlineProfile({ pushToken });
      setStoredToken(pushToken);
    }
  });

  const offerRestore = useToastAction(async () => {
    if (!hasOfferedRestore && listPendingReminders().length > 0) {
      setHasOfferedRestore(true);
      await ensureGranted();
    }
  });

  const onGranted = useEffectEvent(storeToken.run);
  const onUndetermined = useEffectEvent(offerRestore.run);
  useEffect(() => {
    if (status === 'granted' && isOnline) {
      onGranted();
    } else if (status === 'undetermined') {
      onUndetermined();
    }
  }, [status, isOnline]);
}

/** Returns a function that takes this phone's token out of the profile, and leaves another phone's. */
export function useRemovePushToken() {
  const { profileRepository } = useServices();
  const profile = useProfile();
  const [storedToken] = useLocalValue(STORED_TOKEN);
  return async function removePushToken() {
    if (storedToken && storedToken === profile.pushToken) {
      await profileRepository.updateOnlineFields(profile.id, { pushToken: null });
    }
  };
}
