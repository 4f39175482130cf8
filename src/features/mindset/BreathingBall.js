import { memo, useId } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { Column } from '../../components/Layout.js';
import { ProgressRing } from '../../components/ProgressRing.js';
import { colors } from '../../theme/tokens.js';

const SPHERE_SHADING = { cx: 39, cy: 34, fx: 39, fy: 34, r: 58, gradientUnits: 'userSpaceOnUse' };

const GlowingSphere = memo(function GlowingSphere({ size, scale }) {
  const glowId = useId();
  const sphereId = useId();
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ scale }] }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0.68} stopColor={colors.accent} stopOpacity={0.32} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient id={sphereId} {...SPHERE_SHADING}>
            <Stop offset={0} stopColor={colors.textPrimary} stopOpacity={0.55} />
            <Stop offset={0.42} stopColor={colors.accent} />
            <Stop offset={1} stopColor={colors.accentEnd} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={`url(#${glowId})`} />
        <Circle cx={50} cy={50} r={38} fill={colors.accent} />
        <Circle cx={50} cy={50} r={38} fill={`url(#${sphereId})`} />
      </Svg>
    </Animated.View>
  );
});

/**
 * A ball at `scale` (a number or an Animated.Value) inside a ring filled to `fraction`, with
 * `children` centered on it. The text around it says the same, so screen readers skip it.
 */
export function BreathingBall({ size, scale = 1, fraction = 0, children }) {
  return (
    <View aria-hidden>
      <ProgressRing size={size} fraction={fraction}>
        <GlowingSphere size={size} scale={scale} />
        <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
          {children}
        </Column>
      </ProgressRing>
    </View>
  );
}
