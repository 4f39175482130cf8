import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '../theme/tokens.js';

export function ScreenBackground({ children }) {
  const gradientId = useId();
  return (
    <View style={styles.background}>
      <Svg
        width="100%"
        height={360}
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={styles.glow}
      >
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={50}
            cy={0}
            fx={50}
            fy={0}
            r={100}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={colors.backgroundGlow} />
            <Stop offset={1} stopColor={colors.background} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, backgroundColor: colors.background },
  glow: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
