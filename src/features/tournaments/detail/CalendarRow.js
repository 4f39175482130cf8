import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import X from 'lucide-react-native/icons/x';

import { IconButton } from '../../../components/IconButton.js';
import { ListRow } from '../../../components/ListRow.js';
import { useToast } from '../../../components/ToastProvider.js';
import { useToastAction } from '../../../components/useToastAction.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { playHaptic } from '../../../services/haptics.js';
import { useLocalValue } from '../../../sync/useLocalValue.js';
import { STORED_EVENTS } from '../device/createCalendarSync.js';
import { useCalendarSync } from '../device/useCalendarSync.js';
import { useSavedTournament } from '../saved/useSavedTournament.js';
import { useFormatDates } from '../useFormatDates.js';

export function CalendarRow({ tournament, permission }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { formatDateRange } = useFormatDates();
  const calendarSync = useCalendarSync();
  const { record, recordId, save } = useSavedTournament(tournament.id);
  const [storedEvents] = useLocalValue(STORED_EVENTS);
  const subtitle = t('tournaments.calendar.allDay', { dates: formatDateRange(tournament, 'long') });

  // The event follows the saved record, so adding it saves the tournament.
  const addEvent = useToastAction(async () => {
    if (await permission.ensureGranted()) {
      await save(tournament);
      await calendarSync.addEvent(recordId);
      playHaptic('success');
      showToast({ message: t('tournaments.calendar.addedToast') });
    }
  }, 'tournaments');

  const removeEvent = useToastAction(async () => {
    await calendarSync.removeEvent(recordId);
    showToast({
      message: t('tournaments.calendar.removedToast'),
      action: { label: t('common.undo'), onPress: addEvent.run },
    });
  });

  if (!record || !storedEvents?.[recordId]) {
    const title = t('tournaments.calendar.add');
    return <ListRow icon={CalendarPlus} title={title} subtitle={subtitle} onPress={addEvent.run} />;
  }
  return (
    <ListRow
      icon={CalendarCheck}
      title={t('tournaments.calendar.added')}
      subtitle={subtitle}
      trailing={
        <IconButton
          icon={X}
          color="textSecondary"
          label={t('tournaments.calendar.remove')}
          onPress={removeEvent.run}
        />
      }
    />
  );
}
