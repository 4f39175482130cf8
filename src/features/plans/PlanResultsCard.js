import { comparePlanResults, summarizeSessions } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo } from 'react';

import { Card } from '../../components/Card.js';
import { IconBadge } from '../../components/IconBadge.js';
import { Column, Row } from '../../components/Layout.js';
import { ListRow } from '../../components/ListRow.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { Tag } from '../../components/Tag.js';
import { Text } from '../../components/Text.js';
import { TextColumn } from '../../components/TextColumn.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useGetDrill } from '../drills/useDrills.js';
import { useLoggedSessions } from '../sessions/useLoggedSessions.js';

const MAX_IMPROVEMENT_COUNT = 4;

function Total({ label, value }) {
  return (
    <TextColumn accessible gap="none" align="center">
      <Text variant="number">{value}</Text>
      <Text variant="caption" color="textSecondary" isCentered>
        {label}
      </Text>
    </TextColumn>
  );
}

function ImprovementRow({ drillId, name, rateBefore, rateAfter }) {
  const { t } = useTranslation();
  const { formatDecimal, formatPercent } = useFormat();
  const navigation = useNavigation();
  const getDrill = useGetDrill();
  return (
    <ListRow
      title={getDrill(drillId)?.name ?? name}
      subtitle={t('plans.results.change', {
        before: formatPercent(rateBefore),
        after: formatPercent(rateAfter),
      })}
      trailing={
        <Tag
          icon={TrendingUp}
          color="success"
          label={`+${formatDecimal(rateAfter - rateBefore)}`}
        />
      }
      onPress={() => navigation.navigate('DrillProgress', { drillId })}
    />
  );
}

/** The totals of a completed plan, and the drills that improved during it. */
export function PlanResultsCard({ plan }) {
  const { t } = useTranslation();
  const { formatMinutes, formatPercent } = useFormat();
  const loggedSessions = useLoggedSessions();
  const { planSessions, improvements } = useMemo(
    () => comparePlanResults(plan, loggedSessions),
    [loggedSessions, plan],
  );
  const { sessionCount, minutes, successRate, highestBreak } = summarizeSessions(planSessions);
  if (sessionCount === 0) {
    return (
      <Card>
        <Text role="heading" variant="title">
          {t('plans.results.endedTitle')}
        </Text>
        <Text color="textSecondary">{t('plans.results.noSessions')}</Text>
      </Card>
    );
  }
  return (
    <Card>
      <Row gap="md">
        <IconBadge icon={Trophy} color="warning" size={52} />
        <Column gap="none" isFlexible>
          <Text role="heading" variant="title">
            {t('plans.results.title')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('plans.results.tableTime', { duration: formatMinutes(minutes) })}
          </Text>
        </Column>
      </Row>
      <Row align="flex-start" shouldWrap>
        <Total
          label={t('plans.results.sessions')}
          value={`${sessionCount}/${plan.sessions.length}`}
        />
        {successRate !== null && (
          <Total label={t('plans.results.successRate')} value={formatPercent(successRate)} />
        )}
        {highestBreak !== null && (
          <Total label={t('plans.results.highestBreak')} value={highestBreak} />
        )}
      </Row>
      <Column gap="xs">
        <SectionTitle title={t('plans.results.improved')} />
        {improvements.slice(0, MAX_IMPROVEMENT_COUNT).map((improvement) => (
          <ImprovementRow key={improvement.drillId} {...improvement} />
        ))}
        {improvements.length === 0 && (
          <Text color="textSecondary">{t('plans.results.noImprovement')}</Text>
        )}
      </Column>
    </Card>
  );
}
