import { DIAGRAM_BALL_RADIUS } from '@baulkline/domain';
import { Circle, Path } from 'react-native-svg';

import { ballColors, colors, tableColors } from '../../theme/tokens.js';

import { enlargeBalls, toCirclesPath } from './diagramGeometry.js';

const THUMBNAIL_BALL_RADIUS = 72;
const SELECTION_RADIUS = 105;

function getHighlight({ x, y, radius }) {
  return { x: x + radius * 0.3, y: y - radius * 0.35, radius: radius * 0.25 };
}

export function TableBalls({ balls, isThumbnail, selectedIndex }) {
  // A thumbnail would lose its lone balls if they shrank to the size of those in a triangle.
  const circles = isThumbnail
    ? enlargeBalls(balls, THUMBNAIL_BALL_RADIUS, false)
    : enlargeBalls(balls, DIAGRAM_BALL_RADIUS, true);
  const usedColors = [...new Set(balls.map(({ color }) => color))];
  const selected = circles[selectedIndex];
  return (
    <>
      {selected && (
        <Circle
          cx={selected.x}
          cy={selected.y}
          r={SELECTION_RADIUS}
          fill={colors.accent}
          fillOpacity={0.2}
          stroke={colors.accent}
          strokeWidth={14}
        />
      )}
      {usedColors.map((color) => (
        <Path
          key={color}
          d={toCirclesPath(circles.filter((circle) => circle.color === color))}
          fill={ballColors[color]}
          stroke={tableColors.pocket}
          strokeOpacity={0.55}
          strokeWidth={isThumbnail ? 0 : 5}
        />
      ))}
      {!isThumbnail && circles.length > 0 && (
        <Path d={toCirclesPath(circles.map(getHighlight))} fill={ballColors.white} opacity={0.7} />
      )}
    </>
  );
}
