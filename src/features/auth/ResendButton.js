import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { useFormat } from '../../i18n/useFormat.js';

/** Disabled, with a countdown, until `resendAtMs`. Give it that value as its `key` too. */
export function ResendButton({ resendAtMs, ...props }) {
  const { t } = useTranslation();
  const { formatClock } = useFormat();
  const [nowMs, setNowMs] = useState(Date.now);
  const remainingSeconds = Math.ceil((resendAtMs - nowMs) / 1000);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (isWaiting) {
      const intervalId = setInterval(() => setNowMs(Date.now()), 1000);
      return () => clearInterval(intervalId);
    }
  }, [isWaiting]);

  const label = isWaiting
    ? t('auth.resendIn', { time: formatClock(remainingSeconds) })
    : t('auth.resend');
  return <Button label={label} isDisabled={isWaiting} {...props} />;
}
