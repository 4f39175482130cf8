import { CATEGORIES, explainPlan, sumPlannedMinutes } from '@baulkline/domain';
import Crosshair from 'lucide-react-native/icons/crosshair';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';

import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useToday } from '../../hooks/useToday.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useProfile } from '../../sync/useRecords.js';
import { useGetDrill } from '../drills/useDrills.js';

import { formatPlanDates } from './formatPlanDates.js';

function Reason({ icon, color, text }) {
  return (
    <Row gap="md" align="flex-start">
      <Icon icon={icon} color={color} size={18} />
      <Text variant="caption">{text}</Text>
    </Row>
  );
}

function describeShare({ mainCategories, mainPercentage }, t) {
  if (mainCategories.length === CATEGORIES.length) {
    return t('plans.preview.evenShare');
  }
  const names = mainCategories.map((category) => t(`plans.preview.shareTargets.${category}`));
  const categories =
    names.length === 1
      ? names[0]
      : t('plans.preview.and', { first: names.slice(0, -1).join(', '), last: names.at(-1) });
  return t('plans.preview.mainShare', { percentage: mainPercentage, categories });
}

/** The head of the preview: the plan's totals, and why it looks as it does. */
export function PlanSummaryCard({ plan }) {
  const { t } = useTranslation();
  const { formatDate, formatMinutes } = useFormat();
  const { level } = useProfile();
  const today = useToday();
  const getDrill = useGetDrill();
  const explanation = explainPlan(plan, level);
  const { hasResults, hasTaper, promotion } = explanation;
  const targetsText = t(hasResults ? 'plans.preview.ownTargets' : 'plans.preview.defaultTargets');
  const totals = [
    formatPlanDates({ plan, formatDate, today }),
    t('plans.sessionCount', { count: plan.sessions.length }),
    formatMinutes(sumPlannedMinutes(plan.sessions)),
  ];
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {plan.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {totals.join(' · ')}
        </Text>
      </Column>
      <Reason icon={Crosshair} text={`${describeShare(explanation, t)} ${targetsText}`} />
      {promotion && (
        <Reason
          icon={TrendingUp}
          color="success"
          text={t('plans.preview.promotion', {
            mastered: getDrill(promotion.masteredDrillId).name,
            harder: getDrill(promotion.harderDrillId).name,
          })}
        />
      )}
      {hasTaper && (
        <Reason
          icon={Trophy}
          color="warning"
          text={t('plans.preview.taper', { date: formatDate(plan.targetDate, 'long') })}
        />
      )}
    </Card>
  );
}
