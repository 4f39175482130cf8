import { formatTournamentLocation, getOrganiserLink } from '@baulkline/domain';

import { Card } from '../../../components/Card.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { spacing } from '../../../theme/tokens.js';
import { TournamentSummary } from '../../tournaments/TournamentSummary.js';
import { useFormatDates } from '../../tournaments/useFormatDates.js';

/** Every field that was read from a row, with the dates spelled out so that a mistake shows. */
export function DraftPreviewCard({ draft }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatDates();
  const lines = [
    formatDateRange(draft, 'long'),
    `${formatTournamentLocation(draft)}, ${t(`common.countries.${draft.country}`)}`,
    draft.format,
    getOrganiserLink(draft)?.label,
  ];
  return (
    <Card accessible style={{ padding: spacing.md }}>
      <TournamentSummary tournament={draft} details={lines.filter(Boolean).join('\n')} />
    </Card>
  );
}
