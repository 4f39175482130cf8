import { Path, Rect } from 'react-native-svg';

import { ballColors, colors } from '../../theme/tokens.js';

import { toArrowPath, toLinePath } from './diagramGeometry.js';

export const SHOT_COLORS = {
  cueBallPath: ballColors.white,
  objectBallPath: ballColors.yellow,
  cueBallExitPath: colors.accent,
  zone: colors.accent,
};
export const ZONE_OPACITY = 0.2;

const ARROWHEAD_LENGTH = 70;

/** A layout's target zone and ball paths. */
export function TableShot({ layout, strokeWidth }) {
  const { zone, cueBallPath, objectBallPath, cueBallExitPath, shot } = layout;
  const line = { fill: 'none', strokeWidth, strokeLinejoin: 'round', strokeLinecap: 'round' };
  const hasObjectBall = Boolean(shot?.objectBallColor);
  return (
    <>
      {zone && (
        <Rect
          x={zone.x}
          y={zone.y}
          width={zone.width}
          height={zone.height}
          rx={zone.cornerRadius}
          fill={SHOT_COLORS.zone}
          fillOpacity={ZONE_OPACITY}
          stroke={SHOT_COLORS.zone}
          strokeOpacity={0.6}
          strokeWidth={strokeWidth / 2}
        />
      )}
      {cueBallPath && (
        <Path
          {...line}
          d={hasObjectBall ? toLinePath(cueBallPath) : toArrowPath(cueBallPath, ARROWHEAD_LENGTH)}
          stroke={SHOT_COLORS.cueBallPath}
        />
      )}
      {objectBallPath && (
        <Path
          {...line}
          d={toLinePath(objectBallPath)}
          stroke={SHOT_COLORS.objectBallPath}
          strokeDasharray={[40, 30 + strokeWidth]}
        />
      )}
      {cueBallExitPath && (
        <Path
          {...line}
          d={toArrowPath(cueBallExitPath, ARROWHEAD_LENGTH)}
          stroke={SHOT_COLORS.cueBallExitPath}
        />
      )}
    </>
  );
}
