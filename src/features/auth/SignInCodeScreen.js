import { Screen } from '../../components/Screen.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useServices } from '../../services/ServicesContext.js';

import { CodeForm } from './CodeForm.js';
import { FormIntro } from './FormIntro.js';

export function SignInCodeScreen({ route }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  return (
    <Screen title="">
      <FormIntro title={t('auth.checkInbox')} />
      <CodeForm
        firstDelivery={route.params.delivery}
        submitProps={{ label: t('common.continue') }}
        shouldSubmitWhenComplete
        onToken={auth.signInWithToken}
      />
    </Screen>
  );
}
