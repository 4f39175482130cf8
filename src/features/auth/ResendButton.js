import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { spacing } from '../../theme/tokens.js';

/** A countdown until `resendAtMs`, and then a Button. Give it that value as its `key` too. */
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

  if (!isWaiting) {
    return <Button label={t('auth.resend')} {...props} />;
  }
  return (
    <Text color="textSecondary" isCentered style={styles.countdown}>
      {t('auth.resendIn', { time: formatClock(remainingSeconds) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md, fontVariant: ['tabular-nums'] },
});
