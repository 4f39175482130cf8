import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../../components/Icon.js';
import { Column, Row } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { DrillDiagram } from '../../drills/DrillDiagram.js';

// On a short phone this shrinks the diagram, so that the success rule shows without scrolling.
const DIAGRAM_WIDTH_PER_WINDOW_HEIGHT = 0.42;

export const ScoringInstructions = memo(function ScoringInstructions({ drill }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { name, layout, description, success } = drill;
  return (
    <Column gap="sm">
      <Text role="heading" variant="title">
        {name}
      </Text>
      {layout && (
        <View style={[styles.diagram, { maxWidth: height * DIAGRAM_WIDTH_PER_WINDOW_HEIGHT }]}>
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

const styles = StyleSheet.create({ diagram: { width: '100%', alignSelf: 'center' } });
