import { canAddBall } from '@baulkline/domain';
import { StyleSheet } from 'react-native';

import { Ball } from '../../../components/Ball.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { ballColors, colors, MIN_TOUCH_SIZE } from '../../../theme/tokens.js';

/** One button for each ball. A ball that is already on the table is drawn smaller. */
export function BallPalette({ balls, selectedColor, onPick }) {
  const { t } = useTranslation();
  const redCount = balls.filter(({ color }) => color === 'red').length;
  return Object.keys(ballColors).map((color) => {
    const isAvailable = canAddBall(balls, color);
    const labelKey = isAvailable ? 'drills.editor.addBall' : 'drills.editor.selectBall';
    return (
      <Touchable
        key={color}
        label={t(labelKey, { ball: t(`common.balls.${color}`) })}
        onPress={() => onPick(color)}
        style={[styles.button, color === selectedColor && styles.selected]}
      >
        <Ball color={color} size={isAvailable ? 34 : 22}>
          {color === 'red' && redCount > 0 && (
            <Text variant="captionStrong" maxFontSizeMultiplier={1}>
              {redCount}
            </Text>
          )}
        </Ball>
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.accent },
});
