import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { usePlans } from './usePlans.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { usePullToRefresh } from '../../sync/usePullToRefresh.js';
import { TabScreen } from '../home/TabScreen.js';

export function PlansScreen({ navigation }) {
  const { t } = useTranslation();
  const plans = usePlans();
  const newPlan = {
    label: t('plans.newPlan'),
    icon: Plus,
    onPress: () => navigation.navigate('PlanGenerator'),
  };
  return (
    <TabScreen title={t('home.tabs.Plans')} refresh={usePullToRefresh()}>
      {plans.map((plan) => (
        <Card key={plan.id} isList>
          <ListRow
            title={plan.title}
            subtitle={t(`plans.statuses.${plan.status}`)}
            onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
          />
        </Card>
      ))}
      {plans.length === 0 ? (
        <EmptyState
          title={t('plans.emptyTitle')}
          message={t('plans.emptyMessage')}
          action={newPlan}
        />
      ) : (
        <Button variant="secondary" {...newPlan} />
      )}
    </TabScreen>
  );
}
