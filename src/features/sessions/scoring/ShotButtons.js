import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AccentFill } from '../../../components/AccentFill.js';
import { Icon } from '../../../components/Icon.js';
import { Row } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { accentGlow, colors, radii } from '../../../theme/tokens.js';

const WINDOW_HEIGHT_FRACTION = 0.15;

export const ShotButtons = memo(function ShotButtons({ onShot }) {
  const { t } = useTranslation();
  const minHeight = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;

  function renderButton({ isSuccess, label, icon, color }) {
    const Surface = isSuccess ? AccentFill : View;
    return (
      <Touchable
        label={label}
        onPress={() => onShot(isSuccess)}
        style={[styles.button, isSuccess && styles.glow]}
      >
        <Surface style={[styles.surface, !isSuccess && styles.outlined, { minHeight }]}>
          <Icon icon={icon} size={32} color={color} />
          <Text variant="heading" color={color} isCentered style={styles.label}>
            {label}
          </Text>
        </Surface>
      </Touchable>
    );
  }

  return (
    <Row gap="md" align="stretch">
      {renderButton({
        isSuccess: false,
        label: t('sessions.scoring.missed'),
        icon: X,
        color: 'danger',
      })}
      {renderButton({
        isSuccess: true,
        label: t('sessions.scoring.made'),
        icon: Check,
        color: 'textOnAccent',
      })}
    </Row>
  );
});

const styles = StyleSheet.create({
  button: { flex: 1, borderRadius: radii.sheet },
  glow: { boxShadow: accentGlow },
  surface: {
    flexGrow: 1,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
  },
  outlined: { backgroundColor: colors.surfaceRaised, borderWidth: 1, borderColor: colors.border },
  label: { fontSize: 20, lineHeight: 26 },
});
