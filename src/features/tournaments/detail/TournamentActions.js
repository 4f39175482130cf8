import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';

import { Card } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { PermissionNote } from '../device/PermissionNote.js';
import { usePermission } from '../device/usePermission.js';

import { CalendarRow } from './CalendarRow.js';
import { ReminderRow } from './ReminderRow.js';

/** An action whose permission was refused is hidden, and a note below the card says why. */
export function TournamentActions({ tournament, daysUntilStart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pushPermission = usePermission('push');
  const calendarPermission = usePermission('calendar');
  const isPushRefused = pushPermission.status === 'denied';
  const isCalendarRefused = calendarPermission.status === 'denied';
  const hasTimeToTrain = daysUntilStart > 0;
  return (
    <>
      {(!isPushRefused || !isCalendarRefused || hasTimeToTrain) && (
        <Card isList>
          {!isPushRefused && <ReminderRow tournament={tournament} permission={pushPermission} />}
          {!isCalendarRefused && (
            <CalendarRow tournament={tournament} permission={calendarPermission} />
          )}
          {hasTimeToTrain && (
            <ListRow
              icon={Route}
              title={t('tournaments.detail.buildPlan')}
              subtitle={t('tournaments.detail.daysToPrepare', { count: daysUntilStart })}
              onPress={() =>
                navigation.navigate('PlanGenerator', { targetDate: tournament.startDate })
              }
            />
          )}
        </Card>
      )}
      {isPushRefused && <PermissionNote serviceName="push" />}
      {isCalendarRefused && <PermissionNote serviceName="calendar" />}
    </>
  );
}
