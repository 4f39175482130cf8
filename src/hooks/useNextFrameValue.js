import { useEffect, useState } from 'react';

/**
 * Returns `value` one frame late. useDeferredValue cannot feed a FlashList: React may abandon its
 * render, and FlashList changes its layout state while rendering.
 */
export function useNextFrameValue(value) {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    const requestId = requestAnimationFrame(() => setDelayedValue(value));
    return () => cancelAnimationFrame(requestId);
  }, [value]);
  return delayedValue;
}
