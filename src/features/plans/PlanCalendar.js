import { getPlanDayDate, getPlanEndDate, getPlannedSessionState } from '@baulkline/domain';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo, useMemo } from 'react';

import { CalendarGrid } from '../../components/CalendarGrid.js';
import { DayCircle } from '../../components/DayCircle.js';
import { useToday } from '../../hooks/useToday.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';

const DAY_VARIANTS = {
  pending: 'outlined',
  done: 'done',
  skipped: 'skipped',
  missed: 'missed',
  unplayed: 'skipped',
  rest: 'plain',
};

const PlanDay = memo(function PlanDay({ date, state, isTarget, onSelect, ...props }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const facts = [
    formatDate(date, 'weekdayLong'),
    !props.isDisabled && t(`plans.dayStates.${state}`),
    isTarget && t('plans.targetDay'),
  ];
  return (
    <DayCircle
      date={date}
      label={facts.filter(Boolean).join(', ')}
      variant={DAY_VARIANTS[state]}
      icon={isTarget ? Trophy : undefined}
      onPress={() => onSelect(date)}
      {...props}
    />
  );
});

/** The days from `startDate` to `endDate`, marked with the sessions of `plan`. */
export function PlanCalendar({ plan, startDate, endDate, selectedDate, onSelect }) {
  const today = useToday();
  const planEndDate = getPlanEndDate(plan.startDate, plan.lengthDays);
  const statesByDate = useMemo(
    () =>
      Object.fromEntries(
        plan.sessions.map((session) => [
          getPlanDayDate(plan.startDate, session.dayIndex),
          getPlannedSessionState({ plan, session, today }),
        ]),
      ),
    [plan, today],
  );
  return (
    <CalendarGrid
      startDate={startDate ?? plan.startDate}
      endDate={endDate ?? planEndDate}
      renderDay={(date) => (
        <PlanDay
          date={date}
          state={statesByDate[date] ?? 'rest'}
          isTarget={date === plan.targetDate}
          isSelected={date === selectedDate}
          isDisabled={date < plan.startDate || date > planEndDate}
          onSelect={onSelect}
        />
      )}
    />
  );
}
