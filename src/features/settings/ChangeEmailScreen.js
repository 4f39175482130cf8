import { emailFormSchema } from '@baulkline/domain';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FieldError } from '../../components/FieldError.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { useDiscardGuard } from '../../components/useDiscardGuard.js';
import { useLanguage } from '../../i18n/useLocale.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { createFailure } from '../../services/failures.js';
import { useServices } from '../../services/ServicesContext.js';
import { EmailField } from '../auth/EmailField.js';
import { LinkSentScreen } from '../auth/LinkSentScreen.js';
import { useAccountPolling } from '../auth/useAccountPolling.js';
import { useAuthForm } from '../auth/useAuthForm.js';
import { useAuthState } from '../auth/useAuthState.js';
import { useIdentityCheck } from '../auth/useIdentityCheck.js';

function PendingEmailChange({ newEmail, onClose }) {
  const { t } = useTranslation();
  useAccountPolling();
  return (
    <LinkSentScreen
      message={t('settings.changeEmail.sent', { email: newEmail })}
      closeLabel={t('common.done')}
      onClose={onClose}
    />
  );
}

export function ChangeEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { account } = useAuthState();
  const language = useLanguage();
  const { confirmIdentity, identitySheet } = useIdentityCheck({ label: t('auth.sendLink') });
  const [newEmail, setNewEmail] = useState(null);
  const form = useAuthForm({
    schema: emailFormSchema,
    initialValues: { email: '' },
    async onSubmit({ email }) {
      if (email === account.email) {
        throw createFailure('email-unchanged', 'email equals account.email');
      }
      if (await confirmIdentity()) {
        await auth.requestEmailChange(email, language);
        setNewEmail(email);
      }
    },
  });
  useDiscardGuard(form.values.email !== '' && !newEmail);

  if (newEmail) {
    return <PendingEmailChange newEmail={newEmail} onClose={() => navigation.goBack()} />;
  }
  return (
    <Screen
      title={t('settings.changeEmail.title')}
      footer={
        <Button label={t('common.continue')} isLoading={form.isPending} onPress={form.submit} />
      }
    >
      <Card isList>
        <ListRow icon={Mail} title={account.email} subtitle={t('settings.changeEmail.current')} />
      </Card>
      <EmailField
        label={t('settings.changeEmail.newEmail')}
        hint={t('settings.changeEmail.hint')}
        onSubmitEditing={form.submit}
        {...form.getFieldProps('email')}
      />
      <FieldError message={form.formError} />
      {identitySheet}
    </Screen>
  );
}
