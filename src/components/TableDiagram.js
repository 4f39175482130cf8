import { BALL_DIAMETER, POCKETS, SPOTS, TABLE } from '@baulkline/domain';
import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Path, Polyline, RadialGradient, Rect, Stop } from 'react-native-svg';

import { ballColors, colors, tableColors } from '../theme/tokens.js';

const RAIL_WIDTH = 130;
const CUSHION_WIDTH = 50;
const OUTER_LENGTH = TABLE.length + 2 * RAIL_WIDTH;
const OUTER_WIDTH = TABLE.width + 2 * RAIL_WIDTH;
const BAULK_MARKINGS =
  `M${TABLE.baulkLineX} 0V${TABLE.width}` +
  `M${SPOTS.green.x} ${SPOTS.green.y}A${TABLE.dRadius} ${TABLE.dRadius} 0 0 0 ${SPOTS.yellow.x} ${SPOTS.yellow.y}`;

function getFrame(margin) {
  return {
    x: -margin,
    y: -margin,
    width: TABLE.length + 2 * margin,
    height: TABLE.width + 2 * margin,
  };
}

function toPoints(path) {
  return path.map(({ x, y }) => `${x},${y}`).join(' ');
}

/**
 * Draws `layout` at the parent's width, with the baulk end on the left. A layout is
 * `{ balls, cueBallPath, objectBallPath, pocket }` in table millimetres; only `balls` is required.
 * Without `description` the diagram is decorative.
 */
export const TableDiagram = memo(function TableDiagram({ layout, description, isThumbnail }) {
  const gradientId = useId();
  // True-size balls would be 5 points wide on a phone.
  const ballRadius = BALL_DIAMETER * (isThumbnail ? 1.3 : 0.85);
  const strokeWidth = isThumbnail ? 26 : 13;
  const accessibility = description
    ? { accessible: true, role: 'img', 'aria-label': description }
    : { 'aria-hidden': true };
  return (
    <View {...accessibility} style={{ width: '100%', aspectRatio: OUTER_LENGTH / OUTER_WIDTH }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-RAIL_WIDTH} ${-RAIL_WIDTH} ${OUTER_LENGTH} ${OUTER_WIDTH}`}
      >
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="50%" r="70%">
            <Stop offset={0} stopColor={tableColors.baize} />
            <Stop offset={1} stopColor={tableColors.baizeEdge} />
          </RadialGradient>
        </Defs>
        <Rect {...getFrame(RAIL_WIDTH)} rx={RAIL_WIDTH} fill={tableColors.rail} />
        <Rect {...getFrame(CUSHION_WIDTH)} fill={tableColors.cushion} />
        <Rect {...getFrame(0)} fill={`url(#${gradientId})`} />
        <Path
          d={BAULK_MARKINGS}
          fill="none"
          stroke={tableColors.marking}
          strokeWidth={strokeWidth * 0.7}
        />
        {Object.entries(POCKETS).map(([name, { x, y }]) => (
          <Circle
            key={name}
            cx={x}
            cy={y}
            r={78}
            fill={tableColors.pocket}
            stroke={name === layout.pocket ? colors.accent : 'none'}
            strokeWidth={strokeWidth}
          />
        ))}
        {layout.cueBallPath && (
          <Polyline
            points={toPoints(layout.cueBallPath)}
            fill="none"
            stroke={ballColors.white}
            strokeWidth={strokeWidth}
          />
        )}
        {layout.objectBallPath && (
          <Polyline
            points={toPoints(layout.objectBallPath)}
            fill="none"
            stroke={ballColors.yellow}
            strokeWidth={strokeWidth}
            strokeDasharray={[48, 36]}
          />
        )}
        {layout.balls.map(({ color, x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={ballRadius} fill={ballColors[color]} />
        ))}
      </Svg>
    </View>
  );
});
