import { getToday } from '@baulkline/domain';
import { createContext, useContext, useEffect, useState } from 'react';

import { useOnForeground } from './useOnForeground.js';

const CHECK_INTERVAL_MS = 30_000;

const TodayContext = createContext(null);

export function TodayProvider({ children }) {
  const [today, setToday] = useState(getToday);
  useOnForeground(() => setToday(getToday()));
  useEffect(() => {
    const intervalId = setInterval(() => setToday(getToday()), CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Returns the phone's calendar date, and renders again when it changes. */
export function useToday() {
  return useContext(TodayContext);
}
