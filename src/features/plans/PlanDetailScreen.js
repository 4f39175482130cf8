import { getPlanDayDate, getPlanEndDate } from '@baulkline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlannedSessionCard } from './PlannedSessionCard.js';
import { usePlans } from './usePlans.js';
import { Button } from '../../components/Button.js';
import { CalendarGrid } from '../../components/CalendarGrid.js';
import { Card } from '../../components/Card.js';
import { DayCircle } from '../../components/DayCircle.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useToday } from '../../hooks/useToday.js';
import { useFormat } from '../../i18n/useFormat.js';

const DAY_VARIANTS = { pending: 'outlined', done: 'done', skipped: 'skipped' };

export function PlanDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [selectedDate, setSelectedDate] = useState(useToday());
  const plan = usePlans().find(({ id }) => id === route.params.planId);
  const findSession = (date) =>
    plan.sessions.find(({ dayIndex }) => getPlanDayDate(plan.startDate, dayIndex) === date);
  const session = findSession(selectedDate);
  const footer = session?.status === 'pending' && (
    <Button
      label={t('plans.startSession')}
      onPress={() => navigation.navigate('SessionLogger', { plannedSessionId: session.id })}
    />
  );
  return (
    <Screen title={plan.title} footer={footer}>
      <Card>
        <CalendarGrid
          startDate={plan.startDate}
          endDate={getPlanEndDate(plan.startDate, plan.lengthDays)}
          renderDay={(date) => (
            <DayCircle
              date={date}
              label={formatDate(date, 'weekdayLong')}
              variant={DAY_VARIANTS[findSession(date)?.status]}
              isSelected={date === selectedDate}
              onPress={() => setSelectedDate(date)}
            />
          )}
        />
      </Card>
      {session ? (
        <PlannedSessionCard date={selectedDate} session={session} />
      ) : (
        <Text color="textSecondary" isCentered>
          {t('plans.restDay')}
        </Text>
      )}
    </Screen>
  );
}
