import { emailFormSchema } from '@baulkline/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';

import { Button } from '../../components/Button.js';
import { FieldError } from '../../components/FieldError.js';
import { Screen } from '../../components/Screen.js';
import { useLanguage } from '../../i18n/useLocale.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useServices } from '../../services/ServicesContext.js';

import { EmailField } from './EmailField.js';
import { FormIntro } from './FormIntro.js';
import { LinkSentScreen } from './LinkSentScreen.js';
import { useAuthForm } from './useAuthForm.js';

export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const language = useLanguage();
  const [recipient, setRecipient] = useState(null);
  const form = useAuthForm({
    schema: emailFormSchema,
    initialValues: { email: route.params.email },
    async onSubmit({ email }) {
      await auth.sendPasswordReset(email, language);
      setRecipient(email);
    },
  });

  if (recipient) {
    return (
      <LinkSentScreen
        message={t('auth.resetSent', { email: recipient })}
        closeLabel={t('auth.backToSignIn')}
        onClose={() => navigation.goBack()}
      />
    );
  }
  return (
    <Screen
      title=""
      footer={
        <Button label={t('auth.sendLink')} isLoading={form.isPending} onPress={form.submit} />
      }
    >
      <FormIntro icon={KeyRound} title={t('auth.resetTitle')} message={t('auth.resetMessage')} />
      <EmailField
        enterKeyHint="send"
        onSubmitEditing={form.submit}
        {...form.getFieldProps('email')}
      />
      <FieldError message={form.formError} />
    </Screen>
  );
}
