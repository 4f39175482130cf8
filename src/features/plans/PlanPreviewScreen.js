import { getPlanDayDate } from '@baulkline/domain';
import { useTranslation } from 'react-i18next';

import { PlannedSessionCard } from './PlannedSessionCard.js';
import { useSavePlan } from './useSavePlan.js';
import { Button } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { useToastAction } from '../../components/useToastAction.js';

export function PlanPreviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { request, plan } = route.params;
  const savePlan = useSavePlan();
  const save = useToastAction(async () => {
    const planId = await savePlan(request, plan);
    navigation.popToTop();
    navigation.navigate('PlanDetail', { planId });
  });
  return (
    <Screen
      title={plan.title}
      footer={<Button label={t('plans.save')} isLoading={save.isPending} onPress={save.run} />}
    >
      {plan.sessions.map((session) => (
        <PlannedSessionCard
          key={session.dayIndex}
          date={getPlanDayDate(plan.startDate, session.dayIndex)}
          session={session}
        />
      ))}
    </Screen>
  );
}
