import { MIN_PASSWORD_LENGTH, signUpSchema } from '@baulkline/domain';

import { Button } from '../../components/Button.js';
import { FieldError } from '../../components/FieldError.js';
import { Screen } from '../../components/Screen.js';
import { useToast } from '../../components/ToastProvider.js';
import { useLanguage } from '../../i18n/useLocale.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useServices } from '../../services/ServicesContext.js';

import { CredentialFields } from './CredentialFields.js';
import { FormIntro } from './FormIntro.js';
import { useAuthForm } from './useAuthForm.js';

export function SignUpScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const language = useLanguage();
  const showToast = useToast();
  const form = useAuthForm({
    schema: signUpSchema,
    initialValues: { email: route.params.email, password: '' },
    async onSubmit(credentials) {
      await auth.signUp(credentials);
      // VerifyEmailScreen has replaced this screen by now, so a failure needs a toast.
      await auth
        .sendVerificationEmail(language)
        .catch(() => showToast({ message: t('auth.verificationNotSent'), isError: true }));
    },
  });
  return (
    <Screen
      title={t('auth.createAccount')}
      footer={
        <>
          <FieldError message={form.formError} />
          <Button label={t('auth.signUp')} isLoading={form.isPending} onPress={form.submit} />
        </>
      }
    >
      <FormIntro title={t('auth.signUpTitle')} message={t('auth.signUpMessage')} />
      <CredentialFields
        emailProps={form.getFieldProps('email')}
        passwordProps={{
          ...form.getFieldProps('password'),
          hint: t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH }),
          autoComplete: 'new-password',
          passwordRules: `minlength: ${MIN_PASSWORD_LENGTH};`,
          onSubmitEditing: form.submit,
        }}
      />
      <Button
        variant="link"
        isCompact
        label={t('auth.privacyLink')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Screen>
  );
}
