import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '../hooks/useIsTextLarge.js';
import { spacing } from '../theme/tokens.js';

import { Icon } from './Icon.js';
import { IconBadge } from './IconBadge.js';
import { Text } from './Text.js';
import { TextColumn } from './TextColumn.js';
import { Touchable } from './Touchable.js';

/**
 * Starts with `icon` or `leading`. `trailing` replaces the chevron that a pressable row shows.
 * With large text the icon is left out, and the other parts wrap above and below the text.
 */
export function ListRow({ icon, leading, title, subtitle, trailing, isDestructive, ...props }) {
  const Container = props.onPress ? Touchable : View;
  const isTextLarge = useIsTextLarge();
  const dangerColor = isDestructive ? 'danger' : undefined;
  const chevron = props.onPress && <Icon icon={ChevronRight} color="textSecondary" />;
  return (
    <Container style={[styles.row, isTextLarge && styles.wrapping]} {...props}>
      {leading}
      {icon && !isTextLarge && <IconBadge icon={icon} color={dangerColor} />}
      <TextColumn gap="none">
        <Text variant="strong" color={dangerColor}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </TextColumn>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  wrapping: { flexWrap: 'wrap', alignContent: 'center', rowGap: spacing.xs },
});
