import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { Spinner } from '../../components/Spinner.js';
import { Touchable } from '../../components/Touchable.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { spacing } from '../../theme/tokens.js';
import { TournamentSummary } from '../tournaments/TournamentSummary.js';
import { useFormatDates } from '../tournaments/useFormatDates.js';

import { useListingMenu } from './useListingMenu.js';

function ListingMenuButton({ listing }) {
  const { t } = useTranslation();
  const { openMenu, isPending } = useListingMenu(listing);
  return isPending ? (
    <Spinner />
  ) : (
    <IconButton
      icon={EllipsisVertical}
      color="textSecondary"
      label={t('listings.optionsFor', { name: listing.name })}
      onPress={openMenu}
    />
  );
}

export function ListingCard({ listing }) {
  const navigation = useNavigation();
  const { formatDateRange } = useFormatDates();
  const details = `${listing.city} · ${formatDateRange(listing, 'short')}`;
  return (
    <Card style={styles.card}>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('ListingForm', { listing })}
      >
        <TournamentSummary tournament={listing} details={details} />
      </Touchable>
      {/* FlashList recycles the card, and a pending write belongs to one listing. */}
      <ListingMenuButton key={listing.id} listing={listing} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: spacing.xs },
  summary: { flex: 1, padding: spacing.sm },
});
