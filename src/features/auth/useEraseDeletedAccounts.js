import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext.js';
import { createAccountStorage, listStoredUserIds } from '../../sync/accountStorage.js';

import { useAuthState } from './useAuthState.js';

async function eraseDeletedAccounts({ storage, callables, fileSharing }, currentUserId) {
  const userIds = (await listStoredUserIds(storage)).filter((userId) => userId !== currentUserId);
  for (const userId of userIds) {
    const { isDeleted } = await callables.call('checkAccount', { userId });
    if (isDeleted) {
      fileSharing.deleteSharedFiles();
      await createAccountStorage(storage, userId).clear();
    }
  }
}

/**
 * An expired sign-in leaves the account's data on the phone, for its next sign-in. This erases it
 * if the account has been deleted, as it may have been on another phone.
 */
export function useEraseDeletedAccounts() {
  const services = useServices();
  const { isLoaded, account } = useAuthState();
  const currentUserId = account?.userId;
  useEffect(() => {
    if (isLoaded) {
      // A failure keeps the data, and the next launch tries again.
      eraseDeletedAccounts(services, currentUserId).catch(() => {});
    }
  }, [services, isLoaded, currentUserId]);
}
