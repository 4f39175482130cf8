import { useEffect } from 'react';

import { useOnForeground } from '../../hooks/useOnForeground.js';
import { useServices } from '../../services/ServicesContext.js';

const POLL_INTERVAL_MS = 3000;

function pollAccount(auth) {
  // A failed poll is followed by the next one.
  auth.refreshAccount().catch(() => {});
}

/** Refreshes the account while the player opens an e-mailed link, here or on another device. */
export function useAccountPolling() {
  const { auth } = useServices();
  useOnForeground(() => pollAccount(auth));
  useEffect(() => {
    const intervalId = setInterval(() => pollAccount(auth), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [auth]);
}
