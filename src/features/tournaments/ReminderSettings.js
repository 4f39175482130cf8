import Bell from 'lucide-react-native/icons/bell';

import { Card } from '../../components/Card.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { PermissionNote } from './device/PermissionNote.js';
import { ReminderPermissionNotice } from './device/ReminderPermissionNotice.js';
import { usePermission } from './device/usePermission.js';
import { useRemindersEnabled } from './device/useRemindersEnabled.js';

/** The Settings card for `profile.areRemindersEnabled` and the notification permission. */
export function ReminderSettings() {
  const { t } = useTranslation();
  const { status } = usePermission('push');
  const [areRemindersEnabled, setRemindersEnabled] = useRemindersEnabled();
  const toggle = useToastAction(setRemindersEnabled);
  if (status === 'denied') {
    return <PermissionNote serviceName="push" />;
  }
  return (
    <>
      <Card isList>
        <SwitchRow
          icon={Bell}
          title={t('tournaments.reminder.settingsTitle')}
          subtitle={t('tournaments.reminder.settingsHint')}
          isOn={areRemindersEnabled}
          onChange={toggle.run}
        />
      </Card>
      {areRemindersEnabled && <ReminderPermissionNotice />}
    </>
  );
}
