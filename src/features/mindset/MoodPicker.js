import { CHECK_IN_MOODS } from '@baulkline/domain';
import Activity from 'lucide-react-native/icons/activity';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Leaf from 'lucide-react-native/icons/leaf';
import Meh from 'lucide-react-native/icons/meh';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { colors, MIN_TOUCH_SIZE, radii, spacing, tints } from '../../theme/tokens.js';

const MOOD_ICONS = {
  calm: Leaf,
  nervous: Activity,
  focused: Crosshair,
  tired: BatteryLow,
  flat: Meh,
};

// Below this window width, five tiles do not fit in one row and wrap as three and two.
const MIN_SINGLE_ROW_WIDTH = 375;

export function MoodPicker({ value, onChange }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_SINGLE_ROW_WIDTH;
  return (
    <Row role="radiogroup" aria-label={t('mindset.checkIn.mood')} gap="xs" shouldWrap>
      {CHECK_IN_MOODS.map((mood) => {
        const isSelected = mood === value;
        const label = t(`mindset.moods.${mood}`);
        return (
          <Touchable
            key={mood}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onChange(mood)}
            style={[styles.tile, isNarrow && styles.wrappedTile, isSelected && styles.selected]}
          >
            <Icon icon={MOOD_ICONS[mood]} color={isSelected ? 'accent' : 'textSecondary'} />
            <Text variant="captionStrong" color={isSelected ? 'accent' : 'textPrimary'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  wrappedTile: { minWidth: '30%' },
  selected: { borderColor: colors.accent, backgroundColor: tints.accent },
});
