import { getPlanDayDate, getPlanEndDate, getPlannedSessionState } from '@baulkline/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { PlanCalendarCard } from './PlanCalendarCard.js';
import { PlanDaySection } from './PlanDaySection.js';
import { PlanResultsCard } from './PlanResultsCard.js';
import { SessionActions } from './SessionActions.js';
import { usePlanActions } from './usePlanActions.js';
import { useActivePlan, usePlan } from './usePlans.js';

function getInitialDate(plan, today) {
  const isInPlan =
    today >= plan.startDate && today <= getPlanEndDate(plan.startDate, plan.lengthDays);
  return isInPlan ? today : plan.startDate;
}

function PlanDetail({ navigation, plan, initialDate }) {
  const { t } = useTranslation();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(initialDate ?? getInitialDate(plan, today));
  const actions = usePlanActions(plan, { onMoved: setSelectedDate });
  const days = plan.sessions.map((session) => ({
    session,
    date: getPlanDayDate(plan.startDate, session.dayIndex),
    state: getPlannedSessionState({ plan, session, today }),
  }));
  const { session, state } = days.find(({ date }) => date === selectedDate) ?? {};
  const missedDays = days.filter((day) => day.state === 'missed');
  const hasSessionActions = plan.isEditable && Boolean(session) && state !== 'done';
  const isNextPlanOffered = useActivePlan() === null;
  const { lengthDays, sessionsPerWeek } = plan;
  const footer = (hasSessionActions || isNextPlanOffered) && (
    <>
      {hasSessionActions && <SessionActions session={session} state={state} actions={actions} />}
      {isNextPlanOffered && (
        <Button
          icon={Plus}
          label={t('plans.results.nextPlan')}
          onPress={() => navigation.navigate('PlanGenerator', { lengthDays, sessionsPerWeek })}
        />
      )}
    </>
  );

  return (
    <Screen
      title={plan.title}
      headerTrailing={
        <IconButton icon={Ellipsis} label={t('common.more')} onPress={actions.openMenu} />
      }
      footer={footer}
    >
      {plan.status === 'completed' && <PlanResultsCard plan={plan} />}
      <PlanCalendarCard plan={plan} selectedDate={selectedDate} onSelect={setSelectedDate} />
      <PlanDaySection
        plan={plan}
        date={selectedDate}
        session={session}
        state={state}
        onSelect={setSelectedDate}
      />
      {missedDays.length > 0 && state !== 'missed' && (
        <Banner
          icon={CalendarX}
          message={t('plans.detail.missed', { count: missedDays.length })}
          action={{
            label: t('plans.detail.showMissed'),
            onPress: () => setSelectedDate(missedDays.at(-1).date),
          }}
        />
      )}
    </Screen>
  );
}

/** `route.params` holds `planId`, and optionally the `date` to select. */
export function PlanDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const plan = usePlan(route.params.planId);
  if (!plan) {
    return (
      <Screen title="">
        <EmptyState
          icon={CalendarX}
          title={t('plans.detail.missingTitle')}
          message={t('plans.detail.missingMessage')}
          action={{
            label: t('plans.detail.backToPlans'),
            onPress: () => navigation.popTo('Home', { screen: 'Plans' }),
          }}
        />
      </Screen>
    );
  }
  return (
    <PlanDetail key={plan.id} navigation={navigation} plan={plan} initialDate={route.params.date} />
  );
}
