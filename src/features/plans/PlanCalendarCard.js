import { getPeakWeeklyMinutes, getPlanEndDate } from '@baulkline/domain';

import { Card } from '../../components/Card.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useProfile } from '../../sync/useRecords.js';

import { PlanCalendar } from './PlanCalendar.js';

export function PlanCalendarCard({ plan, selectedDate, onSelect }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { weeklyHours } = useProfile();
  const [first, last] = [plan.startDate, getPlanEndDate(plan.startDate, plan.lengthDays)].map(
    (date) => formatDate(date, 'month'),
  );
  const summary =
    plan.status === 'active'
      ? t('plans.detail.weeklyMinutes', {
          minutes: getPeakWeeklyMinutes(plan.sessions),
          budget: weeklyHours * 60,
        })
      : t(`plans.statuses.${plan.status}`);
  return (
    <Card>
      <Row justify="space-between" shouldWrap>
        <Text variant="strong">
          {first === last ? first : t('plans.detail.monthRange', { first, last })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {summary}
        </Text>
      </Row>
      <PlanCalendar plan={plan} selectedDate={selectedDate} onSelect={onSelect} />
    </Card>
  );
}
