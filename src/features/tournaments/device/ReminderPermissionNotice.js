import BellOff from 'lucide-react-native/icons/bell-off';

import { Banner } from '../../../components/Banner.js';
import { useToastAction } from '../../../components/useToastAction.js';
import { useTranslation } from '../../../i18n/useTranslation.js';

import { PermissionNote } from './PermissionNote.js';
import { usePermission } from './usePermission.js';

/** Says why reminders cannot appear on this phone. Renders nothing while they can. */
export function ReminderPermissionNotice() {
  const { t } = useTranslation();
  const { status, ensureGranted } = usePermission('push');
  const allow = useToastAction(ensureGranted);
  if (status === 'undetermined') {
    const action = { label: t('tournaments.reminder.allow'), onPress: allow.run };
    return (
      <Banner icon={BellOff} message={t('tournaments.reminder.notAllowedHere')} action={action} />
    );
  }
  return status === 'denied' ? <PermissionNote serviceName="push" /> : null;
}
