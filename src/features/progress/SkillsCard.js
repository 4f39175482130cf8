import { CATEGORIES, suggestDrillForCategory } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '../../components/Card.js';
import { Column, Row } from '../../components/Layout.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useProfile } from '../../sync/useRecords.js';
import { colors, spacing } from '../../theme/tokens.js';
import { DrillRow } from '../drills/DrillRow.js';
import { useCatalogDrills } from '../drills/useDrills.js';

import { CardTitle } from './CardTitle.js';

const NAME_WIDTH = 132;

function SkillRow({ category, rate, isWeakest }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { fontScale } = useWindowDimensions();
  const name = t(`common.categories.${category}`);
  const rateText = rate === null ? null : formatPercent(rate);
  return (
    <Row
      shouldWrap
      accessible
      role="group"
      aria-label={`${name}: ${rateText ?? t('progress.noValue')}`}
    >
      <Text
        variant="label"
        color={rateText ? 'textPrimary' : 'textSecondary'}
        style={{ width: NAME_WIDTH * fontScale }}
      >
        {name}
      </Text>
      <ProgressBar label={name} fraction={(rate ?? 0) / 100} style={styles.bar} />
      <Text variant="numberSmall" color={isWeakest ? 'warning' : 'textPrimary'} style={styles.rate}>
        {rateText ?? '–'}
      </Text>
    </Row>
  );
}

const DrillSuggestion = memo(function DrillSuggestion({ category }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drill = suggestDrillForCategory(useCatalogDrills(), category, useProfile().level);
  const skill = t(`common.categories.${category}`).toLowerCase();
  return (
    <Column gap="none" style={styles.suggestion}>
      <Text variant="caption" color="textSecondary">
        {t('progress.weakestSkill', { skill })}
      </Text>
      <DrillRow
        drill={drill}
        onPress={() => navigation.navigate('DrillDetail', { drillId: drill.id })}
      />
    </Column>
  );
});

export function SkillsCard({ successRateByCategory, weakestCategory }) {
  const { t } = useTranslation();
  return (
    <Card>
      <CardTitle title={t('progress.bySkill')} />
      <Column gap="sm">
        {CATEGORIES.map((category) => (
          <SkillRow
            key={category}
            category={category}
            rate={successRateByCategory[category]}
            isWeakest={category === weakestCategory}
          />
        ))}
      </Column>
      {weakestCategory !== null && <DrillSuggestion category={weakestCategory} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, flexBasis: 32 },
  rate: { minWidth: 52, flexShrink: 0, textAlign: 'right' },
  suggestion: {
    paddingTop: spacing.md,
    marginBottom: -spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.track,
  },
});
