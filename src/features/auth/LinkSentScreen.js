import MailCheck from 'lucide-react-native/icons/mail-check';

import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { useTranslation } from '../../i18n/useTranslation.js';

/** What a form shows after it has e-mailed a link. */
export function LinkSentScreen({ message, closeLabel, onClose }) {
  const { t } = useTranslation();
  return (
    <Screen title="" footer={<Button label={closeLabel} onPress={onClose} />}>
      <EmptyState icon={MailCheck} title={t('auth.checkInbox')} message={message} />
    </Screen>
  );
}
