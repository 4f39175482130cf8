import Svg, { Path } from 'react-native-svg';

import { colors } from '../../theme/tokens.js';
import { Row } from '../Layout.js';
import { Text } from '../Text.js';

import { DASH_PATTERN } from './ChartSeries.js';

/** Names each of `series` (`{ label, color, isDashed }`) beside a sample of its line. */
export function ChartLegend({ series }) {
  return (
    <Row aria-hidden gap="md" shouldWrap>
      {series.map(({ label, color = 'accent', isDashed }) => (
        <Row key={label} style={{ flexShrink: 1 }}>
          <Svg width={20} height={4}>
            <Path
              d="M0 2H20"
              stroke={colors[color]}
              strokeWidth={2}
              strokeDasharray={isDashed ? DASH_PATTERN : undefined}
            />
          </Svg>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
