import { getPlanDayDate, getPlanDayIndex } from '@baulkline/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Trophy from 'lucide-react-native/icons/trophy';

import { Card } from '../../components/Card.js';
import { IconBadge } from '../../components/IconBadge.js';
import { ListRow } from '../../components/ListRow.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { Tag } from '../../components/Tag.js';
import { useToday } from '../../hooks/useToday.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { PlannedSessionCard } from './PlannedSessionCard.js';

const STATE_COLORS = {
  pending: 'accent',
  done: 'success',
  skipped: 'textSecondary',
  missed: 'warning',
  unplayed: 'textSecondary',
};

function RestDayCard({ plan, date, onSelect }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const today = useToday();
  const firstIndex = getPlanDayIndex(plan.startDate, date > today ? date : today);
  const nextSession = plan.sessions.find(
    ({ status, dayIndex }) => status === 'pending' && dayIndex >= firstIndex,
  );
  const nextDate = nextSession && getPlanDayDate(plan.startDate, nextSession.dayIndex);
  return (
    <Card isList>
      {date === plan.targetDate ? (
        <ListRow
          leading={<IconBadge icon={Trophy} color="warning" />}
          title={t('plans.targetDay')}
          subtitle={t('plans.detail.targetMessage')}
        />
      ) : (
        <ListRow
          icon={Coffee}
          title={t('plans.dayStates.rest')}
          subtitle={t('plans.detail.restMessage')}
        />
      )}
      {nextSession && plan.isEditable && (
        <ListRow
          icon={CalendarClock}
          title={t('plans.detail.nextSession', { date: formatRelativeDate(nextDate) })}
          subtitle={nextSession.title}
          onPress={() => onSelect(nextDate)}
        />
      )}
    </Card>
  );
}

/** The selected day of a plan. `session` and its `state` are undefined on a rest day. */
export function PlanDaySection({ plan, date, session, state, onSelect }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <>
      <SectionTitle
        title={formatDate(date, 'weekdayLong')}
        trailing={
          session && <Tag label={t(`plans.dayStates.${state}`)} color={STATE_COLORS[state]} />
        }
      />
      {session ? (
        <PlannedSessionCard
          session={session}
          isStartable={plan.isEditable && session.status === 'pending'}
        />
      ) : (
        <RestDayCard plan={plan} date={date} onSelect={onSelect} />
      )}
    </>
  );
}
