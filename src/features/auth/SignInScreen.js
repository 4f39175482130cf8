import { signInSchema } from '@baulkline/domain';
import { useTranslation } from 'react-i18next';

import { CredentialsForm } from './CredentialsForm.js';
import { Button } from '../../components/Button.js';
import { Column } from '../../components/Layout.js';
import { Logo } from '../../components/Logo.js';
import { Screen } from '../../components/Screen.js';
import { useServices } from '../../services/ServicesContext.js';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  return (
    <Screen
      footer={
        <Button
          variant="link"
          label={t('auth.createAccount')}
          onPress={() => navigation.navigate('SignUp')}
        />
      }
    >
      <Column gap="lg" justify="center" isFlexible>
        <Logo />
        <CredentialsForm
          schema={signInSchema}
          passwordAutoComplete="current-password"
          submitLabel={t('auth.signIn')}
          onSubmit={auth.signIn}
        />
      </Column>
    </Screen>
  );
}
