import { getShotContact } from '@baulkline/domain';
import { StyleSheet, View } from 'react-native';

import { Ball } from '../../components/Ball.js';
import { Card } from '../../components/Card.js';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { colors, spacing } from '../../theme/tokens.js';

const BALL_SIZE = 52;
const TIP_SIZE = 12;
// Offsets of the tip from the centre of the white, in radii. A miscue starts near 0.6.
const FULL_SIDESPIN_OFFSET = 0.4;
const TIP_HEIGHT_BY_STROKE = {
  follow: 0.45,
  plain: 0.12,
  stunRun: -0.1,
  stun: -0.25,
  swerve: -0.25,
  softScrew: -0.45,
  deepScrew: -0.6,
};

function ShotTile({ label, value, children }) {
  return (
    <Card accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
      {children}
      <Column gap="none">
        <Text variant="caption" color="textSecondary" isCentered>
          {label}
        </Text>
        <Text variant="strong" isCentered>
          {value}
        </Text>
      </Column>
    </Card>
  );
}

function StrikeTile({ stroke, sidespin }) {
  const { t } = useTranslation();
  const strokeName = t(`drills.shot.strokes.${stroke}`);
  const sideKey = sidespin < 0 ? 'drills.shot.withLeftSide' : 'drills.shot.withRightSide';
  const transform = [
    { translateX: (sidespin * FULL_SIDESPIN_OFFSET * BALL_SIZE) / 2 },
    { translateY: (-TIP_HEIGHT_BY_STROKE[stroke] * BALL_SIZE) / 2 },
  ];
  return (
    <ShotTile
      label={t('drills.shot.strike')}
      value={sidespin === 0 ? strokeName : t(sideKey, { stroke: strokeName })}
    >
      <Ball color="white" size={BALL_SIZE}>
        <View style={[styles.tip, { transform }]} />
      </Ball>
    </ShotTile>
  );
}

function ContactTile({ cutAngle, objectBallColor }) {
  const { t } = useTranslation();
  const { offset, name } = getShotContact(cutAngle);
  const shiftBy = (fraction) => ({ transform: [{ translateX: fraction * offset * BALL_SIZE }] });
  return (
    <ShotTile label={t('drills.shot.contact')} value={t(`drills.shot.contacts.${name}`)}>
      <View>
        <View style={[styles.objectBall, shiftBy(-0.5)]}>
          <Ball color={objectBallColor} size={BALL_SIZE} />
        </View>
        <View style={[styles.cueBall, shiftBy(0.5)]}>
          <Ball color="white" size={BALL_SIZE} />
        </View>
      </View>
    </ShotTile>
  );
}

/** Where to strike the white, and how much of the object ball it covers, for a layout's `shot`. */
export function ShotGuide({ shot }) {
  return (
    <Row align="stretch">
      <StrikeTile {...shot} />
      {shot.cutAngle !== null && <ContactTile {...shot} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  tip: {
    width: TIP_SIZE,
    height: TIP_SIZE,
    borderRadius: TIP_SIZE / 2,
    backgroundColor: colors.accentEnd,
  },
  // The white sits lower, so that the object ball still shows behind a full contact.
  objectBall: { top: -spacing.xs },
  cueBall: { position: 'absolute', top: spacing.xs, opacity: 0.85 },
});
