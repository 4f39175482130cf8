import { formatTournamentLocation, getOrganiserLink } from '@baulkline/domain';
import * as Linking from 'expo-linking';
import Calendar from 'lucide-react-native/icons/calendar';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ListTree from 'lucide-react-native/icons/list-tree';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ticket from 'lucide-react-native/icons/ticket';

import { Card } from '../../../components/Card.js';
import { Icon } from '../../../components/Icon.js';
import { Column, Row } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useToastAction } from '../../../components/useToastAction.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { spacing } from '../../../theme/tokens.js';
import { useDistanceText } from '../useDistanceText.js';
import { useFormatDates } from '../useFormatDates.js';

function Fact({ icon, label, value, note, ...valueProps }) {
  if (value === '') {
    return null;
  }
  return (
    <Row gap="md" style={{ paddingVertical: spacing.xs }}>
      <Icon icon={icon} />
      <Column gap="none" isFlexible>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text {...valueProps}>{value}</Text>
        {Boolean(note) && (
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export function TournamentFacts({ tournament }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatDates();
  const distanceText = useDistanceText(tournament);
  const link = getOrganiserLink(tournament);
  const openLink = useToastAction(() => Linking.openURL(link.url));
  const { startDate, endDate, country, format, entryFeeText } = tournament;
  const dateStyle = startDate === endDate ? 'weekdayLong' : 'weekdayShort';
  return (
    <Card style={{ gap: spacing.xs, paddingVertical: spacing.md }}>
      <Fact
        icon={Calendar}
        label={t('tournaments.detail.when')}
        value={formatDateRange(tournament, dateStyle)}
      />
      <Fact
        icon={MapPin}
        label={t('tournaments.detail.where')}
        note={[t(`common.countries.${country}`), distanceText].filter(Boolean).join(' · ')}
        value={formatTournamentLocation(tournament)}
        selectable
      />
      <Fact icon={ListTree} label={t('tournaments.detail.format')} value={format} />
      <Fact icon={Ticket} label={t('tournaments.detail.entryFee')} value={entryFeeText} />
      {link && (
        <Touchable role="link" onPress={openLink.run}>
          <Fact
            icon={ExternalLink}
            label={t('tournaments.detail.organiser')}
            value={link.label}
            color="accent"
            numberOfLines={2}
          />
        </Touchable>
      )}
    </Card>
  );
}
