import { spacing } from '../theme/tokens.js';

import { Row } from './Layout.js';
import { Text } from './Text.js';

export function SectionTitle({ title, trailing }) {
  return (
    <Row justify="space-between" shouldWrap style={{ marginTop: spacing.sm }}>
      <Text role="heading" variant="overline" color="textSecondary">
        {title}
      </Text>
      {trailing}
    </Row>
  );
}
