import { useEffect, useState } from 'react';

import { Text } from '../../../components/Text.js';
import { useFormat } from '../../../i18n/useFormat.js';

const SECOND_MS = 1000;
const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };

/** Its own component, so that a tick renders nothing else. */
export function ElapsedTime({ startMs }) {
  const { formatClock } = useFormat();
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(intervalId);
  }, []);
  return (
    <Text variant="caption" color="textSecondary" style={TABULAR_FIGURES}>
      {formatClock(Math.floor(Math.max(0, nowMs - startMs) / SECOND_MS))}
    </Text>
  );
}
