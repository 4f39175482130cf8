import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens.js';

import { Button } from './Button.js';
import { IconBadge } from './IconBadge.js';
import { Column } from './Layout.js';
import { TableDiagram } from './TableDiagram.js';
import { Text } from './Text.js';

const CUE_BALL_IN_THE_D = { balls: [{ color: 'white', x: 620, y: 1030 }] };

/** Shows `icon`, or a table without one. `action` holds the props of its one Button. */
export function EmptyState({ icon, title, message, action }) {
  return (
    <Column align="center" justify="center" style={styles.container}>
      {icon ? (
        <IconBadge icon={icon} size={80} />
      ) : (
        <View style={styles.table}>
          <TableDiagram layout={CUE_BALL_IN_THE_D} />
        </View>
      )}
      <Text role="heading" variant="title" isCentered style={styles.spaced}>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      {action && <Button style={[styles.spaced, styles.action]} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.lg, paddingHorizontal: spacing.md },
  table: { width: '75%', maxWidth: 250 },
  spaced: { marginTop: spacing.sm },
  action: { minWidth: 190 },
});
