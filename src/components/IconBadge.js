import { colors } from '../theme/tokens.js';

import { Icon } from './Icon.js';
import { Column } from './Layout.js';

export function IconBadge({ icon, color, size = 44 }) {
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors.surfaceRaised,
  };
  return (
    <Column align="center" justify="center" style={circle}>
      <Icon icon={icon} color={color} size={Math.round(size * 0.45)} />
    </Column>
  );
}
