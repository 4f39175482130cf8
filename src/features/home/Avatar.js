import { Column } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { colors, MIN_TOUCH_SIZE } from '../../theme/tokens.js';

function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = MIN_TOUCH_SIZE }) {
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surfaceRaised,
  };
  return (
    <Column aria-hidden align="center" justify="center" style={circle}>
      <Text
        variant={size > MIN_TOUCH_SIZE ? 'title' : 'strong'}
        color="accent"
        maxFontSizeMultiplier={1.2}
      >
        {getInitials(name)}
      </Text>
    </Column>
  );
}
