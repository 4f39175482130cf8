import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Icon } from '../../components/Icon.js';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../i18n/useFormat.js';

/** The end of a pressable row: `rate` (or nothing for null), an optional note, and a chevron. */
export function RateSummary({ rate, note, noteColor }) {
  const { formatPercent } = useFormat();
  return (
    <Row gap="xs">
      <Column gap="none" align="flex-end">
        {rate !== null && <Text variant="numberSmall">{formatPercent(rate)}</Text>}
        {Boolean(note) && (
          <Text variant="captionStrong" color={noteColor}>
            {note}
          </Text>
        )}
      </Column>
      <Icon icon={ChevronRight} color="textSecondary" />
    </Row>
  );
}
