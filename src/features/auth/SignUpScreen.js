import { signUpSchema } from '@baulkline/domain';
import { useTranslation } from 'react-i18next';

import { CredentialsForm } from './CredentialsForm.js';
import { Screen } from '../../components/Screen.js';
import { useLanguage } from '../../i18n/useLocale.js';
import { useServices } from '../../services/ServicesContext.js';

export function SignUpScreen() {
  const { t } = useTranslation();
  const { auth } = useServices();
  const language = useLanguage();
  return (
    <Screen title={t('auth.createAccount')}>
      <CredentialsForm
        schema={signUpSchema}
        passwordAutoComplete="new-password"
        submitLabel={t('auth.signUp')}
        onSubmit={(credentials) => auth.signUp(credentials, language)}
      />
    </Screen>
  );
}
