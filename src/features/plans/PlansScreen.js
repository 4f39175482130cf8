import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { usePullToRefresh } from '../../sync/usePullToRefresh.js';
import { TabScreen } from '../home/TabScreen.js';

import { DrillLinksCard } from './DrillLinksCard.js';
import { PlanList } from './PlanList.js';
import { usePlans } from './usePlans.js';

const STATUSES = ['active', 'completed', 'archived'];

function PlansByStatus({ plans }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState('active');
  return (
    <>
      <SegmentedControl
        label={t('plans.list.filter')}
        options={STATUSES.map((value) => ({ value, label: t(`plans.list.filters.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
      <PlanList key={status} plans={plans} status={status} />
    </>
  );
}

export function PlansScreen({ navigation }) {
  const { t } = useTranslation();
  const plans = usePlans();
  const hasActivePlan = plans.some(({ status }) => status === 'active');
  const newPlanAction = {
    label: t('plans.newPlan'),
    icon: Plus,
    onPress: () => navigation.navigate('PlanGenerator'),
  };
  return (
    <TabScreen title={t('home.tabs.Plans')} refresh={usePullToRefresh()}>
      {plans.length === 0 ? (
        <EmptyState
          title={t('plans.emptyTitle')}
          message={t('plans.emptyMessage')}
          action={newPlanAction}
        />
      ) : (
        <>
          {/* The key returns the filter to Active when a new plan is saved. */}
          <PlansByStatus key={plans[0].id} plans={plans} />
          <Button variant={hasActivePlan ? 'secondary' : 'primary'} {...newPlanAction} />
        </>
      )}
      <DrillLinksCard />
    </TabScreen>
  );
}
