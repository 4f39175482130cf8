import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/ListRow.js';
import { TableDiagram } from '../../components/TableDiagram.js';

const EMPTY_LAYOUT = { balls: [] };

/** A ListRow with the drill's diagram and name. */
export function DrillRow({ drill, ...props }) {
  const thumbnail = (
    <View style={styles.thumbnail}>
      <TableDiagram layout={drill.layout ?? EMPTY_LAYOUT} isThumbnail />
    </View>
  );
  return <ListRow leading={thumbnail} title={drill.name} {...props} />;
}

const styles = StyleSheet.create({ thumbnail: { width: 84 } });
