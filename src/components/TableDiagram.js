import { POCKETS } from '@baulkline/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { ballColors, tableColors } from '../theme/tokens.js';

import {
  OUTER_LENGTH,
  OUTER_WIDTH,
  RAIL_WIDTH,
  toCirclesPath,
  UPRIGHT_TRANSFORM,
} from './table/diagramGeometry.js';
import { TableBalls } from './table/TableBalls.js';
import { TableShot } from './table/TableShot.js';
import { TableSurface } from './table/TableSurface.js';

const POCKET_RADIUS = 72;
const POCKETS_PATH = toCirclesPath(
  Object.values(POCKETS).map((pocket) => ({ ...pocket, radius: POCKET_RADIUS })),
);

/**
 * Draws a `layout` (see docs/drills.md) at the parent's width, with the baulk end on the left.
 * - `isUpright` fits it into the parent's free space instead, with the baulk end at the bottom.
 * - `selectedIndex` rings one of the layout's balls.
 * - Without `description` the diagram is decorative.
 */
export const TableDiagram = memo(function TableDiagram({
  layout,
  description,
  isThumbnail,
  isUpright,
  selectedIndex,
}) {
  const strokeWidth = isThumbnail ? 30 : 13;
  const [width, height] = isUpright ? [OUTER_WIDTH, OUTER_LENGTH] : [OUTER_LENGTH, OUTER_WIDTH];
  const targetPocket = POCKETS[layout.pocket];
  const accessibility = description
    ? { accessible: true, role: 'img', 'aria-label': description }
    : { 'aria-hidden': true };
  return (
    <View {...accessibility} style={isUpright ? styles.upright : styles.sideways}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-RAIL_WIDTH} ${-RAIL_WIDTH} ${width} ${height}`}
        style={StyleSheet.absoluteFill}
      >
        <G transform={isUpright ? UPRIGHT_TRANSFORM : undefined}>
          <TableSurface isThumbnail={isThumbnail} />
          <TableShot layout={layout} strokeWidth={strokeWidth} />
          <Path d={POCKETS_PATH} fill={tableColors.pocket} />
          {targetPocket && (
            <Circle
              cx={targetPocket.x}
              cy={targetPocket.y}
              r={POCKET_RADIUS}
              fill="none"
              stroke={ballColors.yellow}
              strokeWidth={strokeWidth}
            />
          )}
          <TableBalls
            balls={layout.balls}
            isThumbnail={isThumbnail}
            selectedIndex={selectedIndex}
          />
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  sideways: { width: '100%', aspectRatio: OUTER_LENGTH / OUTER_WIDTH },
  upright: { flex: 1 },
});
