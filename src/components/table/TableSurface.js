import { SPOTS, TABLE } from '@baulkline/domain';
import { memo, useId } from 'react';
import { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { tableColors } from '../../theme/tokens.js';

import { RAIL_WIDTH, toCirclesPath } from './diagramGeometry.js';

const CUSHION_WIDTH = 50;
const SPOT_RADIUS = 10;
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

function ShadedCloth() {
  const gradientId = useId();
  const spots = Object.values(SPOTS).map((spot) => ({ ...spot, radius: SPOT_RADIUS }));
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="50%" r="70%">
          <Stop offset={0} stopColor={tableColors.baize} />
          <Stop offset={1} stopColor={tableColors.baizeEdge} />
        </RadialGradient>
      </Defs>
      <Rect {...getFrame(CUSHION_WIDTH)} fill={tableColors.cushion} />
      <Rect {...getFrame(0)} fill={`url(#${gradientId})`} />
      <Path d={toCirclesPath(spots)} fill={tableColors.marking} />
    </>
  );
}

/** The rail, the cloth and its markings. A thumbnail has a flat cloth, which draws faster. */
export const TableSurface = memo(function TableSurface({ isThumbnail }) {
  return (
    <>
      <Rect {...getFrame(RAIL_WIDTH)} rx={RAIL_WIDTH} fill={tableColors.rail} />
      {isThumbnail ? <Rect {...getFrame(0)} fill={tableColors.baizeEdge} /> : <ShadedCloth />}
      <Path
        d={BAULK_MARKINGS}
        fill="none"
        stroke={tableColors.marking}
        strokeWidth={isThumbnail ? 16 : 8}
      />
    </>
  );
});
