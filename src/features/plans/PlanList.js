import Archive from 'lucide-react-native/icons/archive';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { useState } from 'react';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { useTranslation } from '../../i18n/useTranslation.js';

import { PlanCard } from './PlanCard.js';

const PAGE_SIZE = 5;
const EMPTY_ICONS = { active: CalendarPlus, completed: CircleCheckBig, archived: Archive };

/** Those of `plans` (newest first) that have `status`. */
export function PlanList({ plans, status }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const matchingPlans = plans.filter((plan) => plan.status === status);

  if (status === 'active' && matchingPlans.length === 0 && plans[0].status === 'completed') {
    return (
      <>
        <SectionTitle title={t('plans.list.justCompleted')} />
        <PlanCard plan={plans[0]} />
      </>
    );
  }
  if (matchingPlans.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={EMPTY_ICONS[status]}
          title={t(`plans.list.empty.${status}.title`)}
          message={t(`plans.list.empty.${status}.message`)}
        />
      </Card>
    );
  }
  return (
    <>
      {matchingPlans.slice(0, visibleCount).map((plan) => (
        <PlanCard key={plan.id} plan={plan} />
      ))}
      {matchingPlans.length > visibleCount && (
        <Button
          variant="link"
          label={t('plans.list.showOlder')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
