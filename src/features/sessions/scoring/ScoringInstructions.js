import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../../components/Icon.js';
import { Column, Row } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { DrillDiagram } from '../../drills/DrillDiagram.js';

// In a shorter window the title and diagram shrink, so that the success rule shows as well.
const FULL_SIZE_MIN_HEIGHT = 660;

export const ScoringInstructions = memo(function ScoringInstructions({ drill }) {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < FULL_SIZE_MIN_HEIGHT;
  const { name, layout, description, success } = drill;
  return (
    <Column gap="sm">
      <Text role="heading" variant="title" style={isCompact && styles.compactTitle}>
        {name}
      </Text>
      {layout && (
        <View style={isCompact && styles.compactDiagram}>
          <DrillDiagram drill={drill} />
        </View>
      )}
      {Boolean(success) && (
        <Row
          accessible
          role="note"
          aria-label={`${t('sessions.scoring.successRule')}: ${success}`}
          align="flex-start"
        >
          <Icon icon={CircleCheck} color="success" />
          <Text variant="label">{success}</Text>
        </Row>
      )}
      <Text color="textSecondary">{description || t('sessions.scoring.noInstructions')}</Text>
    </Column>
  );
});

const styles = StyleSheet.create({
  compactTitle: { fontSize: 20, lineHeight: 24 },
  compactDiagram: { width: '80%', alignSelf: 'center' },
});
