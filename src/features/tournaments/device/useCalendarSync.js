import { useMemo } from 'react';

import { useServices } from '../../../services/ServicesContext.js';
import { useSync } from '../../../sync/SyncProvider.js';

import { createCalendarSync } from './createCalendarSync.js';

export function useCalendarSync() {
  const { calendar } = useServices();
  const { store, engine } = useSync();
  return useMemo(() => createCalendarSync({ calendar, store, engine }), [calendar, store, engine]);
}
