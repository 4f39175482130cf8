import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Column } from '../../components/Layout.js';
import { ListRow } from '../../components/ListRow.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { spacing } from '../../theme/tokens.js';
import { useGetDrill } from '../drills/useDrills.js';

import { CardTitle } from './CardTitle.js';
import { formatChange, getChangeColor } from './formatChange.js';
import { RateSummary } from './RateSummary.js';

const COLLAPSED_DRILL_COUNT = 3;

export function DrillsCard({ drills, dayCount }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormat();
  const navigation = useNavigation();
  const getDrill = useGetDrill();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDrills = isExpanded ? drills : drills.slice(0, COLLAPSED_DRILL_COUNT);
  const openDrill = (drillId) => navigation.navigate('DrillProgress', { drillId, dayCount });
  return (
    <Card isList>
      <Column gap="xs" style={{ paddingVertical: spacing.sm }}>
        <CardTitle title={t('progress.byDrill')} />
        <Text variant="caption" color="textSecondary">
          {t('progress.byDrillHint')}
        </Text>
      </Column>
      {visibleDrills.map(({ drillId, name, attemptCount, successRate, change }) => (
        <ListRow
          key={drillId}
          title={getDrill(drillId)?.name ?? name}
          subtitle={t('common.attempts', { count: attemptCount })}
          trailing={
            <RateSummary
              rate={successRate}
              note={change ? formatChange(change, formatDecimal) : null}
              noteColor={getChangeColor(change)}
            />
          }
          onPress={() => openDrill(drillId)}
        />
      ))}
      {drills.length > COLLAPSED_DRILL_COUNT && (
        <Button
          variant="link"
          isCompact
          label={
            isExpanded
              ? t('progress.showFewerDrills')
              : t('progress.showAllDrills', { total: drills.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
