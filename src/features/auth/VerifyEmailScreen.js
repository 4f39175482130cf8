import MailCheck from 'lucide-react-native/icons/mail-check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuthState } from './useAuthState.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { useToast } from '../../components/ToastProvider.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useLanguage } from '../../i18n/useLocale.js';
import { useServices } from '../../services/ServicesContext.js';

const POLL_INTERVAL_MS = 2000;

export function VerifyEmailScreen() {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { account } = useAuthState();
  const language = useLanguage();
  const showToast = useToast();
  const resend = useToastAction(async () => {
    await auth.sendVerificationEmail(language);
    showToast({ message: t('auth.verificationSent') });
  }, 'auth');

  useEffect(() => {
    // A failed poll is followed by the next one.
    const intervalId = setInterval(
      () => auth.refreshVerification().catch(() => {}),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [auth]);

  return (
    <Screen
      footer={<Button variant="link" label={t('home.useAnotherAccount')} onPress={auth.signOut} />}
    >
      <EmptyState
        icon={MailCheck}
        title={t('auth.verifyTitle')}
        message={t('auth.verifyMessage', { email: account?.email })}
        action={{
          label: t('auth.resend'),
          variant: 'secondary',
          isLoading: resend.isPending,
          onPress: resend.run,
        }}
      />
    </Screen>
  );
}
