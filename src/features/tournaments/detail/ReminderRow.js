import { getReminderTime, isReminderPossible, toCalendarDate } from '@baulkline/domain';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import { ListRow } from '../../../components/ListRow.js';
import { SwitchRow } from '../../../components/SwitchRow.js';
import { useToastAction } from '../../../components/useToastAction.js';
import { useFormat } from '../../../i18n/useFormat.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { playHaptic } from '../../../services/haptics.js';
import { useRemindersEnabled } from '../device/useRemindersEnabled.js';
import { useSavedTournament } from '../saved/useSavedTournament.js';

export function ReminderRow({ tournament, permission }) {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormat();
  const { record, save } = useSavedTournament(tournament.id);
  const [areRemindersEnabled, setRemindersEnabled] = useRemindersEnabled();
  const enableReminders = useToastAction(() => setRemindersEnabled(true));
  const setReminder = useToastAction(async (reminder) => {
    if (!reminder || (await permission.ensureGranted())) {
      await save(tournament, { reminder });
      playHaptic('selection');
    }
  });

  if (!areRemindersEnabled) {
    return (
      <ListRow
        icon={BellOff}
        title={t('tournaments.reminder.turnOn')}
        subtitle={t('tournaments.reminder.turnedOff')}
        onPress={enableReminders.run}
      />
    );
  }

  const isPossible = isReminderPossible(tournament);
  const reminderTime = getReminderTime(tournament);
  const timeText = t('tournaments.reminder.time', {
    date: formatRelativeDate(toCalendarDate(reminderTime)),
    time: formatTime(reminderTime),
  });
  return (
    <SwitchRow
      icon={Bell}
      title={t('tournaments.reminder.toggle')}
      subtitle={isPossible ? timeText : t('tournaments.reminder.tooLate')}
      // Without the permission nothing is scheduled here, whatever another phone has saved.
      isOn={isPossible && permission.status === 'granted' && Boolean(record?.reminder)}
      isDisabled={!isPossible}
      onChange={setReminder.run}
    />
  );
}
