import { useMemo } from 'react';

import { useRecords } from '../../sync/useRecords.js';

/** Returns every check-in, newest first. */
export function useCheckIns() {
  const checkIns = useRecords('checkIns');
  return useMemo(
    () => [...checkIns].sort((first, second) => second.createdAt - first.createdAt),
    [checkIns],
  );
}
