import { BREATHING_PATTERN_IDS, summarizeBreathingWeek } from '@baulkline/domain';
import { useNavigation } from '@react-navigation/native';
import Square from 'lucide-react-native/icons/square';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';

import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Column, Row } from '../../components/Layout.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { Text } from '../../components/Text.js';
import { useTextColumnStyle } from '../../components/TextColumn.js';
import { useToday } from '../../hooks/useToday.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { useRecords } from '../../sync/useRecords.js';

const PATTERN_ICONS = { box: Square, 478: WavesHorizontal };

function PatternTile({ pattern }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tileStyle = useTextColumnStyle();
  return (
    <Card
      label={t(`mindset.breathing.patterns.${pattern}.name`)}
      accessibilityHint={t(`mindset.breathing.patterns.${pattern}.purpose`)}
      onPress={() => navigation.navigate('Breathing', { pattern })}
      style={tileStyle}
    >
      <Icon icon={PATTERN_ICONS[pattern]} size={24} />
      <Column gap="none">
        <Text variant="title">{t(`mindset.breathing.patterns.${pattern}.rhythm`)}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`mindset.breathing.patterns.${pattern}.purpose`)}
        </Text>
      </Column>
    </Card>
  );
}

export function BreathingSection() {
  const { t } = useTranslation();
  const { formatClock } = useFormat();
  const { runCount, seconds } = summarizeBreathingWeek(useRecords('breathingRuns'), useToday());
  const weekTotal = runCount > 0 && (
    <Text variant="caption" color="textSecondary">
      {t('mindset.breathing.weekTotal', { count: runCount, time: formatClock(seconds) })}
    </Text>
  );
  return (
    <>
      <SectionTitle title={t('mindset.breathing.title')} trailing={weekTotal} />
      <Row align="stretch" shouldWrap>
        {BREATHING_PATTERN_IDS.map((pattern) => (
          <PatternTile key={pattern} pattern={pattern} />
        ))}
      </Row>
    </>
  );
}
