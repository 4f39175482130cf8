import { useEffect, useEffectEvent } from 'react';

import { subscribeToForeground } from '../services/subscribeToForeground.js';

/** Calls `callback` each time that the app returns to the foreground. */
export function useOnForeground(callback) {
  const onForeground = useEffectEvent(callback);
  useEffect(() => subscribeToForeground(() => onForeground()), []);
}
