import { IconBadge } from '../../components/IconBadge.js';
import { Column } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { spacing } from '../../theme/tokens.js';

export function FormIntro({ icon, title, message }) {
  return (
    <Column gap="sm" style={Boolean(message) && { marginBottom: spacing.sm }}>
      {icon && <IconBadge icon={icon} size={56} />}
      <Text role="heading" variant="display">
        {title}
      </Text>
      {Boolean(message) && <Text color="textSecondary">{message}</Text>}
    </Column>
  );
}
