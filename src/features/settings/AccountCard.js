import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';

import { Card } from '../../components/Card.js';
import { useDialog } from '../../components/DialogProvider.js';
import { ListRow } from '../../components/ListRow.js';
import { useToast } from '../../components/ToastProvider.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useLanguage } from '../../i18n/useLocale.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useServices } from '../../services/ServicesContext.js';
import { useAuthState } from '../auth/useAuthState.js';

export function AccountCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const showToast = useToast();
  const language = useLanguage();
  const { auth } = useServices();
  const { email, hasPassword } = useAuthState().account;
  const passwordTitle = t(hasPassword ? 'settings.password.change' : 'settings.password.add');

  const sendPasswordLink = useToastAction(async () => {
    const isConfirmed = await dialog.confirm({
      title: passwordTitle,
      message: t('settings.password.message', { email }),
      confirmLabel: t('auth.sendLink'),
    });
    if (isConfirmed) {
      await auth.sendPasswordReset(email, language);
      showToast({ message: t('settings.password.sent') });
    }
  }, 'auth');

  return (
    <Card isList>
      <ListRow
        icon={Mail}
        title={t('settings.contactEmail')}
        subtitle={email}
        onPress={() => navigation.navigate('ChangeEmail')}
      />
      <ListRow
        icon={KeyRound}
        title={passwordTitle}
        subtitle={t('settings.password.hint')}
        onPress={sendPasswordLink.run}
      />
    </Card>
  );
}
