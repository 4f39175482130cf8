import { BALL_POINTS, listLegalNextBalls } from '@baulkline/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Ball } from '../../../components/Ball.js';
import { IconButton } from '../../../components/IconButton.js';
import { Row } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { playHaptic } from '../../../services/haptics.js';
import { ballColors, colors, MIN_TOUCH_SIZE, spacing } from '../../../theme/tokens.js';

const BALL_SIZE = 42;
const LIGHT_BALLS = ['yellow', 'green', 'pink'];
// In a narrower window, seven touch targets do not fit across the card.
const SINGLE_ROW_MIN_WIDTH = 375;

/** Counts a break ball by ball. Only the balls that may legally follow `balls` are enabled. */
export const BallKeypad = memo(function BallKeypad({ balls, updateValues }) {
  const { t } = useTranslation();
  const width = useWindowDimensions().width < SINGLE_ROW_MIN_WIDTH ? '25%' : '14.28%';
  const legalBalls = listLegalNextBalls(balls);
  const getBallName = (ball) => t(`common.balls.${ball}`);

  function setBalls(breakBalls) {
    playHaptic('selection');
    updateValues((values) => ({ ...values, breakBalls }));
  }

  return (
    <>
      <Row gap="none" justify="center" shouldWrap style={styles.keypad}>
        {Object.entries(BALL_POINTS).map(([ball, points]) => (
          <Touchable
            key={ball}
            label={t('sessions.potBall', { ball: getBallName(ball), points })}
            isDisabled={!legalBalls.includes(ball)}
            onPress={() => setBalls([...balls, ball])}
            style={[styles.key, { width }]}
          >
            <Ball color={ball} size={BALL_SIZE}>
              <Text
                variant="numberSmall"
                color={LIGHT_BALLS.includes(ball) ? 'textOnAccent' : 'textPrimary'}
                style={styles.points}
              >
                {points}
              </Text>
            </Ball>
          </Touchable>
        ))}
      </Row>
      {balls.length > 0 && (
        <Row>
          <Row
            accessible
            role="img"
            aria-label={t('sessions.pottedBalls', { balls: balls.map(getBallName).join(', ') })}
            gap="xs"
            shouldWrap
            isFlexible
          >
            {balls.map((ball, index) => (
              <View key={index} style={[styles.potted, { backgroundColor: ballColors[ball] }]} />
            ))}
          </Row>
          <IconButton
            icon={Undo2}
            isFilled
            label={t('sessions.undoBall')}
            onPress={() => setBalls(balls.slice(0, -1))}
          />
        </Row>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  keypad: { rowGap: spacing.xs },
  key: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  points: { fontSize: 20 },
  potted: {
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.textSecondary,
  },
});
