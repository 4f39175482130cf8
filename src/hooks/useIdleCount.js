import { startTransition, useEffect, useState } from 'react';

/**
 * Counts from 0 to `maxCount`, one step in each idle period. A step renders in a transition, so a
 * tap interrupts it.
 */
export function useIdleCount(maxCount) {
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (count === maxCount) {
      return undefined;
    }
    const requestId = requestIdleCallback(() => startTransition(() => setCount(count + 1)));
    return () => cancelIdleCallback(requestId);
  }, [count, maxCount]);
  return count;
}
