import { StyleSheet, View } from 'react-native';

import { ballColors, colors } from '../theme/tokens.js';

const HIGHLIGHT_COLOR = `${ballColors.white}A0`;
const SHADE_COLOR = `${ballColors.black}80`;

/** A shaded snooker ball. `color` is a key of `ballColors`; `children` are centered on it. */
export function Ball({ color, size, children }) {
  // Shadows shade the ball with two views, where an SVG gradient needs nine elements.
  const sphere = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: ballColors[color],
    boxShadow: `inset ${-size * 0.08}px ${-size * 0.1}px ${size * 0.22}px ${SHADE_COLOR}`,
  };
  const highlight = { boxShadow: `0px 0px ${size * 0.18}px ${size * 0.08}px ${HIGHLIGHT_COLOR}` };
  return (
    <View style={[styles.ball, sphere]}>
      <View style={[styles.highlight, highlight]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ball: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.borderNeutral,
  },
  highlight: {
    position: 'absolute',
    top: '24%',
    left: '29%',
    width: '8%',
    height: '8%',
    borderRadius: '50%',
    backgroundColor: HIGHLIGHT_COLOR,
  },
});
