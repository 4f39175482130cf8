import Hourglass from 'lucide-react-native/icons/hourglass';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';

import { Banner, OfflineBanner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { FieldError } from '../../components/FieldError.js';
import { Screen } from '../../components/Screen.js';
import { useToast } from '../../components/ToastProvider.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useFailureMessage } from '../../i18n/useFailureMessage.js';
import { useLanguage } from '../../i18n/useLocale.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useServices } from '../../services/ServicesContext.js';

import { ResendButton } from './ResendButton.js';
import { useAccountPolling } from './useAccountPolling.js';
import { useAuthState } from './useAuthState.js';

const RESEND_INTERVAL_MS = 60_000;

export function VerifyEmailScreen() {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { account } = useAuthState();
  const language = useLanguage();
  const showToast = useToast();
  const getFailureMessage = useFailureMessage('auth');
  const [resendAtMs, setResendAtMs] = useState(0);
  const resend = useAsyncAction(async () => {
    await auth.sendVerificationEmail(language);
    setResendAtMs(Date.now() + RESEND_INTERVAL_MS);
    showToast({ message: t('auth.verificationSent') });
  });
  useAccountPolling();

  const footer = (
    <>
      <FieldError message={getFailureMessage(resend.error)} />
      <ResendButton
        key={resendAtMs}
        resendAtMs={resendAtMs}
        variant="secondary"
        isLoading={resend.isPending}
        onPress={resend.run}
      />
      <Button variant="link" label={t('home.useAnotherAccount')} onPress={auth.signOut} />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon={MailCheck}
        title={t('auth.verifyTitle')}
        message={t('auth.verifyMessage', { email: account.email })}
      />
      <OfflineBanner message={t('auth.verifyOffline')} />
      <Banner icon={Hourglass} color="accent" message={t('auth.unconfirmed')} />
    </Screen>
  );
}
