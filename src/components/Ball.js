import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { ballColors, colors } from '../theme/tokens.js';

import { Column } from './Layout.js';

/** A shaded snooker ball. `color` is a key of `ballColors`; `children` are centered on it. */
export function Ball({ color, size, children }) {
  const gradientId = useId();
  return (
    <Column align="center" justify="center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={34}
            cy={28}
            fx={34}
            fy={28}
            r={78}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={ballColors.white} stopOpacity={0.6} />
            <Stop offset={0.3} stopColor={ballColors.white} stopOpacity={0} />
            <Stop offset={0.6} stopColor={ballColors.black} stopOpacity={0} />
            <Stop offset={1} stopColor={ballColors.black} stopOpacity={0.45} />
          </RadialGradient>
        </Defs>
        <Circle
          cx={50}
          cy={50}
          r={48}
          fill={ballColors[color]}
          stroke={colors.borderNeutral}
          strokeWidth={3}
        />
        <Circle cx={50} cy={50} r={48} fill={`url(#${gradientId})`} />
      </Svg>
      {children}
    </Column>
  );
}
