import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../components/IconBadge.js';
import { Column } from '../../components/Layout.js';
import { TableDiagram } from '../../components/TableDiagram.js';
import { Touchable } from '../../components/Touchable.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { spacing } from '../../theme/tokens.js';

import { describeBalls } from './describeDrill.js';
import { DiagramLegend } from './DiagramLegend.js';
import { TableModal } from './TableModal.js';

/** The diagram of a `drill` that has a layout. A tap shows it upright on the full screen. */
export function DrillDiagram({ drill: { name, layout } }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        label={t('drills.diagram.expand')}
        style={styles.preview}
        onPress={() => setIsExpanded(true)}
      >
        <TableDiagram layout={layout} />
        <View style={styles.badge}>
          <IconBadge icon={Maximize2} color="textPrimary" size={26} />
        </View>
      </Touchable>
      {isExpanded && (
        <TableModal title={name} onClose={() => setIsExpanded(false)}>
          <Column isFlexible style={styles.fullScreen}>
            <TableDiagram layout={layout} description={describeBalls(t, layout.balls)} isUpright />
            <DiagramLegend layout={layout} />
          </Column>
        </TableModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { paddingBottom: spacing.md },
  // On the rail between two pockets, where it hides no ball.
  badge: { position: 'absolute', left: '30%', bottom: 0 },
  fullScreen: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
