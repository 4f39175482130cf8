import { passwordFormSchema } from '@baulkline/domain';
import { useState } from 'react';

import { Button } from '../../components/Button.js';
import { FieldError } from '../../components/FieldError.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useFailureMessage } from '../../i18n/useFailureMessage.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useServices } from '../../services/ServicesContext.js';

import { CodeForm } from './CodeForm.js';
import { PasswordField } from './PasswordField.js';
import { useAuthForm } from './useAuthForm.js';
import { useAuthState } from './useAuthState.js';
import { useSignInCode } from './useSignInCode.js';

function PasswordForm({ email, submitProps, onPassword }) {
  const { t } = useTranslation();
  const form = useAuthForm({
    schema: passwordFormSchema,
    initialValues: { password: '' },
    failureOverrides: { 'wrong-password': t('auth.identity.wrongPassword') },
    onSubmit: ({ password }) => onPassword(password),
  });
  return (
    <>
      <Text color="textSecondary">{t('auth.identity.passwordMessage', { email })}</Text>
      <PasswordField onSubmitEditing={form.submit} {...form.getFieldProps('password')} />
      <FieldError message={form.formError} />
      <Button {...submitProps} isLoading={form.isPending} onPress={form.submit} />
    </>
  );
}

/** Asks for the password or an e-mailed code. Screens open it through useIdentityCheck. */
export function IdentitySheet({ submitProps, onAnswer }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { email, hasPassword } = useAuthState().account;
  const getFailureMessage = useFailureMessage('auth');
  const { requestCode } = useSignInCode();
  const [delivery, setDelivery] = useState(null);
  const codeRequest = useAsyncAction(async () => {
    // If the address was changed elsewhere, a code for the old one would open a new account.
    await auth.refreshAccount();
    setDelivery(await requestCode(email));
  });

  async function confirmAfter(reauthentication) {
    await reauthentication;
    onAnswer(true);
  }

  if (delivery) {
    return (
      <Sheet title={t('auth.identity.title')} onClose={() => onAnswer(false)}>
        <CodeForm
          firstDelivery={delivery}
          submitProps={submitProps}
          onToken={(token) => confirmAfter(auth.reauthenticateWithToken(token))}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('auth.identity.title')} onClose={() => onAnswer(false)}>
      {hasPassword ? (
        <PasswordForm
          email={email}
          submitProps={submitProps}
          onPassword={(password) => confirmAfter(auth.reauthenticateWithPassword(password))}
        />
      ) : (
        <Text color="textSecondary">{t('auth.identity.codeMessage', { email })}</Text>
      )}
      <FieldError message={getFailureMessage(codeRequest.error)} />
      <Button
        variant={hasPassword ? 'link' : 'primary'}
        label={t(hasPassword ? 'auth.identity.useCode' : 'auth.identity.sendCode')}
        isLoading={codeRequest.isPending}
        onPress={codeRequest.run}
      />
    </Sheet>
  );
}
