import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useOnForeground } from '../hooks/useOnForeground.js';

import { useServices } from './ServicesContext.js';

// NetInfo can be wrong, so a query is always attempted, and a failure is shown with Retry.
// Data stays cached until sign-out, so that it can still be read when the signal drops.
const QUERY_DEFAULTS = { networkMode: 'always', retry: false, staleTime: 60_000, gcTime: Infinity };

function refetchStaleQueries(client) {
  client.refetchQueries({ type: 'active', stale: true });
}

/** Caches the data that is read online (conversations, listings) for one account. */
export function QueryProvider({ children }) {
  const { network } = useServices();
  const [client] = useState(() => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }));

  useOnForeground(() => refetchStaleQueries(client));
  useEffect(
    () => network.state.subscribe(({ isOnline }) => isOnline && refetchStaleQueries(client)),
    [client, network],
  );

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
