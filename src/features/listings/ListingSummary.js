import { StyleSheet } from 'react-native';

import { Column, Row } from '../../components/Layout.js';
import { Tag } from '../../components/Tag.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../i18n/useFormat.js';
import { TournamentTags } from '../tournaments/TournamentTags.js';

/** A listing's first day, name, `lines` of detail (empty ones are left out), level and fee. */
export function ListingSummary({ listing, lines }) {
  const { formatDate } = useFormat();
  return (
    <Row gap="md">
      <Column gap="none" align="center" style={styles.date}>
        <Text variant="number">{Number(listing.startDate.slice(8))}</Text>
        <Text variant="overline" color="accent">
          {formatDate(listing.startDate, 'monthShort')}
        </Text>
      </Column>
      <Column gap="xs" isFlexible>
        <Text variant="strong">{listing.name}</Text>
        <Text variant="caption" color="textSecondary">
          {lines.filter(Boolean).join('\n')}
        </Text>
        <TournamentTags tournament={listing}>
          {listing.entryFeeText !== '' && (
            <Tag label={listing.entryFeeText} color="textSecondary" />
          )}
        </TournamentTags>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ date: { minWidth: 46 } });
