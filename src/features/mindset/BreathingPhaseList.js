import { BREATHING_PATTERNS } from '@baulkline/domain';
import { StyleSheet } from 'react-native';

import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useTranslation } from '../../i18n/useTranslation.js';

/** The phases of one cycle, such as "In 4  Hold 7  Out 8". `activeIndex` is optional. */
export function BreathingPhaseList({ pattern, activeIndex }) {
  const { t } = useTranslation();
  const labels = BREATHING_PATTERNS[pattern].phases.map(({ type, seconds }, index) => (
    <Text key={index} variant="label" color={index === activeIndex ? 'accent' : 'textSecondary'}>
      {t(`mindset.breathing.phases.${type}`, { seconds })}
    </Text>
  ));
  // A narrow screen breaks the line between breathing in and breathing out.
  return (
    <Row gap="md" justify="center" shouldWrap>
      <Row gap="md" justify="center" shouldWrap style={styles.half}>
        {labels.slice(0, 2)}
      </Row>
      <Row gap="md" justify="center" shouldWrap style={styles.half}>
        {labels.slice(2)}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexShrink: 1 } });
