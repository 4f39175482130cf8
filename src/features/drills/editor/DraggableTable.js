import { findNearestBallIndex } from '@baulkline/domain';
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { getUprightScale, toTablePoint } from '../../../components/table/diagramGeometry.js';
import { TableDiagram } from '../../../components/TableDiagram.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { playHaptic } from '../../../services/haptics.js';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens.js';
import { describeBalls } from '../describeDrill.js';

// A finger shifts by a few points during a tap, which must select a ball without moving it.
const DRAG_THRESHOLD = 4;

/** A touch on a ball selects and drags it. A touch on the cloth brings the selected ball there. */
export function DraggableTable({ balls, selectedIndex, dispatch }) {
  const { t } = useTranslation();
  const layout = useMemo(() => ({ balls }), [balls]);
  const sizeRef = useRef(null);
  const dragRef = useRef(null);

  function startDrag({ nativeEvent: { locationX, locationY, pageX, pageY } }) {
    const scale = getUprightScale(sizeRef.current);
    const point = toTablePoint({ x: locationX, y: locationY }, sizeRef.current);
    const index = findNearestBallIndex(balls, point, (MIN_TOUCH_SIZE / 2) * scale);
    dragRef.current = null;
    if (index !== null) {
      playHaptic('selection');
      dispatch({ type: 'select', index });
      dragRef.current = { origin: balls[index], pageX, pageY, scale, hasMoved: false };
    } else if (selectedIndex !== null) {
      dispatch({ type: 'move', target: point });
      dragRef.current = { origin: point, pageX, pageY, scale, hasMoved: true };
    }
  }

  function continueDrag({ nativeEvent }) {
    const drag = dragRef.current;
    if (!drag) {
      return;
    }
    const rightward = nativeEvent.pageX - drag.pageX;
    const upward = drag.pageY - nativeEvent.pageY;
    if (drag.hasMoved || Math.hypot(rightward, upward) > DRAG_THRESHOLD) {
      const { x, y } = drag.origin;
      const target = { x: x + upward * drag.scale, y: y + rightward * drag.scale };
      dispatch({ type: 'move', target, isContinuation: drag.hasMoved });
      drag.hasMoved = true;
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={describeBalls(t, balls)}
      onLayout={({ nativeEvent }) => {
        sizeRef.current = nativeEvent.layout;
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
      onResponderTerminationRequest={() => false}
      style={styles.table}
    >
      <TableDiagram layout={layout} selectedIndex={selectedIndex} isUpright />
    </View>
  );
}

const styles = StyleSheet.create({
  // "box-only" makes this view the target of every touch, so that locationX is relative to it.
  table: { flex: 1, pointerEvents: 'box-only' },
});
