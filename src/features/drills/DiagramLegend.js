import Svg, { Circle, Path } from 'react-native-svg';

import { Row } from '../../components/Layout.js';
import { SHOT_COLORS, ZONE_OPACITY } from '../../components/table/TableShot.js';
import { Text } from '../../components/Text.js';
import { useTranslation } from '../../i18n/useTranslation.js';

const LINE_SYMBOLS = {
  cueBallPath: 'M1 7H19',
  objectBallPath: 'M1 7h4m3 0h4m3 0h4',
  cueBallExitPath: 'M1 7H19m-5 -4l5 4l-5 4',
};

function LegendSymbol({ part }) {
  const color = SHOT_COLORS[part];
  return (
    <Svg width={20} height={14}>
      {part === 'zone' ? (
        <Circle cx={12} cy={7} r={6} fill={color} fillOpacity={ZONE_OPACITY} stroke={color} />
      ) : (
        <Path d={LINE_SYMBOLS[part]} fill="none" stroke={color} strokeWidth={1.75} />
      )}
    </Svg>
  );
}

/** Names the paths and the zone that `layout` has. */
export function DiagramLegend({ layout }) {
  const { t } = useTranslation();
  const parts = Object.keys(SHOT_COLORS).filter((part) => layout[part]);
  if (parts.length === 0) {
    return null;
  }
  return (
    <Row aria-hidden gap="md" justify="center" shouldWrap style={{ rowGap: 2 }}>
      {parts.map((part) => (
        <Row key={part} gap="xs">
          <LegendSymbol part={part} />
          <Text variant="caption" color="textSecondary">
            {t(`drills.diagram.legend.${part}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
