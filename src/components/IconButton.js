import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE } from '../theme/tokens.js';

import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export function IconButton({ icon, color = 'textPrimary', size = 22, isFilled, style, ...props }) {
  return (
    <Touchable style={[styles.button, isFilled && styles.filled, style]} {...props}>
      <Icon icon={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.surfaceRaised },
});
